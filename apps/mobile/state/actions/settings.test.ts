import { expect, it } from 'vitest';
import { buildTest } from '../../../../test/builders';
import { openLog, relaunchLog } from '../../../../test/storageModel/openLog';
import {
  athleteA,
  athleteB,
  buildEntries,
  completeTest,
  setUpLogTests,
  testOfB,
} from '../../../../test/storageModel/sampleStore';
import { selectTestResults } from '../selectors';

setUpLogTests();

it('keeps a pin while its test is a draft', async () => {
  const log = await openLog(buildEntries());
  log.actions.pinReference(completeTest.id);
  log.actions.reopenTest(completeTest.id);
  const { getState } = await relaunchLog(log);
  expect(getState().settings.referenceTestIds[athleteA.id]).toEqual({ cycling: completeTest.id });
});

it('unpins one sport of the active athlete', async () => {
  const runningTest = buildTest({ athleteId: athleteA.id, sport: 'running', unit: 'secPerKm' });
  const tests = [completeTest, runningTest, testOfB];
  const referenceTestIds = {
    [athleteA.id]: { cycling: completeTest.id, running: runningTest.id },
    [athleteB.id]: { cycling: testOfB.id },
  };
  const { actions, getState } = await openLog(
    buildEntries({ tests, settings: { referenceTestIds } }),
  );
  actions.unpinReference('cycling');
  expect(getState().settings.referenceTestIds).toEqual({
    ...referenceTestIds,
    [athleteA.id]: { running: runningTest.id },
  });
});

it.each(['pinReference', 'finishTest'] as const)('%s sets the zone sport', async (name) => {
  const { actions, getState } = await openLog(buildEntries());
  actions.setZoneSport('running');
  actions.reopenTest(completeTest.id);
  expect(getState().settings.zoneSports).toEqual({ [athleteA.id]: 'running' });
  actions[name](completeTest.id);
  expect(getState().settings.zoneSports).toEqual({ [athleteA.id]: 'cycling' });
});

it('leaves existing tests alone when a default method changes', async () => {
  const log = await openLog(buildEntries());
  log.actions.updateSettings({ defaultLt2Method: 'dmax' });
  const { getState } = await relaunchLog(log);
  expect(selectTestResults(getState(), completeTest.id).LT2?.method).toBe('obla4');
});
