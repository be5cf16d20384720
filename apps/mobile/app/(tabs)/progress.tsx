import { ProgressScreen } from '@/components/progress/ProgressScreen';

export default function ProgressRoute() {
  return <ProgressScreen />;
}
