import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistStore,
  REHYDRATE,
  type Persistor,
} from 'redux-persist';
import type {Services} from '../services/createServices';
import {createRootReducer, type RootState} from './rootReducer';

export interface ThunkContext extends Services {
  /** Resolves when pending changes to the stored slices have been written. */
  flushStoredState(): Promise<void>;
}

export function createStore(services: Services) {
  const context: ThunkContext = {
    ...services,
    flushStoredState: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        serializableCheck: {ignoredActions: [FLUSH, PERSIST, REHYDRATE]},
      }),
    // The state holds health answers.
    devTools: false,
  });
  const persistor: Persistor = persistStore(store);
  return {store, persistor};
}

export type {RootState};
export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
