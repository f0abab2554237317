import {combineReducers} from '@reduxjs/toolkit';
import {completionSummarySchema} from '../domain/completion';
import type {KeyValueStorage} from '../services/device/storage';
import {persistSlice} from './persistence';
import {accountSlice, accountStateSchema} from './slice/accountSlice';
import {breathingSlice, breathingStateSchema} from './slice/breathingSlice';
import {catalogueSlice, catalogueStateSchema} from './slice/catalogueSlice';
import {downloadsSlice, downloadsStateSchema} from './slice/downloadsSlice';
import {historySlice} from './slice/historySlice';
import {journeySlice, journeyStateSchema} from './slice/journeySlice';
import {liveSlice, liveStateSchema} from './slice/liveSlice';
import {playerSlice, playerStateSchema} from './slice/playerSlice';
import {runtimeSlice} from './slice/runtimeSlice';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    account: persistSlice(storage, accountSlice, accountStateSchema),
    breathing: persistSlice(storage, breathingSlice, breathingStateSchema),
    catalogue: persistSlice(storage, catalogueSlice, catalogueStateSchema),
    downloads: persistSlice(storage, downloadsSlice, downloadsStateSchema),
    history: persistSlice(storage, historySlice, completionSummarySchema),
    journey: persistSlice(storage, journeySlice, journeyStateSchema),
    live: persistSlice(storage, liveSlice, liveStateSchema),
    player: persistSlice(storage, playerSlice, playerStateSchema),
    runtime: runtimeSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
