import { ListCard } from '@/components/ui/Card';
import { FieldGroup } from '@/components/ui/Field';
import { RadioRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { StepTest, ThresholdResult } from '@/db/schemas';
import { formatIntensity } from '@/lib/format';
import { METHOD_LABELS } from '@/lib/labels';
import { describeFailureCause } from '@/lib/result/failureMessages';
import { listMethodOptions, METHOD_DESCRIPTIONS } from '@/lib/result/methodOptions';
import { useLogActions } from '@/state/LogProvider';

export function MethodPicker({ test, result }: { test: StepTest; result: ThresholdResult }) {
  const { chooseMethod } = useLogActions();
  const { kind } = result;
  return (
    <FieldGroup
      label={`${kind} method`}
      hint={result.manual ? `Choosing a method replaces your manual ${kind}.` : undefined}
    >
      <ListCard role="radiogroup" aria-label={`${kind} method`}>
        {listMethodOptions(test, kind).map(({ method, outcome }) => (
          <RadioRow
            key={method}
            title={METHOD_LABELS[method]}
            detail={
              'error' in outcome
                ? `${METHOD_DESCRIPTIONS[method]} ${describeFailureCause(outcome.cause)}`
                : METHOD_DESCRIPTIONS[method]
            }
            value={
              'error' in outcome ? (
                <Text color="muted">No answer</Text>
              ) : (
                <Text variant="figure">{formatIntensity(test.unit, outcome.intensity)}</Text>
              )
            }
            color={kind}
            checked={method === result.method}
            onPress={() => chooseMethod(test.id, method)}
          />
        ))}
      </ListCard>
    </FieldGroup>
  );
}
