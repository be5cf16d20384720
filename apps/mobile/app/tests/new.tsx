import { NewTest } from '@/components/testForm/NewTest';
import { useLog } from '@/state/LogProvider';
import { selectActiveAthlete } from '@/state/selectors';

export default function NewTestRoute() {
  const athlete = useLog(selectActiveAthlete);
  return athlete && <NewTest athlete={athlete} />;
}
