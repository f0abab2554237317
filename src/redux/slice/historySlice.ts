import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {mergeSummaries, type CompletionSummary} from '../../domain/completion';

const initialState: CompletionSummary = {days: [], sessionIds: []};

/**
 * The union of the server's summary and this device's completions. Completions
 * are never removed, so the order in which the two arrive does not matter.
 */
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyMerged(state, {payload}: PayloadAction<CompletionSummary>) {
      const merged = mergeSummaries(current(state), payload);
      // An unchanged list keeps its identity, so that nothing renders or is stored again.
      if (merged.days.length > state.days.length) {
        state.days = merged.days;
      }
      if (merged.sessionIds.length > state.sessionIds.length) {
        state.sessionIds = merged.sessionIds;
      }
    },
  },
});

export const {historyMerged} = historySlice.actions;
