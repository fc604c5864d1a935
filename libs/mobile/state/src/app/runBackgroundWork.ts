import { yieldToEventLoop } from '@daykeep/core/scheduling';
import { retryUnreadableEnvelopes } from '@daykeep/core/sync';
import type { SagaIterator } from 'redux-saga';
import { call, delay, fork } from 'redux-saga/effects';
import { budgetNotificationSaga } from '../notifications';
import { reminderSaga } from '../reminders';
import { purgeSaga } from '../settings/purgeSaga';
import { syncSaga } from '../sync';
import { vaultSaga } from '../vault';
import { compactionSaga } from './compactionSaga';
import type { Runtime } from './Runtime';
import { warmCaches } from './warmCaches';

const RESTART_DELAY_MS = 30_000;

/** The root saga. Its jobs start once every record is loaded. */
export function* runBackgroundWork(runtime: Runtime): SagaIterator {
  try {
    yield call(() => runtime.recordsLoaded);
  } catch {
    return;
  }
  yield fork(restartOnError, async () => retryUnreadableEnvelopes(runtime.database));
  yield fork(restartOnError, () => purgeSaga(runtime.database));
  yield fork(restartOnError, () => syncSaga(runtime.database, runtime.synchronize));
  yield fork(restartOnError, () => compactionSaga(runtime.database.store));
  yield fork(vaultSaga, runtime);
  // These two do a frame or more of work at once, so each starts in a task of its own.
  yield call(yieldToEventLoop);
  yield fork(restartOnError, () => reminderSaga(runtime));
  yield call(yieldToEventLoop);
  yield fork(restartOnError, () => budgetNotificationSaga(runtime));
  yield fork(restartOnError, () => warmCaches(runtime));
}

/** A job that fails, on a full disk for example, runs again later and stops no other job. */
function* restartOnError(runJob: () => SagaIterator | Promise<void>): SagaIterator {
  for (;;) {
    try {
      return yield call(runJob);
    } catch {
      yield delay(RESTART_DELAY_MS);
    }
  }
}
