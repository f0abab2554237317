import {MINUTE_MS, readPushes} from '../../support';
import {createTestFunctions} from './dependencies';

/** Runs the scheduled handler in this process, `minuteCount` minutes before the class starts. */
export async function runTickBefore(liveClass, minuteCount, pushGateway = {}) {
  const timeMs = Date.parse(liveClass.startsAt) - minuteCount * MINUTE_MS;
  await createTestFunctions({pushGateway}).sendReminders.run({
    scheduleTime: new Date(timeMs).toISOString(),
  });
}

/** The sorted user ids of the class's pushes, with one entry for each push. */
export async function readNotifiedUserIds(liveClass, kind = 'reminder') {
  const pushes = await readPushes({});
  return pushes
    .filter(
      ({payload}) =>
        payload.liveClassId === liveClass.id && payload.kind === kind,
    )
    .map(push => push.userId)
    .sort();
}
