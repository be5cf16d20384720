import { expect, it } from 'vitest';
import { createId } from '../../../../test/builders';
import { openLog, relaunchLog } from '../../../../test/storageModel/openLog';
import {
  buildEntries,
  completeTest,
  setUpLogTests,
} from '../../../../test/storageModel/sampleStore';
import { selectTestResults } from '../selectors';

setUpLogTests();

const testId = completeTest.id;

it('interpolates the readings of an override inside the tested range', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.setOverride(testId, 'LT2', { intensity: 255, heartRate: 190 });
  expect(selectTestResults(getState(), testId).LT2).toMatchObject({
    method: 'manual',
    manual: true,
    intensity: 255,
    lactate: expect.closeTo(2.85),
    heartRate: 162,
  });
});

it('uses the typed heart rate of an override outside the tested range', async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.setOverride(testId, 'LT2', { intensity: 315, heartRate: 190 });
  expect(selectTestResults(getState(), testId).LT2).toMatchObject({
    lactate: null,
    heartRate: 190,
  });
});

it('keeps an override through editing, and interpolates it on the new steps', async () => {
  const log = await openLog(buildEntries());
  log.actions.setOverride(testId, 'LT2', { intensity: 315, heartRate: 190 });
  log.actions.reopenTest(testId);
  const { actions, getState } = await relaunchLog(log);
  actions.saveStep(testId, { id: createId(), intensity: 330, heartRate: 188, lactate: 9 });
  actions.finishTest(testId);
  expect(selectTestResults(getState(), testId).LT2).toMatchObject({
    intensity: 315,
    lactate: 7.5,
    heartRate: 184,
  });
});

it("drops only the override of the chosen method's threshold", async () => {
  const { actions, getState } = await openLog(buildEntries());
  actions.setOverride(testId, 'LT1', { intensity: 200, heartRate: null });
  actions.setOverride(testId, 'LT2', { intensity: 255, heartRate: null });
  actions.chooseMethod(testId, 'fixed2');
  expect(selectTestResults(getState(), testId)).toMatchObject({
    LT1: { method: 'fixed2', manual: false, lactate: 2 },
    LT2: { method: 'manual', intensity: 255 },
  });
});

it("throws for an override outside its unit's range", async () => {
  const { actions } = await openLog(buildEntries());
  const override = { intensity: 2001, heartRate: null };
  expect(() => actions.setOverride(testId, 'LT2', override)).toThrow(RangeError);
});
