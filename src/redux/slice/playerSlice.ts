import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {
  AMBIENT_SOUNDS,
  DEFAULT_NIDRA_OPTIONS,
  ENDINGS,
} from '../../domain/playback/options';

export const playerStateSchema = z.object({
  areCaptionsOn: z.boolean(),
  nidraOptions: z.object({
    ending: z.enum(ENDINGS),
    sleepTimerMinutes: z.number().int().min(0),
    ambientSound: z.enum(AMBIENT_SOUNDS),
    ambientVolume: z.number().min(0).max(1),
  }),
  excludedKeysBySessionId: z.record(z.array(z.string())),
});

type PlayerState = z.infer<typeof playerStateSchema>;

const initialState: PlayerState = {
  areCaptionsOn: true,
  nidraOptions: DEFAULT_NIDRA_OPTIONS,
  excludedKeysBySessionId: {},
};

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    captionsToggled(state) {
      state.areCaptionsOn = !state.areCaptionsOn;
    },
    nidraOptionsChanged(
      state,
      {payload}: PayloadAction<Partial<PlayerState['nidraOptions']>>,
    ) {
      Object.assign(state.nidraOptions, payload);
    },
    chaptersExcluded(
      state,
      {payload}: PayloadAction<{sessionId: string; chapterKeys: string[]}>,
    ) {
      state.excludedKeysBySessionId[payload.sessionId] = payload.chapterKeys;
    },
  },
});

export const {captionsToggled, nidraOptionsChanged, chaptersExcluded} =
  playerSlice.actions;
