import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export async function waitUntil(
  condition: () => Promise<boolean> | boolean,
  timeoutMs = 60_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `Condition still false after ${timeoutMs} ms: ${condition}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
