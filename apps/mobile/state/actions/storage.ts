import { NewerFormatError } from '@/db/parseValue';
import { INITIAL_STATE } from '../initialState';
import { addLoadedAthlete, loadAthletes } from '../loadAthletes';
import { repairAthleteIds } from '../settings';
import type { ActionContext, LogState, StorageActions } from '../types';

export function createStorageActions(context: ActionContext): StorageActions {
  const { store, database, queue, sharing, scheduleSave } = context;

  async function readLaunchState(): Promise<LogState> {
    const root = await database.readRoot();
    const settings = repairAthleteIds(root.settings, root.athletes);
    const state: LogState = { ...INITIAL_STATE, ...root, settings, loadStatus: 'ready' };
    if (settings.activeAthleteId === null) return state;
    return addLoadedAthlete(state, await database.readAthlete(settings.activeAthleteId));
  }

  return {
    loadLog: () =>
      queue.enqueueTask(async () => {
        // A second load would discard unsaved edits.
        if (store.getState().loadStatus === 'ready') return;
        store.setState({ loadStatus: 'loading' });
        try {
          store.setState(await readLaunchState());
        } catch (error) {
          console.warn('Failed to load the log', error);
          const loadStatus = error instanceof NewerFormatError ? 'newerFormat' : 'readFailed';
          store.setState({ loadStatus });
        }
      }),

    retrySave: scheduleSave,

    dismissUnreadableRecords: () => store.setState({ hasUnreadableRecords: false }),

    loadAllRecords: () =>
      queue.enqueueTask(async () => {
        const { loadStatus } = store.getState();
        if (loadStatus !== 'ready') throw new Error(`loadStatus is ${loadStatus}, expected ready`);
        const athleteIds = store.getState().athletes.map((athlete) => athlete.id);
        await loadAthletes(context, athleteIds);

        const { athletes, settings, recordsByAthlete } = store.getState();
        const records = athletes.flatMap((athlete) => recordsByAthlete[athlete.id] ?? []);
        return {
          athletes,
          settings,
          tests: records.flatMap(({ tests }) => tests),
          results: records.flatMap(({ results }) => results),
          stepDrafts: records.flatMap(({ stepDrafts }) => stepDrafts),
        };
      }),

    deleteAllData: () =>
      queue.enqueueTask(async () => {
        // Files go first: once the records are gone, no screen is left to report a failure.
        await sharing.removeSharedFiles();
        try {
          await database.clearAll();
        } catch (error) {
          // Some keys may be gone. Storing the state again makes storage match the screens.
          scheduleSave();
          throw error;
        }
        store.setState({ ...INITIAL_STATE, loadStatus: 'ready' });
      }),
  };
}
