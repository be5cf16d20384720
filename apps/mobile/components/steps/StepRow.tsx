import { StyleSheet, View } from 'react-native';
import { openStepEditor } from '@/components/shell/navigation';
import { ActionGroup } from '@/components/ui/ActionGroup';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Step, StepTest } from '@/db/schemas';
import { formatIntensity, joinDetails } from '@/lib/format';
import { formatStepTexts } from '@/lib/steps/prefill';
import { describeStep, findOrderWarning } from '@/lib/steps/stepMessages';
import { useLogActions } from '@/state/LogProvider';
import { colors, fonts, sizes, space } from '@/theme';
import { StepCells } from './StepCells';

interface StepRowProps {
  test: StepTest;
  step: Step;
  /** Why the step's readings are questionable. */
  readingWarning: string | undefined;
}

export function StepRow({ test, step, readingWarning }: StepRowProps) {
  const { setStepExcluded } = useLogActions();
  const stepNumber = step.index + 1;
  const texts = formatStepTexts(test, step);
  const orderWarning = step.excluded
    ? undefined
    : findOrderWarning(test, step.index, step.intensity);
  const valueStyle = step.excluded && styles.excludedValue;
  const editStep = () => openStepEditor(test.id, step.id);

  return (
    <View style={[styles.row, readingWarning !== undefined && styles.questionableRow]}>
      <Touchable
        aria-label={joinDetails([
          `Step ${stepNumber}`,
          describeStep(test, step),
          step.excluded && 'left out',
        ])}
        onPress={editStep}
      >
        <StepCells
          step={<Text color="muted">{stepNumber}</Text>}
          intensity={
            <>
              <Text variant="cell" style={[styles.intensity, valueStyle]}>
                {texts.intensity}
              </Text>
              {test.enteredInKmh && (
                <Text variant="small" color="muted">
                  {formatIntensity(test.unit, step.intensity)}
                </Text>
              )}
            </>
          }
          heartRate={
            <Text variant="cell" style={valueStyle}>
              {texts.heartRate || '–'}
            </Text>
          }
          lactate={
            <Text variant="cell" style={[styles.lactate, valueStyle]}>
              {texts.lactate}
            </Text>
          }
        />
      </Touchable>
      {(step.excluded || orderWarning !== undefined || readingWarning !== undefined) && (
        <View style={styles.messages}>
          {step.excluded && <FieldMessage tone="info" text="Left out of detection" />}
          {orderWarning !== undefined && <FieldMessage tone="warning" text={orderWarning} />}
          {readingWarning !== undefined && (
            <>
              <FieldMessage tone="warning" text={readingWarning} />
              <ActionGroup
                actions={[
                  { label: 'Edit', 'aria-label': `Edit step ${stepNumber}`, onPress: editStep },
                  {
                    label: 'Leave out',
                    'aria-label': `Leave out step ${stepNumber}`,
                    onPress: () => setStepExcluded(test.id, step.id, true),
                  },
                ]}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: sizes.gutter,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  questionableRow: { backgroundColor: colors.warningFill },
  intensity: { minWidth: 38, textAlign: 'right' },
  lactate: { fontFamily: fonts.bold },
  excludedValue: { color: colors.muted, textDecorationLine: 'line-through' },
  messages: { gap: space.sm, paddingBottom: sizes.gutter },
});
