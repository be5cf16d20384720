import { ATHLETES_KEY, getAthleteKeys, SETTINGS_KEY } from './keys';
import type { ParsedValue } from './parseValue';
import { readAthleteValues, readRootValues } from './readValues';
import {
  DEFAULT_SETTINGS,
  type Athlete,
  type AthleteRecords,
  type Settings,
  type StepTest,
} from './schemas';
import { fromStoredStepDrafts, toStoredStepDrafts } from './stepDrafts';
import type { KeyValueStorage } from './storage';
import { createValueWriter } from './valueWriter';

/** About 900 tests of eight steps. The rest of `MAX_VALUE_BYTES` is for edits to those tests. */
const NEW_TEST_LIMIT_BYTES = 1_600_000;

export interface Snapshot {
  athletes: Athlete[];
  settings: Settings;
  /** Only the athletes whose records are loaded. */
  recordsByAthlete: Record<string, AthleteRecords>;
}

export interface LoadedAthlete {
  athleteId: string;
  records: AthleteRecords;
  hasUnreadableRecords: boolean;
}

export type Database = ReturnType<typeof createDatabase>;

function hasSkippedEntries(value: ParsedValue<object>): boolean {
  return value.skippedEntries.length > 0;
}

/** Maps records to keys, and orders their writes. Asynchronous calls must not overlap. */
export function createDatabase(storage: KeyValueStorage) {
  let writer = createValueWriter(storage);
  /** The athletes that may have keys. An unreadable athlete is not one, so its keys are kept. */
  let knownAthleteIds: string[] = [];
  const savedRecords = new Map<string, AthleteRecords>();

  async function readRoot() {
    const { athletes, settings } = await readRootValues(storage);
    writer.trackValue(ATHLETES_KEY, athletes);
    writer.trackValue(SETTINGS_KEY, settings);
    knownAthleteIds = athletes.records.map((athlete) => athlete.id);
    return {
      athletes: athletes.records,
      settings: settings.records[0] ?? DEFAULT_SETTINGS,
      hasUnreadableRecords: [athletes, settings].some(hasSkippedEntries),
    };
  }

  async function readAthlete(athleteId: string): Promise<LoadedAthlete> {
    const { tests, results, stepDrafts } = await readAthleteValues(storage, athleteId);
    const keys = getAthleteKeys(athleteId);
    writer.trackValue(keys.tests, tests);
    writer.trackValue(keys.results, results);
    writer.trackValue(keys.stepDrafts, stepDrafts);
    const records: AthleteRecords = {
      tests: tests.records,
      results: results.records,
      stepDrafts: fromStoredStepDrafts(stepDrafts.records, tests.records),
    };
    const hasUnreadableRecords = [tests, results, stepDrafts].some(hasSkippedEntries);
    return { athleteId, records, hasUnreadableRecords };
  }

  /** Tests go first: a step is stored before its draft is removed, and results are derived. */
  async function saveAthlete(athleteId: string, records: AthleteRecords): Promise<void> {
    const keys = getAthleteKeys(athleteId);
    await writer.writeValue(keys.tests, records.tests);
    await writer.writeValue(keys.results, records.results);
    await writer.writeValue(keys.stepDrafts, toStoredStepDrafts(records));
    savedRecords.set(athleteId, records);
  }

  /** Runs while the athletes are still listed, so that a kill leaves no unreachable keys. */
  async function removeAthleteKeys(athleteIds: readonly string[]): Promise<void> {
    for (const athleteId of athleteIds) {
      for (const key of Object.values(getAthleteKeys(athleteId))) await storage.remove(key);
    }
  }

  /** Writes the keys that differ from the snapshot. Rejects if any of them remains unsaved. */
  async function saveSnapshot({ athletes, settings, recordsByAthlete }: Snapshot): Promise<void> {
    const athleteIds = new Set(athletes.map((athlete) => athlete.id));
    await removeAthleteKeys(knownAthleteIds.filter((id) => !athleteIds.has(id)));
    knownAthleteIds = [...athleteIds];
    await writer.writeValue(ATHLETES_KEY, athletes);

    // One athlete's oversized value must not block the other athletes' writes.
    const errors: unknown[] = [];
    for (const [athleteId, records] of Object.entries(recordsByAthlete)) {
      if (records === savedRecords.get(athleteId)) continue;
      await saveAthlete(athleteId, records).catch((error: unknown) => errors.push(error));
    }
    await writer.writeValue(SETTINGS_KEY, [settings]);
    if (errors.length > 0) throw errors[0];
  }

  /** After a rejection, the next `saveSnapshot` rewrites every key of its snapshot. */
  async function clearAll(): Promise<void> {
    writer.invalidateValues();
    savedRecords.clear();
    await removeAthleteKeys(knownAthleteIds);
    await storage.clear();
    writer = createValueWriter(storage);
    knownAthleteIds = [];
  }

  function canAddTest(athleteId: string, tests: readonly StepTest[]): boolean {
    return writer.countBytes(getAthleteKeys(athleteId).tests, tests) < NEW_TEST_LIMIT_BYTES;
  }

  return { readRoot, readAthlete, saveSnapshot, clearAll, canAddTest };
}
