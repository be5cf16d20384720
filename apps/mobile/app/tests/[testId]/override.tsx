import { useLocalSearchParams } from 'expo-router';
import { OverrideEditor } from '@/components/result/OverrideEditor';
import { TestRoute } from '@/components/shell/TestRoute';

export default function OverrideRoute() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return (
    <TestRoute>
      {(test) => <OverrideEditor test={test} initialKind={kind === 'LT2' ? 'LT2' : 'LT1'} />}
    </TestRoute>
  );
}
