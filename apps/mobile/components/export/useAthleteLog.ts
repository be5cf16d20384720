import type { AthleteLog } from '@/lib/export/types';
import { useLog } from '@/state/LogProvider';
import {
  selectActiveAthlete,
  selectActiveRecords,
  selectResultsByTest,
  selectTests,
} from '@/state/selectors';

/** Returns the active athlete's log, or null when there is no athlete. */
export function useAthleteLog(): AthleteLog | null {
  const athlete = useLog(selectActiveAthlete);
  const tests = useLog(selectTests);
  const resultsByTest = useLog(selectResultsByTest);
  const stepDrafts = useLog((state) => selectActiveRecords(state).stepDrafts);
  const zoneSystem = useLog((state) => state.settings.zoneSystem);
  return athlete ? { athlete, tests, resultsByTest, stepDrafts, zoneSystem } : null;
}
