import { useState } from 'react';
import { KeypadChart } from '@/components/keypad/KeypadChart';
import { KeypadScreen } from '@/components/keypad/KeypadScreen';
import { returnToTest } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardGuard';
import type { Step, StepTest } from '@/db/schemas';
import { getValueOrNull } from '@/lib/form';
import { formatLactate } from '@/lib/format';
import type { FieldName } from '@/lib/keypad/fields';
import { listQuestionableSteps } from '@/lib/steps/questionableSteps';
import { findIntensityWarning } from '@/lib/steps/stepMessages';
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

function CancelButton({
  needsConfirmation,
  onCancel,
}: {
  needsConfirmation: boolean;
  onCancel: () => void;
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Cancel"
        variant="secondary"
        onPress={needsConfirmation ? () => setIsConfirming(true) : onCancel}
      />
      {isConfirming && (
        <DiscardDialog onDiscard={onCancel} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

interface StepEditorProps {
  test: StepTest;
  /** Undefined for a new step. */
  step: Step | undefined;
  /** The field in which a saved step opens. */
  initialField: FieldName;
}

export function StepEditor({ test, step, initialField }: StepEditorProps) {
  const editor = useStepEditor(test, step, initialField);
  const { stepIndex, state } = editor;
  const previousStep = test.steps[stepIndex - 1];
  const intensity = getValueOrNull(editor.fields.intensity);
  const lactate = getValueOrNull(editor.fields.lactate);

  const isTypingIntensity = state.activeField === 'intensity' && !state.isTextSelected;
  const intensityWarning =
    intensity === null || isTypingIntensity
      ? undefined
      : findIntensityWarning(test, stepIndex, intensity);
  const readingWarning = listQuestionableSteps(test).find((entry) => entry.step === step)?.message;
  const warning = intensityWarning ?? (editor.isChanged ? undefined : readingWarning);

  return (
    <KeypadScreen
      header={{
        title: `Step ${stepIndex + 1}`,
        subtitle: previousStep && `Step ${stepIndex} was ${formatLactate(previousStep.lactate)}`,
        onBack: () => returnToTest(test.id),
        headerAction: (
          <CancelButton
            needsConfirmation={!step && lactate !== null}
            onCancel={editor.cancelEditing}
          />
        ),
      }}
      config={editor.config}
      state={state}
      sendEvent={editor.sendEvent}
      message={warning === undefined ? undefined : { tone: 'warning', text: warning }}
      submitLabel="Save step"
      onSubmit={editor.submitStep}
      guardsKeypad={step !== undefined}
    >
      {step && <SavedStepActions step={step} />}
      <PendingStepChart test={test} stepIndex={stepIndex} intensity={intensity} lactate={lactate} />
    </KeypadScreen>
  );
}
