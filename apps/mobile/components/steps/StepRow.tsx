import { StyleSheet, View } from 'react-native';
import { openStepEditor } from '@/components/shell/navigation';
import { ActionGroup } from '@/components/ui/ActionGroup';
import { Message } from '@/components/ui/FieldMessage';
import { FontScaleCap } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Step, StepTest } from '@/db/schemas';
import type { QuestionableStep } from '@/lib/steps/questionableSteps';
import { describeStep } from '@/lib/steps/stepFormat';
import { findIntensityWarning } from '@/lib/steps/stepMessages';
import { useLogActions } from '@/state/LogProvider';
import { colors, sizes, space } from '@/theme';
import { StepValueCells } from './StepCells';

function ReadingWarning({ step, comparedStep, field, message }: QuestionableStep) {
  const { setStepExcluded } = useLogActions();
  const editActions = (comparedStep ? [step, comparedStep] : [step]).map(({ id, index }) => ({
    label: `Edit step ${index + 1}`,
    onPress: () => openStepEditor(step.testId, id, field),
  }));
  const excludeAction = {
    label: `Leave out step ${step.index + 1}`,
    onPress: () => setStepExcluded(step.testId, step.id, true),
  };
  return (
    <>
      <Message tone="warning" text={message} />
      <ActionGroup actions={[...editActions, excludeAction]} />
    </>
  );
}

interface StepRowProps {
  test: StepTest;
  step: Step;
  readingWarning: QuestionableStep | undefined;
}

export function StepRow({ test, step, readingWarning }: StepRowProps) {
  const intensityWarning = step.excluded
    ? undefined
    : findIntensityWarning(test, step.index, step.intensity);
  return (
    <View style={[styles.row, readingWarning && styles.questionableRow]}>
      <Touchable
        aria-label={describeStep(test, step)}
        onPress={() => openStepEditor(test.id, step.id)}
      >
        <StepValueCells test={test} step={step} />
      </Touchable>
      {(step.excluded || intensityWarning !== undefined || readingWarning) && (
        <FontScaleCap>
          <View style={styles.messages}>
            {step.excluded && <Message tone="info" text="Left out of detection" />}
            {intensityWarning !== undefined && <Message tone="warning" text={intensityWarning} />}
            {readingWarning && <ReadingWarning {...readingWarning} />}
          </View>
        </FontScaleCap>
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
  messages: { gap: space.sm, paddingBottom: sizes.gutter },
});
