import type { Database } from '@/db/database';
import type { TaskQueue } from '@/db/taskQueue';
import type { LogState, LogStore } from './types';

function hasSnapshotChanged(state: LogState, previous: LogState): boolean {
  return (
    state.athletes !== previous.athletes ||
    state.settings !== previous.settings ||
    state.recordsByAthlete !== previous.recordsByAthlete
  );
}

/** Saves `store` after every change. Returns the function that schedules a save. */
export function startAutosave(store: LogStore, database: Database, queue: TaskQueue): () => void {
  let isSaveScheduled = false;

  async function saveState(): Promise<void> {
    isSaveScheduled = false;
    const state = store.getState();
    // There is no athlete before a successful load or after "Delete all data": write nothing then.
    if (state.athletes.length === 0) return;
    try {
      await database.saveSnapshot(state);
      if (state.hasSaveFailed && !isSaveScheduled) store.setState({ hasSaveFailed: false });
    } catch (error) {
      console.warn('Failed to save the log', error);
      store.setState({ hasSaveFailed: true });
    }
  }

  function scheduleSave(): void {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    // The timer keeps serialization out of the task that handles the tap and renders its result.
    setTimeout(() => void queue.enqueueTask(saveState), 0);
  }

  store.subscribe((state, previous) => {
    if (hasSnapshotChanged(state, previous)) scheduleSave();
  });
  return scheduleSave;
}
