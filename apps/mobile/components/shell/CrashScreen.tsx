import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { openTestList } from './navigation';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen title="Millimole">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Your tests are still on this device."
      >
        <Button label="Go to tests" onPress={openTestList} />
        <Button label="Try again" variant="secondary" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
