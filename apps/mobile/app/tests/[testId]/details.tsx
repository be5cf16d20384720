import { useLocalSearchParams } from 'expo-router';
import { TestRoute } from '@/components/shell/TestRoute';
import { TestDetailsEditor } from '@/components/testForm/TestDetailsEditor';

export default function TestDetailsRoute() {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  return (
    <TestRoute>
      {(test) => (
        <TestDetailsEditor test={test} focusesRestingLactate={focus === 'restingLactate'} />
      )}
    </TestRoute>
  );
}
