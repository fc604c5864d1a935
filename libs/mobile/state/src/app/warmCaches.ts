import { yieldToEventLoop } from '@daykeep/core/scheduling';
import { getLocalMonth } from '@daykeep/domain/dates';
import type { Action } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, debounce } from 'redux-saga/effects';
import { prepareMonthOccurrences } from '../calendar';
import { selectToday } from '../environment';
import { warmMonthCaches } from '../finance/warmMonthCaches';
import { getLiveNoteCatalog } from '../notes/noteCatalog';
import { recordsChanged } from '../records';
import { warmTaskCaches } from '../tasks/warmTaskCaches';
import type { AppState } from './createAppStore';
import type { Runtime } from './Runtime';

/** So many changes at once come from an import, a pull or a restore, and can be in any month. */
const MIN_BULK_CHANGE_COUNT = 20;
const QUIET_PERIOD_MS = 1000;

function isBulkChange(action: Action): boolean {
  return recordsChanged.match(action) && action.payload.length >= MIN_BULK_CHANGE_COUNT;
}

/** Does in the background what the next opening of each tab would otherwise have to do. */
export function* warmCaches(runtime: Runtime): SagaIterator {
  yield debounce(QUIET_PERIOD_MS, isBulkChange, fillCaches, runtime);
  yield call(fillCaches, runtime);
}

function* fillCaches(runtime: Runtime): SagaIterator {
  const steps: ((state: AppState) => Promise<void>)[] = [
    (state) => prepareMonthOccurrences(state, getLocalMonth(selectToday(state))),
    warmTaskCaches,
    () => getLiveNoteCatalog(runtime).build(),
    warmMonthCaches,
  ];
  for (const runStep of steps) {
    yield call(yieldToEventLoop);
    yield call(runStep, runtime.store.getState());
  }
}
