import { openStepEditor } from '@/components/shell/navigation';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { StepTest } from '@/db/schemas';
import type { QuestionableStep } from '@/lib/steps/questionableSteps';
import { describeTestStatus } from '@/lib/steps/stepMessages';
import { useLog, useLogActions } from '@/state/LogProvider';
import type { UnsavedSteps } from './useUnsavedSteps';

interface StepEntryStatusProps {
  test: StepTest;
  missingStepCount: number;
  questionableSteps: readonly QuestionableStep[];
  unsavedSteps: UnsavedSteps | undefined;
}

function PendingAction({
  test,
  unsavedSteps,
}: Pick<StepEntryStatusProps, 'test' | 'unsavedSteps'>) {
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
  if (!unsavedSteps) return null;
  return (
    <Notice
      tone="warning"
      title={unsavedSteps.description}
      actions={[
        { label: 'Resume', onPress: () => openStepEditor(test.id, unsavedSteps.latestStepId) },
      ]}
    />
  );
}

export function StepEntryStatus({
  test,
  missingStepCount,
  questionableSteps,
  unsavedSteps,
}: StepEntryStatusProps) {
  const stepNumbers = questionableSteps.map(({ step }) => step.index + 1);
  const noun = stepNumbers.length === 1 ? 'step' : 'steps';
  const warning = stepNumbers.length > 0 ? `Check ${noun} ${stepNumbers.join(', ')}. ` : '';
  const status = describeTestStatus(test, missingStepCount);
  useAnnouncement(warning + status);
  return (
    <>
      <PendingAction test={test} unsavedSteps={unsavedSteps} />
      <Text variant="small" color="muted">
        <Text variant="small" color="warning">
          {warning}
        </Text>
        {status}
      </Text>
    </>
  );
}
