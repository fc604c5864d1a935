import { getLocalMonth } from '@daykeep/domain/dates';
import { BUDGET_SOURCE_TYPE } from '@daykeep/domain/notifications';
import type { SagaIterator } from 'redux-saga';
import { call, delay, take } from 'redux-saga/effects';
import type { Runtime } from '../app/Runtime';
import { selectFormatter, selectToday } from '../environment';
import { selectMonthSummary } from '../finance';
import { matchRecordChanges } from '../records';
import { selectSync, syncStatusChanged } from '../sync';

const EDIT_DELAY_MS = 300;

/** Notifies once for each category and month in which a budget is exceeded. */
export function* budgetNotificationSaga(runtime: Runtime): SagaIterator {
  const notifiedKeys = new Set<string>();
  for (;;) {
    // In the middle of a download, a refund or a raised limit may still be missing.
    while (selectSync(runtime.store.getState()).pulledRecordCount > 0) {
      yield take(syncStatusChanged.type);
    }
    yield call(notifyOfExceededBudgets, runtime, notifiedKeys);
    yield take(matchRecordChanges(['transaction', 'budget', 'category']));
    yield delay(EDIT_DELAY_MS);
  }
}

/** `notifiedKeys` spares each later save the formatting and the id of a notification that exists. */
function notifyOfExceededBudgets(
  { store, database, services }: Runtime,
  notifiedKeys: Set<string>,
): void {
  const state = store.getState();
  const month = getLocalMonth(selectToday(state));
  const { formatMoney, formatDate } = selectFormatter(state);
  for (const { category, limitCents, spentCents } of selectMonthSummary(state, month).budgets) {
    const key = `${month}/${category.id}`;
    if (spentCents <= limitCents || notifiedKeys.has(key)) continue;
    database.records.generate('notification', {
      title: `${category.name} is over budget`,
      body: `${formatMoney(spentCents)} of ${formatMoney(limitCents)} spent in ${formatDate(month, 'month')}`,
      sourceType: BUDGET_SOURCE_TYPE,
      sourceId: category.id,
      firedAt: new Date(services.clock.now()).toISOString(),
      deduplicationKey: month,
    });
    notifiedKeys.add(key);
  }
}
