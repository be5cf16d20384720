import * as v from 'valibot';
import { stepTestSchema, type StepTest, type TestDetails } from '@/db/schemas';
import { selectActiveRecords, selectTest } from '../selectors';
import { assignZoneSport, repairPins } from '../settings';
import { getNextStatus } from '../testLifecycle';
import type { ActionContext, LogState, TestActions } from '../types';
import {
  clearDeletedStep,
  removeStepDrafts,
  replaceResults,
  replaceTest,
  setActiveRecords,
  updateWithTest,
} from '../updates';

function pickEditableDetails(details: TestDetails) {
  const { date, stepMinutes, startIntensity, increment, restingLactate, massKg, notes } = details;
  return { date, stepMinutes, startIntensity, increment, restingLactate, massKg, notes };
}

/** Discards what only an editable test has: its step drafts and its undoable deletion. */
function discardEditingState(state: LogState, testId: string): LogState {
  return clearDeletedStep(removeStepDrafts(state, { testId }), testId);
}

export function createTestActions({ store, database, getTimestamp }: ActionContext): TestActions {
  return {
    createTest(id, details) {
      const state = store.getState();
      const { activeAthleteId, defaultLt1Method, defaultLt2Method } = state.settings;
      if (activeAthleteId === null) throw new Error('createTest requires an active athlete');
      if (selectTest(state, id)) return 'created';
      const { tests } = selectActiveRecords(state);
      if (!database.canAddTest(activeAthleteId, tests)) return 'storageFull';

      const test = v.parse(stepTestSchema, {
        ...details,
        id,
        athleteId: activeAthleteId,
        status: 'draft',
        lt1Method: defaultLt1Method,
        lt2Method: defaultLt2Method,
        updatedAt: getTimestamp(),
        steps: [],
      } satisfies StepTest);
      store.setState(setActiveRecords(state, { tests: [...tests, test] }));
      return 'created';
    },

    updateTestDetails: (testId, details) =>
      updateWithTest(store, testId, (state, test) =>
        replaceTest(state, { ...test, ...pickEditableDetails(details), updatedAt: getTimestamp() }),
      ),

    deleteTest: (testId) =>
      updateWithTest(store, testId, (state, test) => {
        const tests = selectActiveRecords(state).tests.filter((other) => other !== test);
        const nextState = replaceResults(setActiveRecords(state, { tests }), testId, []);
        const settings = repairPins(state.settings, test.athleteId, tests);
        return { ...discardEditingState(nextState, testId), settings };
      }),

    finishTest: (testId) =>
      updateWithTest(store, testId, (state, test) => {
        const status = getNextStatus(test, { type: 'finish' });
        if (status === test.status) return state;
        const nextState = replaceTest(state, { ...test, status, updatedAt: getTimestamp() });
        const settings = assignZoneSport(state.settings, test.athleteId, test.sport);
        return { ...discardEditingState(nextState, testId), settings };
      }),

    reopenTest: (testId) =>
      updateWithTest(store, testId, (state, test) => {
        const status = getNextStatus(test, { type: 'reopen' });
        if (status === test.status) return state;
        return replaceTest(state, { ...test, status, updatedAt: getTimestamp() });
      }),
  };
}
