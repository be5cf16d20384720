import { KeypadChart } from '@/components/keypad/KeypadChart';
import { KeypadPanel } from '@/components/keypad/KeypadPanel';
import { returnToTest } from '@/components/shell/navigation';
import { ActionPair } from '@/components/ui/ActionPair';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Screen } from '@/components/ui/Screen';
import { useSizeClass } from '@/components/ui/useSizeClass';
import type { Step, StepTest } from '@/db/schemas';
import { getValueOrNull } from '@/lib/form';
import { formatLactate } from '@/lib/format';
import { describeStep, findOrderWarning } from '@/lib/steps/stepMessages';
import { SavedStepActions } from './SavedStepActions';
import { useStepEditor } from './useStepEditor';

interface PendingStepChartProps {
  test: StepTest;
  stepIndex: number;
  intensity: number | null;
  lactate: number | null;
}

function PendingStepChart({ test, stepIndex, intensity, lactate }: PendingStepChartProps) {
  const otherSteps = test.steps.filter((step) => step.index !== stepIndex);
  const pendingStep = intensity === null ? undefined : { intensity, lactate };
  return <KeypadChart data={{ test: { ...test, steps: otherSteps }, pendingStep }} />;
}

/** Edits `step`, or a new step when it is undefined. */
export function StepEditor({ test, step }: { test: StepTest; step: Step | undefined }) {
  const { stepIndex, config, state, fields, send, submitStep, cancelEditing } = useStepEditor(
    test,
    step,
  );
  const isCompact = useSizeClass() === 'compact';
  const previousStep = test.steps[stepIndex - 1];
  const intensity = getValueOrNull(fields.intensity);
  const isTypingIntensity = state.activeField === 'intensity' && !state.isTextSelected;
  const orderWarning =
    intensity === null || isTypingIntensity
      ? undefined
      : findOrderWarning(test, stepIndex, intensity);

  return (
    <Screen
      title={`Step ${stepIndex + 1}`}
      subtitle={
        previousStep &&
        `After ${isCompact ? formatLactate(previousStep.lactate) : describeStep(test, previousStep)}`
      }
      onBack={() => returnToTest(test.id)}
      headerAction={<Button label="Cancel" variant="secondary" onPress={cancelEditing} />}
      footer={
        <ActionPair
          secondary={{ label: 'Next', onPress: () => send({ type: 'next' }) }}
          primary={{ label: 'Save step', onPress: submitStep }}
        />
      }
    >
      {step && <SavedStepActions step={step} />}
      <PendingStepChart
        test={test}
        stepIndex={stepIndex}
        intensity={intensity}
        lactate={getValueOrNull(fields.lactate)}
      />
      <KeypadPanel
        config={config}
        state={state}
        send={send}
        onSubmit={submitStep}
        message={orderWarning ? { tone: 'warning', text: orderWarning } : undefined}
      />
      {/* The row that opens a saved step lies where the keypad appears. */}
      {step && <DoubleTapGuard />}
    </Screen>
  );
}
