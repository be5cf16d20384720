import type { Step, StepTest } from '@/db/schemas';
import { MAX_STEP_COUNT } from '@/lib/limits';
import { selectActiveRecords, selectStepDraft } from '../selectors';
import type { ActionContext, LogState, StepActions } from '../types';
import {
  clearDeletedStep,
  removeStepDrafts,
  replaceTest,
  setActiveRecords,
  updateWithTest,
} from '../updates';

function findStep(test: StepTest, stepId: string): Step | undefined {
  return test.steps.find((step) => step.id === stepId);
}

export function createStepActions({ store, getTimestamp }: ActionContext): StepActions {
  function updateWithDraftTest(
    testId: string,
    update: (state: LogState, test: StepTest) => LogState,
  ): void {
    updateWithTest(store, testId, (state, test) =>
      test.status === 'draft' ? update(state, test) : state,
    );
  }

  function replaceSteps(state: LogState, test: StepTest, nextSteps: readonly Step[]): LogState {
    const steps = nextSteps.map((step, index) =>
      step.index === index ? step : { ...step, index },
    );
    const nextState = replaceTest(state, { ...test, steps, updatedAt: getTimestamp() });
    return clearDeletedStep(nextState, test.id);
  }

  function replaceStep(state: LogState, test: StepTest, step: Step): LogState {
    const steps = test.steps.map((other) => (other.id === step.id ? step : other));
    return replaceSteps(state, test, steps);
  }

  return {
    saveStep: (testId, { id, intensity, heartRate, lactate }) =>
      updateWithDraftTest(testId, (state, test) => {
        const reading = { intensity, heartRate, lactate };
        const previous = findStep(test, id);
        if (previous) {
          const nextState = replaceStep(state, test, { ...previous, ...reading });
          return removeStepDrafts(nextState, { testId, stepId: id });
        }
        if (test.steps.length >= MAX_STEP_COUNT) return state;
        const step = { id, testId, index: test.steps.length, ...reading, excluded: false };
        const nextState = replaceSteps(state, test, [...test.steps, step]);
        return removeStepDrafts(nextState, { testId, stepId: null });
      }),

    deleteStep: (testId, stepId) =>
      updateWithDraftTest(testId, (state, test) => {
        const deletedStep = findStep(test, stepId);
        if (!deletedStep) return state;
        const steps = test.steps.filter((step) => step !== deletedStep);
        const nextState = removeStepDrafts(replaceSteps(state, test, steps), { testId, stepId });
        return { ...nextState, deletedStep };
      }),

    undoDeleteStep() {
      const { deletedStep } = store.getState();
      if (!deletedStep) return;
      updateWithDraftTest(deletedStep.testId, (state, test) => {
        const steps = [...test.steps];
        steps.splice(deletedStep.index, 0, deletedStep);
        return replaceSteps(state, test, steps);
      });
    },

    setStepExcluded: (testId, stepId, excluded) =>
      updateWithDraftTest(testId, (state, test) => {
        const step = findStep(test, stepId);
        return step ? replaceStep(state, test, { ...step, excluded }) : state;
      }),

    saveStepDraft: (draft) =>
      updateWithDraftTest(draft.testId, (state, test) => {
        if (draft.stepId !== null && !findStep(test, draft.stepId)) return state;
        const previous = selectStepDraft(state, draft.testId, draft.stepId);
        const otherDrafts = selectActiveRecords(state).stepDrafts.filter(
          (other) => other !== previous,
        );
        return setActiveRecords(state, { stepDrafts: [{ ...previous, ...draft }, ...otherDrafts] });
      }),

    discardStepDraft: (testId, stepId) =>
      store.setState((state) => removeStepDrafts(state, { testId, stepId })),
  };
}
