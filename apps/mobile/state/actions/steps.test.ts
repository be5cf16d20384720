import times from 'lodash/times';
import { expect, it, vi } from 'vitest';
import { MAX_STEP_COUNT } from '@/lib/limits';
import { buildStepDraft, createId } from '../../../../test/builders';
import { openLog, relaunchLog } from '../../../../test/storageModel/openLog';
import {
  buildEntries,
  completeTest,
  draftTest,
  setUpLogTests,
} from '../../../../test/storageModel/sampleStore';
import { selectActiveRecords, selectStepDraft, selectTest } from '../selectors';
import type { LogState } from '../types';

setUpLogTests();

const testId = draftTest.id;
const [, middleStep, lastStep] = draftTest.steps;
expect.assert(middleStep && lastStep);
const newStep = { id: createId(), intensity: 240, heartRate: 156, lactate: 2.1 };
const newStepDraft = buildStepDraft({ testId });

function getSteps(state: LogState) {
  return selectTest(state, testId)?.steps;
}

it('appends one step for a repeated id', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.saveStep(testId, newStep);
  actions.saveStep(testId, newStep);
  expect(getSteps(getState())).toEqual([
    ...draftTest.steps,
    { ...newStep, testId, index: 3, excluded: false },
  ]);
});

it('keeps the index and exclusion of an edited step', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.setStepExcluded(testId, middleStep.id, true);
  actions.saveStep(testId, { ...middleStep, lactate: 1.2 });
  expect(getSteps(getState())?.[1]).toEqual({ ...middleStep, lactate: 1.2, excluded: true });
});

it('appends no step beyond the maximum', async () => {
  const { actions, getState } = await openLog(buildEntries());
  times(MAX_STEP_COUNT, () => actions.saveStep(testId, { ...newStep, id: createId() }));
  expect(getSteps(getState())).toHaveLength(MAX_STEP_COUNT);
});

it('does not change the steps of a complete test', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.saveStep(completeTest.id, newStep);
  expect(selectTest(getState(), completeTest.id)).toEqual(completeTest);
});

it('throws for a step that would make its test unreadable', async () => {
  const { actions, getState } = await openLog(buildEntries());
  expect(() => actions.saveStep(testId, { ...newStep, lactate: 30 })).toThrow('Invalid');
  expect(getSteps(getState())).toEqual(draftTest.steps);
});

it('renumbers the steps after a deletion', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.deleteStep(testId, middleStep.id);
  expect(getSteps(getState())).toMatchObject([{ index: 0 }, { id: lastStep.id, index: 1 }]);
});

it('restores a deleted step once, at its index, despite double taps', async () => {
  const { actions, getState } = await openLog(buildEntries());
  times(2, () => actions.deleteStep(testId, middleStep.id));
  times(2, () => actions.undoDeleteStep());
  expect(getSteps(getState())).toEqual(draftTest.steps);
});

it('clears the undoable deletion when the steps next change', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.deleteStep(testId, middleStep.id);
  actions.saveStep(testId, newStep);
  expect(getState().deletedStep).toBeNull();
});

it('keeps the identity of tests and results on a key press', async () => {
  const { actions, getState } = await openLog(buildEntries());
  const { tests, results } = selectActiveRecords(getState());
  actions.saveStepDraft(newStepDraft);
  expect(selectActiveRecords(getState()).tests).toBe(tests);
  expect(selectActiveRecords(getState()).results).toBe(results);
});

it("removes only the saved step's draft", async () => {
  const stepDrafts = [newStepDraft, buildStepDraft({ testId, stepId: middleStep.id })];
  const { actions, getState } = await openLog(buildEntries({ stepDrafts }));
  actions.saveStep(testId, middleStep);
  expect(selectActiveRecords(getState()).stepDrafts).toEqual([newStepDraft]);
});

it('restores a half-typed step after a relaunch, also if the last step was deleted', async () => {
  const log = await openLog(buildEntries({ stepDrafts: [newStepDraft] }));
  log.actions.deleteStep(testId, lastStep.id);
  const { getState } = await relaunchLog(log);
  expect(selectStepDraft(getState(), testId, null)).toEqual(newStepDraft);
});

it('loads the step without its draft after a kill between the two writes', async () => {
  const log = await openLog(buildEntries({ stepDrafts: [newStepDraft] }));
  const { set } = log.storage;
  vi.spyOn(log.storage, 'set')
    .mockImplementationOnce(set)
    .mockReturnValue(new Promise(() => {}));
  log.actions.saveStep(testId, newStep);
  const { getState } = await relaunchLog(log);
  expect(getSteps(getState())?.[3]).toMatchObject(newStep);
  expect(selectStepDraft(getState(), testId, null)).toBeUndefined();
});
