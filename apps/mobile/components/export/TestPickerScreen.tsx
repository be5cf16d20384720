import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { goBack } from '@/components/shell/navigation';
import { StartTestButton } from '@/components/tests/StartTestButton';
import { TestRow, TestRowSeparator } from '@/components/tests/TestRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { AthleteLog } from '@/lib/export/types';

/**
 * The target is this same route, so `navigate` would replace the list instead of stacking on it.
 * Identifying the pushed screen by `testId` makes a double tap open one screen.
 */
function pushTestExport(testId: string): void {
  router.push(
    { pathname: '/export', params: { testId } },
    { dangerouslySingular: (_name, params) => params.testId?.toString() },
  );
}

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
          renderItem={({ item }) => <TestRow test={item} onPress={() => pushTestExport(item.id)} />}
          ItemSeparatorComponent={TestRowSeparator}
        />
      )}
    </Screen>
  );
}
