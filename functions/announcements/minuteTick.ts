import type {ServerDependencies} from '../dependencies';
import {sendPendingCancellations} from './cancellations';
import {sendDueReminders} from './reminders';

export async function runMinuteTick(
  {firestore, pushGateway}: ServerDependencies,
  nowMs: number,
): Promise<void> {
  if (!pushGateway) {
    return;
  }
  await sendDueReminders({firestore, pushGateway}, nowMs);
  await sendPendingCancellations({firestore, pushGateway}, nowMs);
}
