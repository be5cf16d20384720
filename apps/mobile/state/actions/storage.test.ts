import { describe, expect, it, vi } from 'vitest';
import { createId } from '../../../../test/builders';
import { createMemoryStorage } from '../../../../test/memoryStorage';
import { createTestLog, flushSaves, openLog } from '../../../../test/storageModel/openLog';
import {
  athleteA,
  athleteB,
  buildEntries,
  completeTest,
  draftTest,
  keysOfA,
  setUpLogTests,
  testOfB,
} from '../../../../test/storageModel/sampleStore';
import { INITIAL_STATE } from '../initialState';
import { selectTests } from '../selectors';

setUpLogTests();

const LAUNCH_KEYS = ['athletes', 'settings', ...Object.values(keysOfA)];
const EMPTY_STATE = { ...INITIAL_STATE, loadStatus: 'ready' };

describe('load', () => {
  it('opens a fresh install without writing', async () => {
    const { getState, storage } = await openLog();
    await flushSaves();
    expect(getState()).toEqual(EMPTY_STATE);
    expect(storage.getEntries()).toEqual({});
  });

  it('reads only the active athlete', async () => {
    const { actions, storage } = createTestLog(createMemoryStorage(buildEntries()));
    const get = vi.spyOn(storage, 'get');
    await actions.loadLog();
    expect(get.mock.calls.flat()).toEqual(LAUNCH_KEYS);
  });

  it.each(LAUNCH_KEYS)('writes nothing after a failed read of %s', async (failingKey) => {
    const entries = buildEntries();
    const { actions, getState, storage } = createTestLog(createMemoryStorage(entries));
    vi.spyOn(storage, 'get').mockImplementation(async (key) => {
      if (key === failingKey) throw new Error('Read failed');
      return entries[key] ?? null;
    });
    await actions.loadLog();
    actions.addAthlete(createId(), athleteA);
    actions.updateSettings({ zoneSystem: 'eight' });
    await flushSaves();
    expect(getState().loadStatus).toBe('readFailed');
    expect(storage.getEntries()).toEqual(entries);
  });

  it('succeeds on retry after a failed read', async () => {
    const { actions, getState, storage } = createTestLog(createMemoryStorage(buildEntries()));
    vi.spyOn(storage, 'get').mockRejectedValueOnce(new Error('Read failed'));
    await actions.loadLog();
    await actions.loadLog();
    expect(selectTests(getState())).toEqual([draftTest, completeTest]);
  });

  it.each(LAUNCH_KEYS)('writes nothing when %s has a newer format', async (key) => {
    const entries = { ...buildEntries(), [key]: '{"version":2}' };
    const { actions, getState, storage } = await openLog(entries);
    actions.addAthlete(createId(), athleteA);
    await flushSaves();
    expect(getState().loadStatus).toBe('newerFormat');
    expect(storage.getEntries()).toEqual(entries);
  });

  it('keeps unsaved edits when called again', async () => {
    const { actions, getState } = await openLog(buildEntries());
    actions.deleteTest(draftTest.id);
    await actions.loadLog();
    expect(selectTests(getState())).toEqual([completeTest]);
  });
});

describe('loadAllRecords', () => {
  it('returns every athlete, with edits that could not be saved', async () => {
    const { actions, storage } = await openLog(buildEntries());
    vi.spyOn(storage, 'set').mockRejectedValue(new Error('Write failed'));
    actions.updateTestDetails(draftTest.id, { ...draftTest, notes: 'Unsaved' });
    await flushSaves();
    const { tests } = await actions.loadAllRecords();
    expect(tests).toMatchObject([completeTest, { notes: 'Unsaved' }, testOfB]);
  });

  it('rejects when one athlete cannot be read', async () => {
    const { actions, storage } = await openLog(buildEntries());
    vi.spyOn(storage, 'get').mockRejectedValueOnce(new Error('Read failed'));
    await expect(actions.loadAllRecords()).rejects.toThrow('Read failed');
  });
});

describe('deleteAllData', () => {
  it('removes every key and the shared files, and resets the state', async () => {
    const entries = { ...buildEntries(), settings: 'not JSON', 'tests:orphan': 'value' };
    const { actions, getState, storage, sharing } = await openLog(entries);
    const removeSharedFiles = vi.spyOn(sharing, 'removeSharedFiles');
    await actions.deleteAllData();
    await flushSaves();
    expect(storage.getEntries()).toEqual({});
    expect(removeSharedFiles).toHaveBeenCalledOnce();
    expect(getState()).toEqual(EMPTY_STATE);
  });

  it('does not write unreadable entries back with the next athlete', async () => {
    const { actions, storage } = await openLog({ athletes: 'not JSON' });
    await actions.deleteAllData();
    actions.addAthlete(athleteA.id, athleteA);
    await flushSaves();
    expect(storage.getEntries().athletes).not.toContain('not JSON');
  });

  it('leaves nothing from a write that was in flight', async () => {
    const { actions, storage } = await openLog(buildEntries());
    const { set } = storage;
    vi.spyOn(storage, 'set').mockImplementationOnce(async (key, value) => {
      void actions.deleteAllData();
      await new Promise((resolve) => setTimeout(resolve));
      await set(key, value);
    });
    actions.deleteTest(completeTest.id);
    await flushSaves();
    expect(storage.getEntries()).toEqual({});
  });

  it('leaves nothing from a read that was in flight', async () => {
    const { actions, getState } = await openLog(buildEntries());
    await Promise.all([actions.switchAthlete(athleteB.id), actions.deleteAllData()]);
    expect(getState()).toEqual(EMPTY_STATE);
  });

  it('deletes no record when the shared files cannot be removed', async () => {
    const { actions, storage, sharing } = await openLog(buildEntries());
    vi.spyOn(sharing, 'removeSharedFiles').mockRejectedValueOnce(new Error('Removal failed'));
    await expect(actions.deleteAllData()).rejects.toThrow('Removal failed');
    expect(storage.getEntries()).toEqual(buildEntries());
  });

  it('stores the loaded records again after a partial failure', async () => {
    const entries = buildEntries({ athletes: [athleteA] });
    const { actions, storage } = await openLog(entries);
    await flushSaves();
    vi.spyOn(storage, 'clear').mockImplementationOnce(async () => {
      await storage.remove('athletes');
      throw new Error('Removal failed');
    });
    await expect(actions.deleteAllData()).rejects.toThrow('Removal failed');
    await flushSaves();
    expect(storage.getEntries()).toEqual(entries);
  });
});
