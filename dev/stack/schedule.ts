import {sendJson} from './sendJson';
import type {StackSettings} from './settings';

const MINUTE_MS = 60_000;

/** Runs the scheduled function as if it were `timeMs`, and resolves when it has finished. */
export async function triggerSchedule(
  {functionsUrl}: StackSettings,
  timeMs: number,
): Promise<void> {
  await sendJson('POST', `${functionsUrl}/triggerSchedule`, {
    scheduleTime: new Date(timeMs).toISOString(),
  });
}

/** Stands in for Cloud Scheduler: triggers the schedule at the start of every minute. */
export function startMinuteSchedule(settings: StackSettings): void {
  const nextTickMs = (Math.floor(Date.now() / MINUTE_MS) + 1) * MINUTE_MS;
  setTimeout(async () => {
    try {
      await triggerSchedule(settings, Math.max(nextTickMs, Date.now()));
    } catch (error) {
      console.error(`The reminder tick failed: ${error}`);
    }
    startMinuteSchedule(settings);
  }, nextTickMs - Date.now()).unref();
}
