import { AddAthlete } from '@/components/athletes/AddAthlete';

export default function AddAthleteRoute() {
  return <AddAthlete />;
}
