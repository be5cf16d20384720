import { expect, it, vi } from 'vitest';
import { NewerFormatError } from '@/db/parseValue';
import { flushSaves, NOW, openLog, relaunchLog } from '../../../../test/storageModel/openLog';
import {
  athleteA,
  athleteB,
  buildEntries,
  completeTest,
  keysOfB,
  setUpLogTests,
  testOfB,
} from '../../../../test/storageModel/sampleStore';
import { selectActiveAthlete, selectTests } from '../selectors';

setUpLogTests();

const READING_ACTIONS = ['switchAthlete', 'loadAthleteRecords', 'deleteAthlete'] as const;

it('stores a new athlete as the active one', async () => {
  const log = await openLog(buildEntries({ athletes: [athleteA] }));
  log.actions.addAthlete(athleteB.id, athleteB);
  const { getState } = await relaunchLog(log);
  expect(selectActiveAthlete(getState())).toEqual({ ...athleteB, createdAt: NOW });
});

it('adds one athlete for a repeated id', async () => {
  const { actions, getState } = await openLog();
  actions.addAthlete(athleteA.id, athleteA);
  actions.addAthlete(athleteA.id, athleteA);
  expect(getState().athletes).toHaveLength(1);
});

it('throws for a profile that the next load would skip', async () => {
  const { actions, getState } = await openLog(buildEntries());
  expect(() => actions.updateAthlete(athleteA.id, { ...athleteA, name: '' })).toThrow('Invalid');
  expect(selectActiveAthlete(getState())).toEqual(athleteA);
});

it('applies overlapping switches in call order', async () => {
  const { actions, getState } = await openLog(buildEntries());
  await Promise.all([actions.switchAthlete(athleteB.id), actions.switchAthlete(athleteA.id)]);
  expect(selectActiveAthlete(getState())).toEqual(athleteA);
});

it("loads another athlete's records without switching", async () => {
  const { actions, getState } = await openLog(buildEntries());
  expect(await actions.loadAthleteRecords(athleteB.id)).toMatchObject({ tests: [testOfB] });
  expect(selectActiveAthlete(getState())).toEqual(athleteA);
});

it.each(READING_ACTIONS)('%s changes nothing when a read fails', async (name) => {
  const { actions, getState, storage } = await openLog(buildEntries());
  const previousState = getState();
  vi.spyOn(storage, 'get').mockRejectedValueOnce(new Error('Read failed'));
  await expect(actions[name](athleteB.id)).rejects.toThrow('Read failed');
  expect(getState()).toBe(previousState);
});

it.each(READING_ACTIONS)('%s leaves records of a newer format untouched', async (name) => {
  const entries = { ...buildEntries(), [keysOfB.tests]: '{"version":2}' };
  const { actions, storage } = await openLog(entries);
  await expect(actions[name](athleteB.id)).rejects.toThrow(NewerFormatError);
  await flushSaves();
  expect(storage.getEntries()).toEqual(entries);
});

it('shows the successor after deleting the active athlete', async () => {
  const { actions, getState } = await openLog(buildEntries());
  await actions.deleteAthlete(athleteA.id);
  expect(selectTests(getState())).toEqual([testOfB]);
});

it('keeps the active athlete when the successor cannot be read', async () => {
  const { actions, getState, storage } = await openLog(buildEntries());
  vi.spyOn(storage, 'get').mockRejectedValueOnce(new Error('Read failed'));
  await expect(actions.deleteAthlete(athleteA.id)).rejects.toThrow('Read failed');
  expect(selectActiveAthlete(getState())).toEqual(athleteA);
});

it('removes the keys and settings of a deleted athlete', async () => {
  const { actions, storage } = await openLog(buildEntries());
  actions.pinReference(completeTest.id);
  await actions.deleteAthlete(athleteA.id);
  await flushSaves();
  expect(storage.getEntries()).toEqual(buildEntries({ athletes: [athleteB] }));
});

it('keeps a deleted athlete listed in storage until its keys are removed', async () => {
  const log = await openLog(buildEntries());
  vi.spyOn(log.storage, 'remove').mockRejectedValue(new Error('Removal failed'));
  await log.actions.deleteAthlete(athleteB.id);
  const { getState } = await relaunchLog(log);
  expect(log.getState().hasSaveFailed).toBe(true);
  expect(getState().athletes).toEqual([athleteA, athleteB]);
});

it('refuses to delete the last athlete, also in overlapping calls', async () => {
  const { actions, getState } = await openLog(buildEntries());
  const deletions = [actions.deleteAthlete(athleteA.id), actions.deleteAthlete(athleteB.id)];
  await expect(Promise.all(deletions)).rejects.toThrow('last athlete');
  expect(getState().athletes).toEqual([athleteB]);
});
