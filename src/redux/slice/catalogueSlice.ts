import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {listedSessionSchema} from '../../domain/session';
import type {Catalogue} from '../../services/api/catalogueApi';

export const catalogueStateSchema = z.object({
  /** Null until the first successful fetch. */
  sessions: z.array(listedSessionSchema).nullable(),
  etag: z.string().nullable(),
});

const initialState: z.infer<typeof catalogueStateSchema> = {
  sessions: null,
  etag: null,
};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueLoaded: (_state, {payload}: PayloadAction<Catalogue>) => payload,
  },
});

export const {catalogueLoaded} = catalogueSlice.actions;
