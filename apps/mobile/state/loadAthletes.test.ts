import omit from 'lodash/omit';
import { describe, expect, it } from 'vitest';
import { serializeValue } from '@/db/serializeValue';
import { buildAthlete, buildRecords, buildStepDraft, createId } from '../../../test/builders';
import { openLog, relaunchLog } from '../../../test/storageModel/openLog';
import {
  athleteA,
  athleteB,
  buildEntries,
  completeTest,
  draftTest,
  keysOfA,
  keysOfB,
  setUpLogTests,
  testOfB,
} from '../../../test/storageModel/sampleStore';
import { buildManualResult } from './results';
import { selectActiveAthlete, selectStepDrafts, selectTestResults, selectTests } from './selectors';

setUpLogTests();

const override = buildManualResult(completeTest, 'LT2', { intensity: 255, heartRate: null });

describe('repairs after a kill', () => {
  it('recalculates missing results', async () => {
    const { getState } = await openLog(omit(buildEntries(), keysOfA.results));
    expect(selectTestResults(getState(), completeTest.id).LT2?.intensity).toBeCloseTo(275);
  });

  it('stores recalculated results in place of stale ones', async () => {
    const { results } = buildRecords({ tests: [{ ...completeTest, lt2Method: 'dmax' }] });
    const { storage } = await relaunchLog(await openLog(buildEntries({ results })));
    expect(storage.getEntries()[keysOfA.results]).toBe(buildEntries()[keysOfA.results]);
  });

  it('keeps a stale override and interpolates it again', async () => {
    const { getState } = await openLog(buildEntries({ results: [{ ...override, lactate: 9 }] }));
    expect(selectTestResults(getState(), completeTest.id).LT2).toEqual(override);
  });

  it('replaces a dangling active athlete with the first one', async () => {
    const { getState } = await openLog(buildEntries({ settings: { activeAthleteId: createId() } }));
    expect(selectActiveAthlete(getState())).toEqual(athleteA);
    expect(selectTests(getState())).toHaveLength(2);
  });

  it('removes a dangling pin, and keeps the pin of an athlete that is not loaded', async () => {
    const referenceTestIds = {
      [athleteA.id]: { cycling: createId() },
      [athleteB.id]: { cycling: testOfB.id },
    };
    const { getState } = await openLog(buildEntries({ settings: { referenceTestIds } }));
    expect(getState().settings.referenceTestIds).toEqual({
      ...referenceTestIds,
      [athleteA.id]: {},
    });
  });

  it.each([
    ['a finished test', buildStepDraft({ testId: completeTest.id })],
    ['a deleted test', buildStepDraft({ testId: createId() })],
    ['a deleted step', buildStepDraft({ testId: draftTest.id, stepId: createId() })],
  ])('drops the step draft of %s', async (_owner, draft) => {
    const { getState } = await openLog(buildEntries({ stepDrafts: [draft] }));
    expect(selectStepDrafts(getState(), draft.testId)).toEqual([]);
  });
});

describe('unreadable records', () => {
  const invalidTest = { ...completeTest, date: 'invalid' };

  it('loads the neighbours of an invalid test, and reports it', async () => {
    const { getState } = await openLog(buildEntries({ tests: [invalidTest, draftTest] }));
    expect(selectTests(getState())).toEqual([draftTest]);
    expect(getState().hasUnreadableRecords).toBe(true);
  });

  it('keeps an invalid test and its override through later saves', async () => {
    const log = await openLog(
      buildEntries({ tests: [invalidTest, draftTest], results: [override] }),
    );
    log.actions.updateTestDetails(draftTest.id, { ...draftTest, notes: 'Edited' });
    log.actions.setOverride(draftTest.id, 'LT1', { intensity: 200, heartRate: null });
    const entries = (await relaunchLog(log)).storage.getEntries();
    expect(entries[keysOfA.tests]).toContain(JSON.stringify(invalidTest));
    expect(entries[keysOfA.results]).toContain(JSON.stringify(override));
  });

  it('keeps one copy of a value that is not JSON through saves in later launches', async () => {
    const text = '{"version":1,"records":[{"id":';
    const firstLog = await openLog({ ...buildEntries(), [keysOfA.tests]: text });
    firstLog.actions.createTest(draftTest.id, draftTest);
    const secondLog = await relaunchLog(firstLog);
    secondLog.actions.deleteTest(draftTest.id);
    const { storage } = await relaunchLog(secondLog);
    expect(storage.getEntries()[keysOfA.tests]).toBe(serializeValue([text]));
  });

  it('replaces an out-of-range override with the detected result', async () => {
    const { getState } = await openLog(buildEntries({ results: [{ ...override, intensity: 0 }] }));
    expect(selectTestResults(getState(), completeTest.id).LT2?.method).toBe('obla4');
    expect(getState().hasUnreadableRecords).toBe(true);
  });

  it.each([
    ['one athlete is', serializeValue([{ ...athleteA, name: '' }, athleteB])],
    ['all athletes are', 'not JSON'],
  ])('keeps the tests when %s unreadable', async (_scope, athletes) => {
    const log = await openLog({ ...buildEntries(), athletes });
    log.actions.addAthlete(createId(), buildAthlete({ name: 'Athlete C' }));
    const { storage, getState } = await relaunchLog(log);
    expect(storage.getEntries()).toMatchObject(omit(buildEntries(), 'athletes', 'settings'));
    expect(getState().hasUnreadableRecords).toBe(true);
  });

  it('stores new settings beside unreadable ones', async () => {
    const log = await openLog({ ...buildEntries(), settings: 'not JSON' });
    log.actions.updateSettings({ zoneSystem: 'eight' });
    const { storage, getState } = await relaunchLog(log);
    expect(getState().settings).toMatchObject({
      activeAthleteId: athleteA.id,
      zoneSystem: 'eight',
    });
    expect(storage.getEntries().settings).toContain('not JSON');
  });

  it('reports unreadable records of another athlete after a dismissal', async () => {
    const { actions, getState } = await openLog({
      ...buildEntries(),
      [keysOfA.results]: 'not JSON',
      [keysOfB.results]: 'not JSON',
    });
    actions.dismissUnreadableRecords();
    expect(getState().hasUnreadableRecords).toBe(false);
    await actions.switchAthlete(athleteB.id);
    expect(getState().hasUnreadableRecords).toBe(true);
  });
});

it('keeps unknown fields of records that are edited', async () => {
  const unknown = { unknownField: 1 };
  const steps = draftTest.steps.map((step) => ({ ...step, ...unknown }));
  const result = buildManualResult(draftTest, 'LT1', { intensity: 200, heartRate: null });
  const log = await openLog(
    buildEntries({
      athletes: [{ ...athleteA, ...unknown }],
      tests: [{ ...draftTest, ...unknown, steps }],
      results: [{ ...result, ...unknown }],
      settings: { zoneSystem: 'seven', ...unknown },
    }),
  );
  log.actions.updateAthlete(athleteA.id, { ...athleteA, massKg: 70 });
  for (const step of draftTest.steps) log.actions.saveStep(draftTest.id, { ...step, lactate: 2 });
  log.actions.updateSettings({ zoneSystem: 'eight' });
  const { actions } = await relaunchLog(log);
  expect(await actions.loadAllRecords()).toMatchObject({
    athletes: [{ ...unknown, massKg: 70 }],
    tests: [{ ...unknown, steps: [unknown, unknown, unknown] }],
    results: [{ ...unknown, lactate: 2 }],
    settings: { ...unknown, zoneSystem: 'eight' },
  });
});
