import { openTest } from '@/components/shell/navigation';
import { StartTestButton } from '@/components/tests/StartTestButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { joinDetails } from '@/lib/format';
import { SPORT_LABELS } from '@/lib/labels';
import { resolveReference } from '@/lib/zones/reference';
import { useLog, useLogActions } from '@/state/LogProvider';
import { selectActiveAthlete, selectTests } from '@/state/selectors';
import { PinNotice } from './PinNotice';
import { ReferenceLink } from './ReferenceLink';
import { ReferenceZones } from './ReferenceZones';

export function ZonesScreen() {
  const athlete = useLog(selectActiveAthlete);
  const tests = useLog(selectTests);
  const settings = useLog((log) => log.settings);
  const { setZoneSport } = useLogActions();
  const reference = resolveReference(tests, settings);
  const draftTest = tests.find((test) => test.status === 'draft');

  return (
    <Screen
      title="Zones"
      subtitle={joinDetails([
        athlete?.name,
        reference?.sports.length === 1 && SPORT_LABELS[reference.sport],
      ])}
    >
      {reference?.test && (
        <ReferenceLink test={reference.test} isPinned={reference.test === reference.pinnedTest} />
      )}
      {reference && reference.sports.length > 1 && (
        <Segments
          label="Sport"
          options={reference.sports}
          optionLabels={SPORT_LABELS}
          value={reference.sport}
          onChange={setZoneSport}
        />
      )}
      {reference && <PinNotice reference={reference} />}
      {reference?.test ? (
        <ReferenceZones test={reference.test} completeTests={reference.completeTests} />
      ) : (
        <EmptyState
          icon="speedometer-outline"
          title="Complete a test to see zones"
          message="Zones are calculated from the thresholds of your latest test."
        >
          {draftTest ? (
            <Button label="Continue the draft" onPress={() => openTest(draftTest.id)} />
          ) : (
            <StartTestButton />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
