import {logFailure} from './logging';

/**
 * Returns a function that requests a run of `task`. Runs never overlap, and the
 * requests made during one run share the next. A failure is logged, not thrown.
 */
export function createSerialTask(
  operation: string,
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return function requestRun() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun
        .then(() => {
          isRunQueued = false;
          return task();
        })
        .catch(error => logFailure(operation, error));
    }
    return lastRun;
  };
}
