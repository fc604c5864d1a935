import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import type { SagaMiddleware } from 'redux-saga';
import { createEnvironmentReducer, type EnvironmentState } from '../environment';
import { recordsReducer, type RecordsState } from '../records';
import { syncReducer, type SyncSliceState } from '../sync';
import { uploadsReducer, type UploadsState } from '../vault';

export interface AppState {
  environment: EnvironmentState;
  records: RecordsState;
  sync: SyncSliceState;
  uploads: UploadsState;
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
      uploads: uploadsReducer,
    },
    // The default development checks walk every record on every action.
    middleware: () => new Tuple(sagaMiddleware),
    devTools: false,
  });
}
