import partition from 'lodash/partition';
import * as v from 'valibot';
import { INTENSITIES, isInRange } from '@/lib/limits';
import { ATHLETES_KEY, getAthleteKeys, SETTINGS_KEY } from './keys';
import { parseValue, type ParsedValue } from './parseValue';
import {
  athleteSchema,
  settingsSchema,
  stepTestSchema,
  storedStepDraftSchema,
  thresholdResultSchema,
  type StepTest,
  type ThresholdResult,
} from './schemas';
import type { KeyValueStorage } from './storage';

export async function readRootValues(storage: KeyValueStorage) {
  const [athletesText, settingsText] = await Promise.all([
    storage.get(ATHLETES_KEY),
    storage.get(SETTINGS_KEY),
  ]);
  return {
    athletes: parseValue(ATHLETES_KEY, athletesText, {
      schema: athleteSchema,
      getId: (athlete) => athlete.id,
    }),
    settings: parseValue(SETTINGS_KEY, settingsText, {
      schema: settingsSchema,
      getId: () => SETTINGS_KEY,
    }),
  };
}

/** The range of an override depends on the unit of its test. */
function isOverrideInRange(result: ThresholdResult, test: StepTest | undefined): boolean {
  if (!result.manual || !test) return true;
  return result.intensity !== null && isInRange(INTENSITIES[test.unit], result.intensity);
}

export async function readAthleteValues(storage: KeyValueStorage, athleteId: string) {
  const keys = getAthleteKeys(athleteId);
  const [testsText, resultsText, stepDraftsText] = await Promise.all([
    storage.get(keys.tests),
    storage.get(keys.results),
    storage.get(keys.stepDrafts),
  ]);

  const tests = parseValue(keys.tests, testsText, {
    schema: v.pipe(
      stepTestSchema,
      v.check((test) => test.athleteId === athleteId),
    ),
    getId: (test) => test.id,
  });
  const testsById = new Map(tests.records.map((test) => [test.id, test]));
  const results = parseValue(keys.results, resultsText, {
    schema: v.pipe(
      thresholdResultSchema,
      v.check((result) => isOverrideInRange(result, testsById.get(result.testId))),
    ),
    getId: (result) => `${result.testId}:${result.kind}`,
  });
  const stepDrafts = parseValue(keys.stepDrafts, stepDraftsText, {
    schema: storedStepDraftSchema,
    getId: (draft) => `${draft.testId}:${draft.stepId}`,
  });

  /** A record without a test may belong to an unreadable one, and is then preserved with it. */
  function skipOrphans<T extends { testId: string }>(value: ParsedValue<T>): ParsedValue<T> {
    if (tests.skippedEntries.length === 0) return value;
    const [records, orphans] = partition(value.records, (record) => testsById.has(record.testId));
    return { records, skippedEntries: [...orphans, ...value.skippedEntries] };
  }

  return { tests, results: skipOrphans(results), stepDrafts: skipOrphans(stepDrafts) };
}
