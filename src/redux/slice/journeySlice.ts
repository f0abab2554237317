import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {journeyStepSchema, type JourneyStep} from '../../domain/journey';

export const journeyStateSchema = z.object({
  /** Null until the first successful fetch. */
  steps: z.array(journeyStepSchema).nullable(),
});

const initialState: z.infer<typeof journeyStateSchema> = {steps: null};

export const journeySlice = createSlice({
  name: 'journey',
  initialState,
  reducers: {
    journeyLoaded(state, {payload}: PayloadAction<JourneyStep[]>) {
      state.steps = payload;
    },
  },
});

export const {journeyLoaded} = journeySlice.actions;
