import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Athlete, AthleteRecords, StepDraft, StepTest, TestResults } from '@/db/schemas';
import type { Sport } from '@/lib/units';
import { EMPTY_RECORDS } from './initialState';
import { groupResultsByTest } from './results';
import type { LogState } from './types';

// Each selector returns the same reference for unchanged input, as `useLog` requires.

const EMPTY_RESULTS: TestResults = {};

function memoizeByIdentity<Input extends object, Output>(compute: (input: Input) => Output) {
  const cache = new WeakMap<Input, Output>();
  return (input: Input): Output => {
    const output = cache.get(input) ?? compute(input);
    cache.set(input, output);
    return output;
  };
}

const getSortedTests = memoizeByIdentity((tests: StepTest[]) => sortBy(tests, 'date').reverse());
const getResultsByTest = memoizeByIdentity(groupResultsByTest);
const getCompleteTestsBySport = memoizeByIdentity((tests: StepTest[]) => {
  const completeTests = tests.filter((test) => test.status === 'complete');
  return groupBy(completeTests, 'sport');
});

export function selectActiveAthlete(state: LogState): Athlete | undefined {
  return state.athletes.find((athlete) => athlete.id === state.settings.activeAthleteId);
}

export function selectActiveRecords({ settings, recordsByAthlete }: LogState): AthleteRecords {
  if (settings.activeAthleteId === null) return EMPTY_RECORDS;
  return recordsByAthlete[settings.activeAthleteId] ?? EMPTY_RECORDS;
}

/** The active athlete's tests, newest first. Among tests of one day, the last entered is first. */
export function selectTests(state: LogState): StepTest[] {
  return getSortedTests(selectActiveRecords(state).tests);
}

/** Each list is in the order of `selectTests`. */
export function selectCompleteTestsBySport(state: LogState): Partial<Record<Sport, StepTest[]>> {
  return getCompleteTestsBySport(selectTests(state));
}

export function selectTest(state: LogState, testId: string): StepTest | undefined {
  return selectActiveRecords(state).tests.find((test) => test.id === testId);
}

export function selectResultsByTest(state: LogState): Record<string, TestResults> {
  return getResultsByTest(selectActiveRecords(state).results);
}

export function selectTestResults(state: LogState, testId: string): TestResults {
  return selectResultsByTest(state)[testId] ?? EMPTY_RESULTS;
}

export function selectStepDraft(
  state: LogState,
  testId: string,
  stepId: string | null,
): StepDraft | undefined {
  const { stepDrafts } = selectActiveRecords(state);
  return stepDrafts.find((draft) => draft.testId === testId && draft.stepId === stepId);
}

/** Most recently edited first. Returns a new array, so subscribe to it with `useShallow`. */
export function selectStepDrafts(state: LogState, testId: string): StepDraft[] {
  return selectActiveRecords(state).stepDrafts.filter((draft) => draft.testId === testId);
}
