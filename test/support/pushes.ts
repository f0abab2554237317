import type {
  PushFilter,
  RecordedPush,
} from '../../dev/functions/memoryPushGateway';
import {triggerSchedule} from '../../dev/stack/schedule';
import {stack} from './stack';

/**
 * Runs the scheduled function as if it were `time`. A tick reaches every user, so
 * a browser test that calls this belongs in a `*.serial.spec.ts` file.
 */
export function runReminderTick(time: Date | number | string = Date.now()) {
  return triggerSchedule(stack, new Date(time).getTime());
}

/** The pushes that the local gateway has accepted, oldest first. */
export async function readPushes(filter: PushFilter): Promise<RecordedPush[]> {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(filter)) {
    query.set(name, String(value));
  }
  const response = await fetch(`${stack.devServerUrl}/pushes?${query}`);
  const {pushes} = (await response.json()) as {pushes: RecordedPush[]};
  return pushes;
}

/** The token that the local gateway holds for the user, or null. */
export async function readRegisteredToken(uid: string): Promise<string | null> {
  const response = await fetch(
    `${stack.devServerUrl}/push-gateway/tokens/${uid}`,
  );
  const {token} = (await response.json()) as {token: string | null};
  return token;
}
