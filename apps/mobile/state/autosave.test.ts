import { expect, it, vi } from 'vitest';
import { buildStepDraft, createId } from '../../../test/builders';
import { flushSaves, openLog, relaunchLog } from '../../../test/storageModel/openLog';
import {
  athleteB,
  buildEntries,
  draftTest,
  keysOfA,
  setUpLogTests,
  testOfB,
} from '../../../test/storageModel/sampleStore';
import { MAX_VALUE_BYTES } from '@/db/valueWriter';
import { serializeValue } from '@/db/serializeValue';
import { selectStepDraft, selectTest, selectTests } from './selectors';

setUpLogTests();

const newStep = { id: createId(), intensity: 240, heartRate: 156, lactate: 2.1 };
const stepDraft = buildStepDraft({ testId: draftTest.id });

async function openLogWithFailedSave() {
  const log = await openLog(buildEntries({ stepDrafts: [stepDraft] }));
  vi.spyOn(log.storage, 'set').mockRejectedValueOnce(new Error('Write failed'));
  log.actions.saveStep(draftTest.id, newStep);
  await flushSaves();
  return log;
}

it('writes after the action has returned', async () => {
  const { actions, storage } = await openLog(buildEntries());
  const set = vi.spyOn(storage, 'set');
  actions.saveStep(draftTest.id, newStep);
  expect(set).not.toHaveBeenCalled();
  await flushSaves();
  expect(set).toHaveBeenCalledOnce();
});

it('writes only the drafts key, once, for a burst of key presses', async () => {
  const { actions, storage } = await openLog(buildEntries());
  const set = vi.spyOn(storage, 'set');
  actions.saveStepDraft(stepDraft);
  actions.saveStepDraft({ ...stepDraft, texts: { ...stepDraft.texts, lactate: '8.4' } });
  await flushSaves();
  expect(set).toHaveBeenCalledExactlyOnceWith(keysOfA.stepDrafts, expect.stringContaining('8.4'));
});

it("writes only the athlete's tests key for a new step", async () => {
  const { actions, storage } = await openLog(buildEntries());
  await actions.loadAllRecords();
  const set = vi.spyOn(storage, 'set');
  actions.saveStep(draftTest.id, newStep);
  await flushSaves();
  expect(set).toHaveBeenCalledExactlyOnceWith(keysOfA.tests, expect.stringContaining(newStep.id));
});

it('reports a failed write and keeps the edit in memory', async () => {
  const { getState } = await openLogWithFailedSave();
  expect(getState().hasSaveFailed).toBe(true);
  expect(selectTest(getState(), draftTest.id)?.steps).toHaveLength(4);
});

it('keeps the stored draft of a step whose write failed', async () => {
  const { getState } = await relaunchLog(await openLogWithFailedSave());
  expect(selectStepDraft(getState(), draftTest.id, null)).toEqual(stepDraft);
});

it('stores the edit and clears the failure on retry', async () => {
  const log = await openLogWithFailedSave();
  log.actions.retrySave();
  const relaunched = await relaunchLog(log);
  expect(log.getState().hasSaveFailed).toBe(false);
  expect(selectTest(relaunched.getState(), draftTest.id)?.steps).toHaveLength(4);
});

it('retries a failed write with the next edit of any key', async () => {
  const log = await openLogWithFailedSave();
  log.actions.updateSettings({ zoneSystem: 'eight' });
  const { getState } = await relaunchLog(log);
  expect(selectTest(getState(), draftTest.id)?.steps).toHaveLength(4);
});

it('reports the failure until an edit made during the retry is stored too', async () => {
  const { actions, getState, storage } = await openLogWithFailedSave();
  vi.mocked(storage.set)
    .mockImplementationOnce(async () => actions.updateSettings({ zoneSystem: 'eight' }))
    .mockImplementation((key) => (key === 'settings' ? new Promise(() => {}) : Promise.resolve()));
  actions.retrySave();
  await flushSaves();
  expect(storage.set).toHaveBeenLastCalledWith('settings', expect.any(String));
  expect(getState().hasSaveFailed).toBe(true);
});

it('starts no write while another is in flight', async () => {
  const { actions, storage } = await openLog(buildEntries());
  const set = vi.spyOn(storage, 'set').mockReturnValueOnce(new Promise(() => {}));
  actions.saveStep(draftTest.id, newStep);
  await flushSaves();
  actions.updateSettings({ zoneSystem: 'eight' });
  await flushSaves();
  expect(set).toHaveBeenCalledOnce();
});

it('stores the newest state after the write in flight fails', async () => {
  const log = await openLog(buildEntries());
  vi.spyOn(log.storage, 'set').mockImplementationOnce(async () => {
    log.actions.saveStep(draftTest.id, { ...newStep, lactate: 2.5 });
    throw new Error('Write failed');
  });
  log.actions.saveStep(draftTest.id, newStep);
  const { getState } = await relaunchLog(log);
  expect(selectTest(getState(), draftTest.id)?.steps[3]?.lactate).toBe(2.5);
});

it("saves other athletes while one athlete's value is too large", async () => {
  const oversizedTests = serializeValue([draftTest, 'a'.repeat(MAX_VALUE_BYTES)]);
  const log = await openLog({ ...buildEntries(), [keysOfA.tests]: oversizedTests });
  log.actions.saveStep(draftTest.id, newStep);
  await log.actions.switchAthlete(athleteB.id);
  log.actions.updateTestDetails(testOfB.id, { ...testOfB, notes: 'Edited' });
  const { getState } = await relaunchLog(log);
  expect(log.getState().hasSaveFailed).toBe(true);
  expect(selectTests(getState())).toMatchObject([{ id: testOfB.id, notes: 'Edited' }]);
});
