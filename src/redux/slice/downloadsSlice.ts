import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {
  createDownload,
  downloadSchema,
  type Download,
} from '../../domain/download';
import type {ListedSession} from '../../domain/session';
import {catalogueLoaded} from './catalogueSlice';

export const downloadsStateSchema = z.object({
  bySessionId: z.record(downloadSchema),
  isMobileDataAllowed: z.boolean(),
});

const initialState: z.infer<typeof downloadsStateSchema> = {
  bySessionId: {},
  isMobileDataAllowed: false,
};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadRequested(state, {payload}: PayloadAction<ListedSession>) {
      state.bySessionId[payload.id] = createDownload(payload);
    },
    downloadUpdated(state, {payload}: PayloadAction<Download>) {
      // A download that was removed or replaced during its transfer stays so.
      if (
        state.bySessionId[payload.sessionId]?.mediaVersion ===
        payload.mediaVersion
      ) {
        state.bySessionId[payload.sessionId] = payload;
      }
    },
    downloadRemoved(state, {payload: sessionId}: PayloadAction<string>) {
      delete state.bySessionId[sessionId];
    },
    allDownloadsRemoved(state) {
      state.bySessionId = {};
    },
    mobileDataAllowed(state, {payload}: PayloadAction<boolean>) {
      state.isMobileDataAllowed = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(catalogueLoaded, (state, {payload}) => {
      for (const {sessionId, mediaVersion} of Object.values(
        state.bySessionId,
      )) {
        const session = payload.sessions.find(({id}) => id === sessionId);
        if (!session || session.mediaType === 'animated') {
          delete state.bySessionId[sessionId];
        } else if (session.mediaVersion !== mediaVersion) {
          state.bySessionId[sessionId] = createDownload(session);
        }
      }
    });
  },
});

export const {
  downloadRequested,
  downloadUpdated,
  downloadRemoved,
  allDownloadsRemoved,
  mobileDataAllowed,
} = downloadsSlice.actions;
