import { LT1_METHODS, LT2_METHODS, type ThresholdMethod } from '@millimole/physiology';
import { ListCard } from '@/components/ui/Card';
import { FieldGroup } from '@/components/ui/Field';
import { RadioRow } from '@/components/ui/Row';
import type { ThresholdKind } from '@/db/schemas';
import { METHOD_LABELS } from '@/lib/labels';
import { useLog, useLogActions } from '@/state/LogProvider';

interface DefaultMethodProps<Method> {
  kind: ThresholdKind;
  methods: readonly Method[];
  value: Method;
  onChange: (method: Method) => void;
  hint?: string;
}

function DefaultMethod<Method extends ThresholdMethod>({
  kind,
  methods,
  value,
  onChange,
  hint,
}: DefaultMethodProps<Method>) {
  const label = `Default ${kind} method`;
  return (
    <FieldGroup label={label} hint={hint}>
      <ListCard role="radiogroup" aria-label={label}>
        {methods.map((method) => (
          <RadioRow
            key={method}
            title={METHOD_LABELS[method]}
            color={kind}
            checked={method === value}
            onPress={() => onChange(method)}
          />
        ))}
      </ListCard>
    </FieldGroup>
  );
}

export function DefaultMethods() {
  const lt1Method = useLog((state) => state.settings.defaultLt1Method);
  const lt2Method = useLog((state) => state.settings.defaultLt2Method);
  const { updateSettings } = useLogActions();
  return (
    <>
      <DefaultMethod
        kind="LT1"
        methods={LT1_METHODS}
        value={lt1Method}
        onChange={(defaultLt1Method) => updateSettings({ defaultLt1Method })}
      />
      <DefaultMethod
        kind="LT2"
        methods={LT2_METHODS}
        value={lt2Method}
        onChange={(defaultLt2Method) => updateSettings({ defaultLt2Method })}
        hint="New tests start with these methods. Earlier tests keep their own."
      />
    </>
  );
}
