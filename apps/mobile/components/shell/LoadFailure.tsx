import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLogActions } from '@/state/LogProvider';

const FAILURES = {
  readFailed: {
    title: 'Could not read your data',
    message: 'Nothing was changed. Retry, or close Millimole and open it again.',
  },
  newerFormat: {
    title: 'Update Millimole to open your data',
    message: 'It was saved by a newer version of the app, and has been left as it is.',
  },
};

export function LoadFailure({ status }: { status: keyof typeof FAILURES }) {
  const { loadLog } = useLogActions();
  return (
    <Screen title="Millimole">
      <EmptyState icon="file-tray-full-outline" {...FAILURES[status]}>
        {status === 'readFailed' && <Button label="Retry" onPress={() => void loadLog()} />}
      </EmptyState>
    </Screen>
  );
}
