import {HttpStatusError} from '../../services/api/apiClient';
import {putReminder} from '../../services/api/liveApi';
import type {Services} from '../../services/createServices';
import {createSerialTask} from '../../services/serialTask';
import {selectUid} from '../selectors/account';
import {selectIsOnline} from '../selectors/runtime';
import {reminderAcknowledged} from '../slice/liveSlice';
import type {AppStore} from '../store';
import {observeStore} from './observeStore';

/** Sends "Remind me" toggles. A failed one is sent again on reconnect and with each fetch of the schedule. */
export function startReminderSync(
  store: AppStore,
  {api}: Services,
): () => void {
  const sendReminders = createSerialTask(
    'Sending reminder toggles',
    async () => {
      const state = store.getState();
      const uid = selectUid(state);
      if (uid === null || !selectIsOnline(state)) {
        return;
      }
      for (const [classId, enabled] of Object.entries(
        state.live.unsentReminders,
      )) {
        try {
          await putReminder(api, uid, classId, enabled);
        } catch (error) {
          const isClassDeleted =
            error instanceof HttpStatusError && error.status === 404;
          if (!isClassDeleted) {
            throw error;
          }
        }
        store.dispatch(reminderAcknowledged({classId, enabled}));
      }
    },
  );

  return observeStore(
    store,
    state => [state.live, selectIsOnline(state)],
    sendReminders,
  );
}
