import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack, openTestList } from './navigation';

export function NotFound({ title, message }: { title: string; message: string }) {
  return (
    <Screen title="Millimole" onBack={goBack}>
      <EmptyState icon="search-outline" title={title} message={message}>
        <Button label="Go to tests" onPress={openTestList} />
      </EmptyState>
    </Screen>
  );
}
