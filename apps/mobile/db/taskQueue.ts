import noop from 'lodash/noop';

export interface TaskQueue {
  /** Starts `task` once every earlier task has settled, and settles as `task` does. */
  enqueueTask<T>(task: () => Promise<T>): Promise<T>;
}

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = tail.then(task);
      tail = result.then(noop, noop);
      return result;
    },
  };
}
