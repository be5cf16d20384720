import type { AthleteRecords } from './schemas';

export const ATHLETES_KEY = 'athletes';
export const SETTINGS_KEY = 'settings';

export function getAthleteKeys(athleteId: string): Record<keyof AthleteRecords, string> {
  return {
    tests: `tests:${athleteId}`,
    results: `results:${athleteId}`,
    stepDrafts: `stepDrafts:${athleteId}`,
  };
}
