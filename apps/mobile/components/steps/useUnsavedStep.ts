import { useIsFocused } from 'expo-router';
import type { StepTest } from '@/db/schemas';
import { useLog } from '@/state/LogProvider';
import { selectFirstStepDraft } from '@/state/selectors';

export interface UnsavedStep {
  /** Null for a new step. */
  stepId: string | null;
  description: string;
}

/** The step that was left half typed. A step that is open in the editor does not count. */
export function useUnsavedStep(test: StepTest): UnsavedStep | undefined {
  const isFocused = useIsFocused();
  const stepId = useLog((log) =>
    isFocused ? selectFirstStepDraft(log, test.id)?.stepId : undefined,
  );
  if (stepId === undefined) return undefined;
  const step = test.steps.find(({ id }) => id === stepId);
  const description = step
    ? `Step ${step.index + 1} has an unsaved edit`
    : `Step ${test.steps.length + 1} is not saved`;
  return { stepId, description };
}
