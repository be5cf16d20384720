import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { formatCount, joinDetails } from '@/lib/format';
import { useLog } from '@/state/LogProvider';
import { selectActiveAthlete, selectTests } from '@/state/selectors';
import { StartTestButton } from './StartTestButton';
import { TestList } from './TestList';

export function TestsScreen() {
  const athlete = useLog(selectActiveAthlete);
  const tests = useLog(selectTests);
  if (!athlete) return null;

  const hasTests = tests.length > 0;
  return (
    <Screen
      title="Tests"
      subtitle={joinDetails([athlete.name, hasTests && formatCount(tests.length, 'test')])}
      scrolls={!hasTests}
      footer={hasTests && <StartTestButton />}
    >
      {hasTests ? (
        <TestList tests={tests} />
      ) : (
        <EmptyState
          icon="water-outline"
          title="No tests yet"
          message="Type in the readings of four steps or more to get LT1, LT2 and your zones."
        >
          <StartTestButton />
        </EmptyState>
      )}
    </Screen>
  );
}
