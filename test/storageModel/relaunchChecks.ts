import { detectThreshold } from '@millimole/physiology';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { expect } from 'vitest';
import type { AllRecords } from '@/db/schemas';
import { getModelRecords, NEW_STEP, type Model, type ModelTest } from './model';

/** Every complete test has two results, and every detected result matches its test's steps. */
export function expectCurrentResults({ tests, results }: AllRecords): void {
  for (const test of tests.filter(({ status }) => status === 'complete')) {
    expect(results.filter((result) => result.testId === test.id)).toHaveLength(2);
  }
  for (const result of results) {
    const test = tests.find(({ id }) => id === result.testId);
    expect.assert(test, 'A result has no test');
    if (result.manual) continue;
    const outcome = detectThreshold(result.kind === 'LT1' ? test.lt1Method : test.lt2Method, test);
    expect(test.status).toBe('complete');
    expect(result.intensity).toBe('error' in outcome ? null : outcome.intensity);
  }
}

/** Overrides and drafts have their own storage keys, so a kill can leave them a write behind. */
function omitOtherKeys(test: ModelTest | undefined) {
  return omit(test, 'overrides', 'drafts');
}

/** While a single edit of a test is not stored, it has not removed a draft or an override. */
function expectTestWrittenFirst(
  test: ModelTest,
  [saved, edited]: readonly (ModelTest | undefined)[],
): void {
  if (!isEqual(omitOtherKeys(test), omitOtherKeys(edited))) expect(test).toEqual(saved);
}

function expectTestWithinVersions(
  test: ModelTest,
  versions: readonly (ModelTest | undefined)[],
  savedDraftTexts: ReadonlyMap<string, string>,
): void {
  expect(versions.map((version) => version?.overrides ?? {})).toContainEqual(test.overrides);
  if (versions.every((version) => isEqual(version, versions[0]))) expect(test).toEqual(versions[0]);
  if (versions.length === 2) expectTestWrittenFirst(test, versions);
  const textsOfStoredSteps = test.steps.flatMap((step) => savedDraftTexts.get(step.id) ?? []);
  expect(textsOfStoredSteps).not.toContain(test.drafts[NEW_STEP]);
}

/**
 * `history` starts at the last model that was reported as saved. After a kill, each part of
 * `actual` must equal that part of one of its models: never an older one, and never a mixture.
 */
export function expectWithinHistory(
  actual: Model,
  history: readonly Model[],
  savedDraftTexts: ReadonlyMap<string, string>,
): void {
  if (history.length === 1) expect(actual).toEqual(history[0]);
  expect(history.map((model) => model.athletes)).toContainEqual(actual.athletes);
  const athleteIds = actual.athletes.map((athlete) => athlete.id);
  expect(athleteIds.length > 0 ? athleteIds : [null]).toContain(actual.activeAthleteId);
  expect(history.map((model) => model.zoneSystem)).toContain(actual.zoneSystem);

  for (const athleteId of athleteIds) {
    const { tests, pins } = getModelRecords(actual, athleteId);
    const testLists = history.map((model) => getModelRecords(model, athleteId).tests);
    const expectedLists = testLists.map((list) => list.map(omitOtherKeys));
    expect(expectedLists).toContainEqual(tests.map(omitOtherKeys));
    expect(tests.map((test) => test.id)).toEqual(expect.arrayContaining(Object.values(pins)));
    for (const test of tests) {
      const versions = testLists.map((list) => list.find(({ id }) => id === test.id));
      expectTestWithinVersions(test, versions, savedDraftTexts);
    }
  }
}
