import type {RootState} from '../store';

export const selectIsReminderOn = (state: RootState, classId: string) =>
  !state.live.schedule?.disabledReminderIds.includes(classId);
