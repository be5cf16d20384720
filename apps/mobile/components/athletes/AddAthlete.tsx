import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { goBack, returnToSettings } from '@/components/shell/navigation';
import { useLogActions } from '@/state/LogProvider';
import { AthleteForm } from './AthleteForm';

export function AddAthlete() {
  const { addAthlete } = useLogActions();
  const [athleteId] = useState(randomUUID);
  return (
    <AthleteForm
      title="Add athlete"
      onBack={goBack}
      onSave={(profile) => {
        addAthlete(athleteId, profile);
        returnToSettings();
      }}
    />
  );
}
