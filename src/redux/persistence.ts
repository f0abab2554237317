import {createAction, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistedState} from 'redux-persist';
import type {z} from 'zod/v3';
import type {KeyValueStorage} from '../services/device/storage';
import {logFailure} from '../services/logging';

/** Written with every slice. Raise it, and migrate in `parseStoredState`, when a schema changes. */
const FORMAT_VERSION = 1;

/** Resets every stored slice to its initial state. */
export const userDataCleared = createAction('userDataCleared');

/** Stores a slice under its own key, so that one unreadable value costs only that slice. */
export function persistSlice<State extends object>(
  storage: KeyValueStorage,
  slice: {name: string; reducer: Reducer<State>},
  schema: z.ZodType<State, z.ZodTypeDef, unknown>,
) {
  async function parseStoredState(
    stored: PersistedState,
  ): Promise<PersistedState> {
    const result = schema.safeParse(stored);
    return stored && result.success
      ? {...result.data, _persist: stored._persist}
      : undefined;
  }

  return persistReducer<State>(
    {
      key: slice.name,
      version: FORMAT_VERSION,
      storage,
      migrate: parseStoredState,
      // After its default timeout, redux-persist overwrites the stored state with the initial one.
      timeout: 0,
      writeFailHandler: error =>
        logFailure(`Storing the ${slice.name} slice`, error),
    },
    (state, action) =>
      slice.reducer(userDataCleared.match(action) ? undefined : state, action),
  );
}
