import { StyleSheet, View } from 'react-native';
import { useServices } from '@/components/shell/services';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Field, FieldGroup } from '@/components/ui/Field';
import { FieldMessage } from '@/components/ui/FieldMessage';
import type { useForm } from '@/components/ui/useForm';
import { useScaledWidth } from '@/components/ui/useSizeClass';
import type { TestDetails } from '@/db/schemas';
import {
  BODY_MASS,
  INCREMENTS,
  INTENSITIES,
  LACTATE,
  STEP_MINUTES,
  type Quantity,
} from '@/lib/limits';
import { describePaceNotation } from '@/lib/parse';
import type { TestFormTexts } from '@/lib/testForm';
import { isPaceUnit } from '@/lib/units';
import { sizes, space } from '@/theme';

const MIN_COLUMNS_WIDTH = 300;

interface TestFieldsProps {
  form: ReturnType<typeof useForm<TestFormTexts, TestDetails>>;
  maxDate: string;
  focusesRestingLactate?: boolean;
}

/** The fields that New test and Test details share. */
export function TestFields({ form, maxDate, focusesRestingLactate }: TestFieldsProps) {
  const { DatePicker } = useServices();
  const hasColumns = useScaledWidth() >= MIN_COLUMNS_WIDTH;
  const rowStyle = hasColumns ? styles.row : styles.stack;
  const { entryUnit, date } = form.texts;
  const prefillHint = isPaceUnit(entryUnit)
    ? `These two prefill each step. The increment is in seconds faster. ${describePaceNotation(INTENSITIES[entryUnit])}.`
    : 'These two prefill each step.';

  function bindNumberField(name: keyof TestFormTexts, { unitLabel }: Quantity) {
    return {
      ...form.bindField(name),
      unitLabel,
      inputMode: 'decimal' as const,
      placeholder: name === 'stepMinutes' ? undefined : 'Optional',
      style: hasColumns && styles.numberField,
    };
  }

  return (
    <View style={styles.fields}>
      <FieldGroup label="Date" error={form.errors?.date}>
        <DatePicker
          label="Date"
          value={date}
          maxDate={maxDate}
          onChange={(newDate) => form.updateTexts({ date: newDate })}
        />
      </FieldGroup>
      <View style={styles.protocol}>
        <View style={rowStyle}>
          <Field
            label="Start intensity"
            {...bindNumberField('startIntensity', INTENSITIES[entryUnit])}
          />
          <Field label="Increment" {...bindNumberField('increment', INCREMENTS[entryUnit])} />
        </View>
        <FieldMessage tone="info" text={prefillHint} />
      </View>
      <View style={rowStyle}>
        <Field label="Step duration" {...bindNumberField('stepMinutes', STEP_MINUTES)} />
        <Field label="Body mass" {...bindNumberField('massKg', BODY_MASS)} />
      </View>
      <View style={rowStyle}>
        <Field
          label="Resting lactate"
          hint="If empty, the baseline is the lower of the first two steps."
          autoFocus={focusesRestingLactate}
          {...bindNumberField('restingLactate', LACTATE)}
        />
      </View>
      <Field
        label="Notes"
        multiline
        placeholder="Optional"
        {...form.bindField('notes')}
        error={form.errors?.notes}
      />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, marginTop: space.xs },
  protocol: { gap: space.sm },
  row: { flexDirection: 'row', gap: sizes.gutter },
  stack: { gap: space.md },
  numberField: { flex: 1 },
});
