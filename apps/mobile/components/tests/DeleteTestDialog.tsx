import { Dialog } from '@/components/ui/Dialog';
import type { StepTest } from '@/db/schemas';
import { formatCount } from '@/lib/format';
import { SPORT_LABELS } from '@/lib/labels';
import { useLogActions } from '@/state/LogProvider';

export function DeleteTestDialog({ test, onClose }: { test: StepTest; onClose: () => void }) {
  const { deleteTest } = useLogActions();
  const testName = `${SPORT_LABELS[test.sport].toLowerCase()} test of ${test.date}`;
  const stepCount = test.steps.length;
  const stepClause = stepCount > 0 ? ` and its ${formatCount(stepCount, 'step')}` : '';
  return (
    <Dialog
      title="Delete this test?"
      message={`The ${testName}${stepClause} will be deleted. This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={() => {
        deleteTest(test.id);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
