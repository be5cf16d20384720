import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View } from 'react-native';
import { StartTestButton } from '@/components/tests/StartTestButton';
import { TestRow, TestRowSeparator } from '@/components/tests/TestRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { SPORT_LABELS } from '@/lib/labels';
import { summarizeMethods } from '@/lib/progress/methods';
import type { Sport } from '@/lib/units';
import { useLog } from '@/state/LogProvider';
import { selectCompleteTestsBySport, selectResultsByTest } from '@/state/selectors';
import { sizes, space } from '@/theme';
import { ProgressCharts } from './ProgressCharts';

/** The charts of `sport`, and below them a row for each test, including tests with no point. */
export function ProgressList({ sport }: { sport: Sport }) {
  const tests = useLog(selectCompleteTestsBySport)[sport] ?? [];
  const resultsByTest = useLog(selectResultsByTest);
  const [latestTest, previousTest] = tests;

  if (!latestTest || !previousTest) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="stats-chart-outline"
          title="Add another test to see progression"
          message={`It takes two complete ${SPORT_LABELS[sport].toLowerCase()} tests. There ${latestTest ? 'is one' : 'are none'} so far.`}
        >
          <StartTestButton />
        </EmptyState>
      </ScrollView>
    );
  }

  const entries = tests.map((test) => ({ test, results: resultsByTest[test.id] ?? {} }));
  return (
    <FlashList
      data={entries}
      keyExtractor={({ test }) => test.id}
      renderItem={({ item }) => (
        <TestRow test={item.test} detail={summarizeMethods(item.results)} />
      )}
      ItemSeparatorComponent={TestRowSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          <ProgressCharts entries={[...entries].reverse()} unit={latestTest.unit} />
          <Text role="heading" variant="label" color="muted" style={styles.listTitle}>
            {formatCount(tests.length, 'complete test')}
          </Text>
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  content: { paddingBottom: space.md },
  header: { gap: sizes.gutter, paddingBottom: space.sm },
  listTitle: { marginTop: space.sm },
});
