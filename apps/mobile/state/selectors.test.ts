import { expect, it } from 'vitest';
import { buildTest } from '../../../test/builders';
import { openLog } from '../../../test/storageModel/openLog';
import {
  athleteA,
  buildEntries,
  completeTest,
  draftTest,
  setUpLogTests,
  testOfB,
} from '../../../test/storageModel/sampleStore';
import {
  selectCompleteTestsBySport,
  selectResultsByTest,
  selectTest,
  selectTestResults,
  selectTests,
} from './selectors';

setUpLogTests();

it('orders tests by date, then by entry, newest first', async () => {
  const olderTest = buildTest({ athleteId: athleteA.id, date: '2023-01-01' });
  const { getState } = await openLog(buildEntries({ tests: [completeTest, olderTest, draftTest] }));
  expect(selectTests(getState())).toEqual([draftTest, completeTest, olderTest]);
});

it('groups only complete tests by sport', async () => {
  const runningTest = buildTest({ athleteId: athleteA.id, sport: 'running', unit: 'secPerKm' });
  const tests = [completeTest, runningTest, draftTest];
  const { getState } = await openLog(buildEntries({ tests }));
  expect(selectCompleteTestsBySport(getState())).toEqual({
    cycling: [completeTest],
    running: [runningTest],
  });
});

it("does not find another loaded athlete's test", async () => {
  const { actions, getState } = await openLog(buildEntries());
  await actions.loadAllRecords();
  expect(selectTest(getState(), testOfB.id)).toBeUndefined();
});

it.each(
  Object.entries({
    selectTests,
    selectCompleteTestsBySport,
    selectResultsByTest,
    selectTestResults,
  }),
)('%s returns the same reference after an unrelated change', async (_name, selector) => {
  const { actions, getState } = await openLog(buildEntries());
  const previous = selector(getState(), draftTest.id);
  actions.updateSettings({ zoneSystem: 'eight' });
  expect(selector(getState(), draftTest.id)).toBe(previous);
});
