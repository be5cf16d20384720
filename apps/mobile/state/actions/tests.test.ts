import times from 'lodash/times';
import { expect, it } from 'vitest';
import { buildStepDraft, buildTest, createId } from '../../../../test/builders';
import { flushSaves, openLog, relaunchLog } from '../../../../test/storageModel/openLog';
import {
  athleteA,
  buildEntries,
  completeTest,
  draftTest,
  setUpLogTests,
} from '../../../../test/storageModel/sampleStore';
import { selectStepDrafts, selectTest, selectTestResults, selectTests } from '../selectors';

setUpLogTests();

function openLogWithManyTests(testCount: number) {
  const steps = times(8, (index) => ({
    intensity: 150 + index * 20,
    heartRate: 150,
    lactate: 1.5,
  }));
  const tests = times(testCount, () => buildTest({ athleteId: athleteA.id, steps }));
  return openLog(buildEntries({ tests: [...tests, draftTest] }));
}

it('creates an empty draft with the default methods', async () => {
  const { actions, getState } = await openLog(buildEntries({ tests: [] }));
  actions.updateSettings({ defaultLt1Method: 'loglog', defaultLt2Method: 'dmax' });
  actions.createTest(createId(), completeTest);
  expect(selectTests(getState())).toMatchObject([
    { status: 'draft', steps: [], lt1Method: 'loglog', lt2Method: 'dmax' },
  ]);
});

it('creates one test for a repeated id', async () => {
  const { actions, getState } = await openLog(buildEntries({ tests: [] }));
  actions.createTest(draftTest.id, draftTest);
  expect(actions.createTest(draftTest.id, draftTest)).toBe('created');
  expect(selectTests(getState())).toHaveLength(1);
});

it.each([
  [850, 'created'],
  [950, 'storageFull'],
])('with %i tests of eight steps, createTest returns %s', async (testCount, expected) => {
  const { actions } = await openLogWithManyTests(testCount);
  expect(actions.createTest(createId(), draftTest)).toBe(expected);
});

it('still saves steps when new tests are refused', async () => {
  const log = await openLogWithManyTests(950);
  log.actions.saveStep(draftTest.id, {
    id: createId(),
    intensity: 240,
    heartRate: null,
    lactate: 2,
  });
  const { getState } = await relaunchLog(log);
  expect(selectTest(getState(), draftTest.id)?.steps).toHaveLength(4);
});

it('recalculates a complete test when its resting lactate changes', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.updateTestDetails(completeTest.id, { ...completeTest, restingLactate: 1.6 });
  expect(selectTestResults(getState(), completeTest.id).LT1?.intensity).toBeCloseTo(240);
});

it('never changes the sport or unit of a test', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.updateTestDetails(draftTest.id, { ...draftTest, sport: 'running', unit: 'secPerKm' });
  expect(selectTest(getState(), draftTest.id)).toMatchObject({ sport: 'cycling', unit: 'watts' });
});

it('does not finish a draft that the lifecycle refuses', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.finishTest(draftTest.id);
  expect(selectTest(getState(), draftTest.id)?.status).toBe('draft');
});

it('drops detected results on reopening', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.reopenTest(completeTest.id);
  expect(selectTestResults(getState(), completeTest.id)).toEqual({});
});

it('detects thresholds on finishing', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.reopenTest(completeTest.id);
  actions.finishTest(completeTest.id);
  expect(selectTestResults(getState(), completeTest.id)).toMatchObject({
    LT1: { method: 'baselinePlus05', lactate: 1.5 },
    LT2: { method: 'obla4', intensity: expect.closeTo(275), heartRate: expect.closeTo(170) },
  });
});

it('discards step drafts and the undoable deletion on finishing', async () => {
  const { actions, getState } = await openLog(buildEntries());
  const [firstStep] = completeTest.steps;
  expect.assert(firstStep);
  actions.reopenTest(completeTest.id);
  actions.deleteStep(completeTest.id, firstStep.id);
  actions.saveStepDraft(buildStepDraft({ testId: completeTest.id }));
  actions.finishTest(completeTest.id);
  expect(selectStepDrafts(getState(), completeTest.id)).toEqual([]);
  expect(getState().deletedStep).toBeNull();
});

it('deletes a test with its override, step draft and pin', async () => {
  const { actions, storage } = await openLog(buildEntries());
  actions.setOverride(completeTest.id, 'LT2', { intensity: 255, heartRate: null });
  actions.pinReference(completeTest.id);
  actions.reopenTest(completeTest.id);
  actions.saveStepDraft(buildStepDraft({ testId: completeTest.id }));
  await flushSaves();
  actions.deleteTest(completeTest.id);
  await flushSaves();
  expect(JSON.stringify(storage.getEntries())).not.toContain(completeTest.id);
});
