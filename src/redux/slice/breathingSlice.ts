import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  breathingOptionsSchema,
  DEFAULT_BREATHING_OPTIONS,
  type BreathingOptions,
} from '../../domain/breathing/options';

export const breathingStateSchema = breathingOptionsSchema;

/** The options last chosen for a breathing break. */
export const breathingSlice = createSlice({
  name: 'breathing',
  initialState: DEFAULT_BREATHING_OPTIONS,
  reducers: {
    breathingOptionsChanged: (
      state,
      {payload}: PayloadAction<Partial<BreathingOptions>>,
    ) => ({...state, ...payload}),
  },
});

export const {breathingOptionsChanged} = breathingSlice.actions;
