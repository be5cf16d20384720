import { OBLA_LEVEL } from '@millimole/physiology';
import { openOverride, openStepEditor } from '@/components/shell/navigation';
import { Notice } from '@/components/ui/Notice';
import { THRESHOLD_KINDS, type StepTest, type TestResults } from '@/db/schemas';
import { formatLactate } from '@/lib/format';
import type { FieldName } from '@/lib/keypad/fields';
import { listQuestionableSteps } from '@/lib/steps/questionableSteps';
import { areThresholdsReversed, isFound, mayUnderestimateLt2 } from '@/lib/thresholds';
import { createManualEntryAction } from './manualEntryAction';

interface ResultWarningsProps {
  test: StepTest;
  results: TestResults;
  reopenTest: () => void;
}

/** Reasons to doubt the thresholds, each with the way to act on it. */
export function ResultWarnings({ test, results, reopenTest }: ResultWarningsProps) {
  function editStep(stepId: string, field: FieldName) {
    reopenTest();
    openStepEditor(test.id, stepId, field);
  }

  return (
    <>
      {areThresholdsReversed(test, results) && (
        <Notice
          tone="warning"
          title="LT1 not below LT2"
          message="Zones need LT1 to be the easier of the two. Override one, or choose other methods."
          actions={THRESHOLD_KINDS.map((kind) => ({
            label: `Override ${kind}`,
            onPress: () => openOverride(test.id, kind),
          }))}
        />
      )}
      {listQuestionableSteps(test).map(({ step, message, field }) => (
        <Notice
          key={step.id}
          tone="warning"
          title={`Check step ${step.index + 1}`}
          message={message}
          actions={[
            {
              label: `Edit or leave out step ${step.index + 1}`,
              onPress: () => editStep(step.id, field),
            },
          ]}
        />
      ))}
      {mayUnderestimateLt2(test, results) && (
        <Notice
          tone="warning"
          title={`No reading reached ${formatLactate(OBLA_LEVEL)}`}
          message="The test may have stopped before LT2, so a detected LT2 can be too low. Override it if you know it, or test again another day."
          actions={isFound(results.LT2) ? [createManualEntryAction(test.id, 'LT2')] : undefined}
        />
      )}
    </>
  );
}
