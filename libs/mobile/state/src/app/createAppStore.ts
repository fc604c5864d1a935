import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import type { SagaMiddleware } from 'redux-saga';
import { createEnvironmentReducer, type EnvironmentState } from '../environment';
import { recordsReducer, type RecordsState } from '../records';
import { syncReducer, type SyncSliceState } from '../sync';

export interface AppState {
  environment: EnvironmentState;
  records: RecordsState;
  sync: SyncSliceState;
}

export function createAppStore(
  environment: EnvironmentState,
  sagaMiddleware: SagaMiddleware,
): Store<AppState> {
  return configureStore({
    reducer: {
      environment: createEnvironmentReducer(environment),
      records: recordsReducer,
      sync: syncReducer,
    },
    // The default development checks walk every record on every action.
    middleware: () => new Tuple(sagaMiddleware),
    devTools: false,
  });
}
