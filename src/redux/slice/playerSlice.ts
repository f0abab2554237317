import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod/v3';

export const playerStateSchema = z.object({areCaptionsOn: z.boolean()});

type PlayerState = z.infer<typeof playerStateSchema>;

const initialState: PlayerState = {areCaptionsOn: true};

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    playerOptionsChanged: (
      state,
      {payload}: PayloadAction<Partial<PlayerState>>,
    ) => ({...state, ...payload}),
  },
});

export const {playerOptionsChanged} = playerSlice.actions;
