import { vi } from 'vitest';
import type { KeyValueStorage } from '@/db/storage';
import type { Sharing } from '@/lib/sharing';
import { createLog } from '@/state/createLog';
import { createMemoryStorage } from '../memoryStorage';

export const NOW = '2024-06-01T09:00:00.000Z';

export function createTestLog<Storage extends KeyValueStorage>(storage: Storage) {
  const sharing: Sharing = { shareFile: async () => {}, removeSharedFiles: async () => {} };
  const { store, actions } = createLog({ storage, sharing, getNow: () => new Date(NOW) });
  return { actions, getState: store.getState, storage, sharing };
}

export type TestLog = Awaited<ReturnType<typeof openLog>>;

/** Loads a log from a copy of `entries`. */
export async function openLog(entries: Record<string, string> = {}) {
  const log = createTestLog(createMemoryStorage(entries));
  await log.actions.loadLog();
  return log;
}

/** Runs the scheduled saves. Requires `vi.useFakeTimers()`. */
export async function flushSaves(): Promise<void> {
  await vi.runAllTimersAsync();
}

/** Lets `log` finish saving, then loads a new log from what it stored. */
export async function relaunchLog(log: TestLog): Promise<TestLog> {
  await flushSaves();
  return openLog(log.storage.getEntries());
}
