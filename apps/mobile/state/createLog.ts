import { createStore } from 'zustand/vanilla';
import { createDatabase } from '@/db/database';
import type { KeyValueStorage } from '@/db/storage';
import { createTaskQueue } from '@/db/taskQueue';
import type { Sharing } from '@/lib/sharing';
import { createAthleteActions } from './actions/athletes';
import { createSettingsActions } from './actions/settings';
import { createStepActions } from './actions/steps';
import { createStorageActions } from './actions/storage';
import { createTestActions } from './actions/tests';
import { createThresholdActions } from './actions/thresholds';
import { startAutosave } from './autosave';
import { INITIAL_STATE } from './initialState';
import type { ActionContext, LogActions, LogStore } from './types';

interface LogOptions {
  storage: KeyValueStorage;
  sharing: Sharing;
  getNow(): Date;
}

export interface Log {
  store: LogStore;
  actions: LogActions;
}

export function createLog({ storage, sharing, getNow }: LogOptions): Log {
  const store = createStore(() => INITIAL_STATE);
  const database = createDatabase(storage);
  const queue = createTaskQueue();
  const context: ActionContext = {
    store,
    database,
    queue,
    sharing,
    scheduleSave: startAutosave(store, database, queue),
    getTimestamp: () => getNow().toISOString(),
  };
  const actions = {
    ...createStorageActions(context),
    ...createAthleteActions(context),
    ...createTestActions(context),
    ...createStepActions(context),
    ...createThresholdActions(context),
    ...createSettingsActions(context),
  };
  return { store, actions };
}
