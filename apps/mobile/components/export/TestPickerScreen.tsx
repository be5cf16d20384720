import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { goBack, openNewTest } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ActionRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import type { StepTest, TestResults } from '@/db/schemas';
import type { AthleteLog } from '@/lib/export/types';
import { formatCount, joinDetails } from '@/lib/format';
import { SPORT_LABELS } from '@/lib/labels';
import { summarizeThresholds } from '@/lib/thresholds';
import { space } from '@/theme';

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

function summarizeTest(test: StepTest, results: TestResults): string {
  if (test.status === 'draft')
    return joinDetails(['Draft', formatCount(test.steps.length, 'step')]);
  // No-break spaces make a narrow row wrap before "LT2", not inside a value or its unit.
  return summarizeThresholds(test, results).replace(/ (?!LT2)/g, '\u00a0');
}

function TestOption({ test, results = {} }: { test: StepTest; results?: TestResults }) {
  return (
    <ListCard style={styles.option}>
      <ActionRow
        icon={test.status === 'draft' ? 'create-outline' : 'analytics-outline'}
        title={joinDetails([test.date, SPORT_LABELS[test.sport]])}
        detail={summarizeTest(test, results)}
        onPress={() => pushTestExport(test.id)}
      />
    </ListCard>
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
          <Button label="Start a step test" onPress={openNewTest} />
        </EmptyState>
      ) : (
        <FlashList
          data={log.tests}
          keyExtractor={(test) => test.id}
          renderItem={({ item }) => <TestOption test={item} results={log.resultsByTest[item.id]} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { marginBottom: space.sm },
});
