import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {TECHNIQUE_IDS} from '../../domain/techniqueIds';

export const breathingStateSchema = z.object({
  techniqueId: z.enum(TECHNIQUE_IDS),
});

type BreathingState = z.infer<typeof breathingStateSchema>;

const initialState: BreathingState = {techniqueId: 'sigh'};

export const breathingSlice = createSlice({
  name: 'breathing',
  initialState,
  reducers: {
    breathingOptionsChanged: (
      state,
      {payload}: PayloadAction<Partial<BreathingState>>,
    ) => ({...state, ...payload}),
  },
});

export const {breathingOptionsChanged} = breathingSlice.actions;
