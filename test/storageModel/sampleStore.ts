import { afterEach, beforeEach, vi } from 'vitest';
import { getAthleteKeys } from '@/db/keys';
import {
  buildAthlete,
  buildRecords,
  buildTest,
  TYPICAL_STEPS,
  type RecordFields,
} from '../builders';
import { serializeRecords } from '../serializeRecords';

// The store on which the unit tests of state/ start. Athlete A is active.

export const athleteA = buildAthlete();
export const athleteB = buildAthlete({ name: 'Athlete B' });
export const keysOfA = getAthleteKeys(athleteA.id);
export const keysOfB = getAthleteKeys(athleteB.id);

export const completeTest = buildTest({ athleteId: athleteA.id, lt2Method: 'obla4' });
export const draftTest = buildTest({
  athleteId: athleteA.id,
  status: 'draft',
  steps: TYPICAL_STEPS.slice(0, 3),
});
export const testOfB = buildTest({ athleteId: athleteB.id });

export function buildEntries(fields: RecordFields = {}): Record<string, string> {
  const tests = [completeTest, draftTest, testOfB];
  return serializeRecords(buildRecords({ athletes: [athleteA, athleteB], tests, ...fields }));
}

/** Registers hooks that fake the save timer and capture `console.warn`. */
export function setUpLogTests(): void {
  beforeEach(() => {
    vi.useFakeTimers();
    vi.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    vi.clearAllTimers();
    vi.restoreAllMocks();
  });
}
