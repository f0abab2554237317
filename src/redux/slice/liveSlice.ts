import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {liveScheduleSchema, type LiveSchedule} from '../../domain/liveClass';

export const liveStateSchema = z.object({
  /** Null until the first successful fetch. Includes `unsentReminders`. */
  schedule: liveScheduleSchema.nullable(),
  /** Toggles, by class id, that the server has not acknowledged. */
  unsentReminders: z.record(z.boolean()),
});

interface ReminderChange {
  classId: string;
  enabled: boolean;
}

const initialState: z.infer<typeof liveStateSchema> = {
  schedule: null,
  unsentReminders: {},
};

function applyReminders(
  schedule: LiveSchedule,
  reminders: Record<string, boolean>,
): LiveSchedule {
  const disabledReminderIds = schedule.classes
    .map(liveClass => liveClass.id)
    .filter(id =>
      id in reminders
        ? !reminders[id]
        : schedule.disabledReminderIds.includes(id),
    );
  return {classes: schedule.classes, disabledReminderIds};
}

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    scheduleLoaded(state, {payload}: PayloadAction<LiveSchedule>) {
      state.schedule = applyReminders(payload, state.unsentReminders);
    },
    reminderToggled(state, {payload}: PayloadAction<ReminderChange>) {
      state.unsentReminders[payload.classId] = payload.enabled;
      if (state.schedule) {
        state.schedule = applyReminders(state.schedule, state.unsentReminders);
      }
    },
    reminderAcknowledged(state, {payload}: PayloadAction<ReminderChange>) {
      // The user may have toggled again while the request was in flight.
      if (state.unsentReminders[payload.classId] === payload.enabled) {
        delete state.unsentReminders[payload.classId];
      }
    },
  },
});

export const {scheduleLoaded, reminderToggled, reminderAcknowledged} =
  liveSlice.actions;
