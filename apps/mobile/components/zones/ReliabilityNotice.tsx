import { findQuestionableReadings, OBLA_LEVEL } from '@millimole/physiology';
import { openTest } from '@/components/shell/navigation';
import { Notice } from '@/components/ui/Notice';
import type { StepTest, TestResults } from '@/db/schemas';
import { formatTenths } from '@/lib/format';
import { mayUnderestimateLt2 } from '@/lib/thresholds';

function findWarning(test: StepTest, results: TestResults): string | null {
  if (findQuestionableReadings(test).length > 0) return 'This test has a questionable reading';
  if (!mayUnderestimateLt2(test, results)) return null;
  return `Lactate stayed under ${formatTenths(OBLA_LEVEL)}: zones may be low`;
}

/** Repeats Test result's warnings where the numbers are used. */
export function ReliabilityNotice({ test, results }: { test: StepTest; results: TestResults }) {
  const warning = findWarning(test, results);
  if (warning === null) return null;
  return (
    <Notice
      tone="warning"
      title={warning}
      actions={[{ label: 'Review', onPress: () => openTest(test.id) }]}
    />
  );
}
