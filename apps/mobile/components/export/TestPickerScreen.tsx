import { FlashList } from '@shopify/flash-list';
import { goBack, openTestExport } from '@/components/shell/navigation';
import { StartTestButton } from '@/components/tests/StartTestButton';
import { TestRow, TestRowSeparator } from '@/components/tests/TestRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { AthleteLog } from '@/lib/export/types';

export function TestPickerScreen({ log }: { log: AthleteLog }) {
  const isEmpty = log.tests.length === 0;
  return (
    <Screen
      title="Choose a test to export"
      subtitle={log.athlete.name}
      onBack={goBack}
      scrolls={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon="share-outline"
          title="No tests yet"
          message="Tests appear here, ready to export."
        >
          <StartTestButton />
        </EmptyState>
      ) : (
        <FlashList
          data={log.tests}
          keyExtractor={(test) => test.id}
          renderItem={({ item }) => <TestRow test={item} onPress={() => openTestExport(item.id)} />}
          ItemSeparatorComponent={TestRowSeparator}
        />
      )}
    </Screen>
  );
}
