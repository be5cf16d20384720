import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import * as v from 'valibot';
import {
  stepTestSchema,
  type AthleteRecords,
  type StepDraft,
  type StepTest,
  type ThresholdResult,
} from '@/db/schemas';
import { deriveResults } from './results';
import { selectActiveRecords, selectTest, selectTestResults } from './selectors';
import type { LogState, LogStore } from './types';

// Pure updates of the active athlete's data. An action composes them into one state change.

/** Applies `update` if the active athlete has a test with `testId`. */
export function updateWithTest(
  store: LogStore,
  testId: string,
  update: (state: LogState, test: StepTest) => LogState,
): void {
  store.setState((state) => {
    const test = selectTest(state, testId);
    return test ? update(state, test) : state;
  });
}

export function setActiveRecords(state: LogState, changes: Partial<AthleteRecords>): LogState {
  const athleteId = state.settings.activeAthleteId;
  if (athleteId === null) return state;
  const records = { ...selectActiveRecords(state), ...changes };
  return { ...state, recordsByAthlete: { ...state.recordsByAthlete, [athleteId]: records } };
}

export function replaceResults(
  state: LogState,
  testId: string,
  results: readonly ThresholdResult[],
): LogState {
  if (isEqual(results, Object.values(selectTestResults(state, testId)))) return state;
  const otherResults = selectActiveRecords(state).results.filter(
    (result) => result.testId !== testId,
  );
  return setActiveRecords(state, { results: [...otherResults, ...results] });
}

/**
 * Every change to a test goes through here, so its results never disagree with its steps.
 * Only the overrides in `previousResults` are kept.
 */
export function replaceTest(
  state: LogState,
  test: StepTest,
  previousResults = selectTestResults(state, test.id),
): LogState {
  v.assert(stepTestSchema, test);
  const tests = selectActiveRecords(state).tests.map((other) =>
    other.id === test.id ? test : other,
  );
  const results = deriveResults(test, previousResults);
  return replaceResults(setActiveRecords(state, { tests }), test.id, results);
}

export function removeStepDrafts(
  state: LogState,
  match: Pick<StepDraft, 'testId'> & Partial<Pick<StepDraft, 'stepId'>>,
): LogState {
  const { stepDrafts } = selectActiveRecords(state);
  const remainingDrafts = stepDrafts.filter((draft) => !isMatch(draft, match));
  if (remainingDrafts.length === stepDrafts.length) return state;
  return setActiveRecords(state, { stepDrafts: remainingDrafts });
}

/** Clears `deletedStep` if it belongs to the test with `testId`. */
export function clearDeletedStep(state: LogState, testId: string): LogState {
  return state.deletedStep?.testId === testId ? { ...state, deletedStep: null } : state;
}
