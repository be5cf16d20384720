import { useLocalSearchParams } from 'expo-router';
import { EditAthlete } from '@/components/athletes/EditAthlete';

export default function EditAthleteRoute() {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  return <EditAthlete key={athleteId} athleteId={athleteId} />;
}
