/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function sleep(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(endSleep, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', endSleep);

    function endSleep() {
      clearTimeout(timer);
      signal.removeEventListener('abort', endSleep);
      resolve();
    }
  });
}

/** Rejects after `timeoutMs`, even if `run` ignores the signal that it is given. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  run: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`Timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    run(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** Exponential back-off: 1 s after the first failure, doubling up to 5 minutes. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}
