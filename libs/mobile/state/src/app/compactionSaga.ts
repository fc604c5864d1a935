import type { RecordStore } from '@daykeep/core/records';
import type { SagaIterator } from 'redux-saga';
import { call, delay, race, take } from 'redux-saga/effects';
import { recordsChanged } from '../records';
import { pendingRecordsCounted } from '../sync';

/** Longer than the pauses within an import or a sync, which would fragment the store again. */
const IDLE_DELAY_MS = 5000;
const WRITE_ACTION_TYPES = [recordsChanged.type, pendingRecordsCounted.type];

/** Compacts the store, if that is due, after each period without a write. */
export function* compactionSaga(store: RecordStore): SagaIterator {
  for (;;) {
    const { write } = yield race({ write: take(WRITE_ACTION_TYPES), idle: delay(IDLE_DELAY_MS) });
    if (!write) yield call([store, store.compactIfDue]);
  }
}
