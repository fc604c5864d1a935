import type { LocalDatabase } from '@daykeep/core/database';
import { purgeDeletedRecords } from '@daykeep/core/records';
import type { SagaIterator } from 'redux-saga';
import { call, select, take } from 'redux-saga/effects';
import { environmentChanged, selectToday } from '../environment';
import { removeOrphanedRecords } from './removeOrphanedRecords';

/** Purges at start and on each new day. Timers would not do: they stop in the background. */
export function* purgeSaga({
  store,
  records,
  clock,
  checkpoint,
  syncSettings,
}: LocalDatabase): SagaIterator {
  for (;;) {
    const purgeDate: string = yield select(selectToday);
    yield call(purgeDeletedRecords, store, {
      now: clock.now() + checkpoint.get().serverOffsetMs,
      hasAccount: syncSettings.get().account !== null,
    });
    yield call(removeOrphanedRecords, records, yield select());
    while ((yield select(selectToday)) === purgeDate) yield take(environmentChanged.type);
  }
}
