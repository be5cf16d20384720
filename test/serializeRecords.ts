import { ATHLETES_KEY, getAthleteKeys, SETTINGS_KEY } from '@/db/keys';
import type { AllRecords } from '@/db/schemas';
import { serializeValue } from '@/db/serializeValue';
import { toStoredStepDrafts } from '@/db/stepDrafts';

/** Returns the storage entries that hold `records`. Keys lack the device's prefix. */
export function serializeRecords(records: AllRecords): Record<string, string> {
  const entries: Record<string, string> = {
    [ATHLETES_KEY]: serializeValue(records.athletes),
    [SETTINGS_KEY]: serializeValue([records.settings]),
  };
  for (const athlete of records.athletes) {
    const tests = records.tests.filter((test) => test.athleteId === athlete.id);
    const testIds = new Set(tests.map((test) => test.id));
    const results = records.results.filter((result) => testIds.has(result.testId));
    const stepDrafts = records.stepDrafts.filter((draft) => testIds.has(draft.testId));
    const keys = getAthleteKeys(athlete.id);
    entries[keys.tests] = serializeValue(tests);
    entries[keys.results] = serializeValue(results);
    entries[keys.stepDrafts] = serializeValue(toStoredStepDrafts({ tests, results, stepDrafts }));
  }
  return entries;
}
