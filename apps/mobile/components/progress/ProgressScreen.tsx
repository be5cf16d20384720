import { useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import type { Athlete } from '@/db/schemas';
import { SPORT_LABELS } from '@/lib/labels';
import { SPORTS, type Sport } from '@/lib/units';
import { useLog } from '@/state/LogProvider';
import { selectActiveAthlete, selectTests } from '@/state/selectors';
import { ProgressList } from './ProgressList';

function AthleteProgress({ athlete }: { athlete: Athlete }) {
  const [chosenSport, setChosenSport] = useState<Sport | null>(null);
  const latestSport = useLog(
    (state) => selectTests(state).find(({ status }) => status === 'complete')?.sport,
  );
  const sport = chosenSport ?? latestSport ?? athlete.sport;
  return (
    <Screen title="Progress" subtitle={athlete.name} scrolls={false}>
      <Segments
        label="Sport"
        options={SPORTS}
        optionLabels={SPORT_LABELS}
        value={sport}
        onChange={setChosenSport}
      />
      <ProgressList key={sport} sport={sport} />
    </Screen>
  );
}

export function ProgressScreen() {
  const athlete = useLog(selectActiveAthlete);
  // The key resets the sport filter when the active athlete changes.
  return athlete && <AthleteProgress key={athlete.id} athlete={athlete} />;
}
