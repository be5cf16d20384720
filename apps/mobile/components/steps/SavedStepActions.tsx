import { returnToTest } from '@/components/shell/navigation';
import { ActionGroup } from '@/components/ui/ActionGroup';
import type { Step } from '@/db/schemas';
import { useLogActions } from '@/state/LogProvider';

export function SavedStepActions({ step }: { step: Step }) {
  const { setStepExcluded, deleteStep } = useLogActions();

  function handleToggleExcluded() {
    setStepExcluded(step.testId, step.id, !step.excluded);
    returnToTest(step.testId);
  }

  function handleDelete() {
    deleteStep(step.testId, step.id);
    returnToTest(step.testId);
  }

  return (
    <ActionGroup
      actions={[
        step.excluded
          ? { label: 'Include', icon: 'eye-outline', onPress: handleToggleExcluded }
          : { label: 'Leave out', icon: 'eye-off-outline', onPress: handleToggleExcluded },
        { label: 'Delete step', icon: 'trash-outline', onPress: handleDelete },
      ]}
    />
  );
}
