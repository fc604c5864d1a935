import type { LocalDatabase } from '@daykeep/core/database';
import { buffers, type SagaIterator } from 'redux-saga';
import {
  actionChannel,
  call,
  debounce,
  delay,
  fork,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import { environmentChanged, type EnvironmentState } from '../environment';
import { recordsChanged } from '../records';
import type { Synchronizer } from './createSynchronizer';
import { getRetryDelayMs } from './getRetryDelay';
import { syncRequested, type SyncStatus } from './syncSlice';

const EDIT_DEBOUNCE_MS = 400;
const POLL_INTERVAL_MS = 30_000;

/** Only the user can resolve these, so polling stops until a sync is requested. */
const BLOCKED_STATUSES: SyncStatus[] = ['disabled', 'signInRequired', 'accountDeleted'];

const selectEnvironment = (state: { environment: EnvironmentState }): EnvironmentState =>
  state.environment;

export function* syncSaga(database: LocalDatabase, synchronize: Synchronizer): SagaIterator {
  const requests = yield actionChannel(syncRequested.type, buffers.sliding(1));
  yield debounce(EDIT_DEBOUNCE_MS, recordsChanged.type, requestSyncOfEdits, database);
  yield fork(requestSyncOnEnvironmentChange);

  let failureCount = 0;
  for (;;) {
    const status: SyncStatus = yield call(synchronize);
    failureCount = status === 'failed' || status === 'storageFull' ? failureCount + 1 : 0;
    const { isForeground }: EnvironmentState = yield select(selectEnvironment);
    if (!isForeground || BLOCKED_STATUSES.includes(status)) {
      yield take(requests);
    } else {
      const delayMs = failureCount
        ? getRetryDelayMs(failureCount, Math.random())
        : POLL_INTERVAL_MS;
      yield race([take(requests), delay(delayMs)]);
    }
  }
}

function* requestSyncOfEdits({ store }: LocalDatabase): SagaIterator {
  if (store.getPendingCount() > 0) yield put(syncRequested());
}

/** Leaving the foreground counts too: it is the last chance to push an edit just made. */
function* requestSyncOnEnvironmentChange(): SagaIterator {
  for (;;) {
    const previous: EnvironmentState = yield select(selectEnvironment);
    const { payload: current } = yield take(environmentChanged.type);
    const hasChanged =
      current.isConnected !== previous.isConnected ||
      current.isForeground !== previous.isForeground;
    if (hasChanged) yield put(syncRequested());
  }
}
