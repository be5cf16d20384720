import { returnToTest } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useForm } from '@/components/ui/useForm';
import type { StepTest, TestDetails } from '@/db/schemas';
import { describeTest } from '@/lib/labels';
import { getTestTexts, parseTestForm } from '@/lib/testForm';
import { useLogActions } from '@/state/LogProvider';
import { TestFields } from './TestFields';
import { useToday } from './useToday';

interface TestDetailsEditorProps {
  test: StepTest;
  focusesRestingLactate: boolean;
}

export function TestDetailsEditor({ test, focusesRestingLactate }: TestDetailsEditorProps) {
  const { updateTestDetails } = useLogActions();
  const today = useToday();
  // After travel to an earlier time zone, the test's own date can be ahead of today.
  const maxDate = test.date > today ? test.date : today;
  const form = useForm(
    () => getTestTexts(test),
    (texts) => parseTestForm(texts, maxDate),
  );

  function saveDetails(details: TestDetails) {
    updateTestDetails(test.id, details);
    returnToTest(test.id);
  }

  return (
    <Screen
      title="Test details"
      subtitle={describeTest(test)}
      onBack={() => returnToTest(test.id)}
      footer={<Button label="Save" onPress={() => form.submitForm(saveDetails)} />}
    >
      <TestFields form={form} maxDate={maxDate} focusesRestingLactate={focusesRestingLactate} />
    </Screen>
  );
}
