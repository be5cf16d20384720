import type { LoadedAthlete } from '@/db/database';
import type { AthleteRecords } from '@/db/schemas';
import { deriveResults, groupResultsByTest } from './results';
import { repairPins } from './settings';
import type { ActionContext, LogState } from './types';

/** Recalculates missing and stale results, and drops those of deleted tests. */
function repairResults(records: AthleteRecords): AthleteRecords {
  const resultsByTest = groupResultsByTest(records.results);
  const results = records.tests.flatMap((test) => deriveResults(test, resultsByTest[test.id]));
  const isUnchanged =
    results.length === records.results.length &&
    results.every((result) => result === resultsByTest[result.testId]?.[result.kind]);
  return isUnchanged ? records : { ...records, results };
}

/** Adds the output of `database.readAthlete` to `state`, repairing what a kill left inconsistent. */
export function addLoadedAthlete(
  state: LogState,
  { athleteId, records, hasUnreadableRecords }: LoadedAthlete,
): LogState {
  return {
    ...state,
    settings: repairPins(state.settings, athleteId, records.tests),
    recordsByAthlete: { ...state.recordsByAthlete, [athleteId]: repairResults(records) },
    hasUnreadableRecords: state.hasUnreadableRecords || hasUnreadableRecords,
  };
}

/** Loads those of `athleteIds` that are not in memory, all or none. Call it in a queued task. */
export async function loadAthletes(
  { store, database }: ActionContext,
  athleteIds: readonly string[],
): Promise<void> {
  const { athletes, recordsByAthlete } = store.getState();
  const loadedAthletes: LoadedAthlete[] = [];
  for (const athleteId of athleteIds) {
    if (!athletes.some((athlete) => athlete.id === athleteId)) {
      throw new RangeError(`No athlete has id ${athleteId}`);
    }
    if (!recordsByAthlete[athleteId]) loadedAthletes.push(await database.readAthlete(athleteId));
  }
  store.setState((state) => loadedAthletes.reduce(addLoadedAthlete, state));
}
