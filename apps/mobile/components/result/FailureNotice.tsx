import { openTestDetails } from '@/components/shell/navigation';
import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { StepTest, ThresholdResult } from '@/db/schemas';
import { formatIntensity } from '@/lib/format';
import { METHOD_LABELS } from '@/lib/labels';
import { describeFailureCause } from '@/lib/result/failureMessages';
import { listMethodOptions } from '@/lib/result/methodOptions';
import { useLogActions } from '@/state/LogProvider';
import { createManualEntryAction } from './manualEntryAction';

/** Says why the chosen method has no answer, and offers every way to get one. */
export function FailureNotice({ test, result }: { test: StepTest; result: ThresholdResult }) {
  const { chooseMethod } = useLogActions();
  const { kind } = result;
  const options = listMethodOptions(test, kind);
  const chosenOutcome = options.find(({ method }) => method === result.method)?.outcome;
  if (!chosenOutcome || !('error' in chosenOutcome)) return null;

  const actions = options.flatMap(({ method, outcome }): Action[] => {
    if ('error' in outcome) return [];
    const label = `Use ${METHOD_LABELS[method]}: ${formatIntensity(test.unit, outcome.intensity)}`;
    return [{ label, onPress: () => chooseMethod(test.id, method) }];
  });
  if (chosenOutcome.cause.type === 'lowRestingLactate') {
    actions.unshift({
      label: 'Edit or clear resting lactate',
      onPress: () => openTestDetails(test.id, 'restingLactate'),
    });
  }
  actions.push(createManualEntryAction(test.id, kind));

  return (
    <Notice
      tone="error"
      title={chosenOutcome.error}
      message={`${METHOD_LABELS[result.method]} finds no ${kind}. ${describeFailureCause(chosenOutcome.cause)}`}
      actions={actions}
    />
  );
}
