import { openOverride } from '@/components/shell/navigation';
import type { Action } from '@/components/ui/Button';
import type { ThresholdKind } from '@/db/schemas';

export function createManualEntryAction(testId: string, kind: ThresholdKind): Action {
  return { label: `Enter ${kind} manually`, onPress: () => openOverride(testId, kind) };
}
