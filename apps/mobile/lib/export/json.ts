import { FORMAT_VERSION, type AllRecords, type StepTest } from '@/db/schemas';
import type { AthleteLog } from './types';

export function buildJson(records: AllRecords | Omit<AllRecords, 'settings'>): string {
  return `${JSON.stringify({ formatVersion: FORMAT_VERSION, ...records }, null, 2)}\n`;
}

/** Omits the settings, which hold the ids of other tests and athletes. */
export function buildTestJson(log: AthleteLog, test: StepTest): string {
  return buildJson({
    athletes: [log.athlete],
    tests: [test],
    results: Object.values(log.resultsByTest[test.id] ?? {}),
    stepDrafts: log.stepDrafts.filter((draft) => draft.testId === test.id),
  });
}
