import { useState } from 'react';
import { goBack, returnToSettings } from '@/components/shell/navigation';
import { NotFound } from '@/components/shell/NotFound';
import { useLog, useLogActions } from '@/state/LogProvider';
import { AthleteForm } from './AthleteForm';
import { DeleteAthlete } from './DeleteAthlete';

export function EditAthlete({ athleteId }: { athleteId: string }) {
  const { updateAthlete } = useLogActions();
  const storedAthlete = useLog((state) => state.athletes.find(({ id }) => id === athleteId));
  // Read once, so that "not found" does not flash while the screen closes after a deletion.
  const [athlete] = useState(storedAthlete);

  if (!athlete) {
    return <NotFound title="Athlete not found" message="This athlete may have been deleted." />;
  }
  return (
    <AthleteForm
      title="Edit athlete"
      onBack={goBack}
      initialProfile={athlete}
      isAthleteDeleted={!storedAthlete}
      onSave={(profile) => {
        updateAthlete(athlete.id, profile);
        returnToSettings();
      }}
    >
      <DeleteAthlete athlete={athlete} />
    </AthleteForm>
  );
}
