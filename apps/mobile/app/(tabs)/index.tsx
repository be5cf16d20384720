import { TestsScreen } from '@/components/tests/TestsScreen';

export default function TestsRoute() {
  return <TestsScreen />;
}
