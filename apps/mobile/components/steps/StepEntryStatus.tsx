import { openStepEditor } from '@/components/shell/navigation';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { StepTest } from '@/db/schemas';
import { describeTestStatus, type QuestionableStep } from '@/lib/steps/stepMessages';
import { useLog, useLogActions } from '@/state/LogProvider';
import { maxFontScales } from '@/theme';
import type { UnsavedStep } from './useUnsavedStep';

interface StepEntryStatusProps {
  test: StepTest;
  missingStepCount: number;
  questionableSteps: readonly QuestionableStep[];
  unsavedStep: UnsavedStep | undefined;
}

function PendingAction({ test, unsavedStep }: Pick<StepEntryStatusProps, 'test' | 'unsavedStep'>) {
  const deletedStep = useLog((log) => log.deletedStep);
  const { undoDeleteStep } = useLogActions();
  if (deletedStep?.testId === test.id) {
    return (
      <Notice
        tone="info"
        title={`Step ${deletedStep.index + 1} deleted`}
        actions={[{ label: 'Undo', onPress: undoDeleteStep }]}
      />
    );
  }
  if (!unsavedStep) return null;
  return (
    <Notice
      tone="warning"
      title={unsavedStep.description}
      actions={[{ label: 'Resume', onPress: () => openStepEditor(test.id, unsavedStep.stepId) }]}
    />
  );
}

export function StepEntryStatus({
  test,
  missingStepCount,
  questionableSteps,
  unsavedStep,
}: StepEntryStatusProps) {
  const stepNumbers = questionableSteps.map(({ step }) => step.index + 1);
  return (
    <>
      <PendingAction test={test} unsavedStep={unsavedStep} />
      <Text
        variant="small"
        color="muted"
        aria-live="polite"
        maxFontSizeMultiplier={maxFontScales.display}
      >
        {stepNumbers.length > 0 && (
          <Text variant="small" color="warning" maxFontSizeMultiplier={maxFontScales.display}>
            {`Check ${stepNumbers.length === 1 ? 'step' : 'steps'} ${stepNumbers.join(', ')}. `}
          </Text>
        )}
        {describeTestStatus(test, missingStepCount)}
      </Text>
    </>
  );
}
