import { useLocalSearchParams } from 'expo-router';
import { ReturnToTest } from '@/components/shell/ReturnToTest';
import { TestRoute } from '@/components/shell/TestRoute';
import { StepEditor } from '@/components/steps/StepEditor';
import { FIELD_NAMES } from '@/lib/keypad/fields';
import { MAX_STEP_COUNT } from '@/lib/limits';

export default function StepEditorRoute() {
  const { stepId, field } = useLocalSearchParams<{ stepId?: string; field?: string }>();
  const initialField = FIELD_NAMES.find((name) => name === field) ?? 'lactate';
  return (
    <TestRoute>
      {(test) => {
        const step = test.steps.find(({ id }) => id === stepId);
        const canAddStep = stepId === undefined && test.steps.length < MAX_STEP_COUNT;
        return test.status === 'draft' && (step || canAddStep) ? (
          <StepEditor key={stepId} test={test} step={step} initialField={initialField} />
        ) : (
          <ReturnToTest testId={test.id} />
        );
      }}
    </TestRoute>
  );
}
