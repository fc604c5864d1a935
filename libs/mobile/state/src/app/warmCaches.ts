import { yieldToEventLoop } from '@daykeep/core/scheduling';
import { getLocalMonth } from '@daykeep/domain/dates';
import type { SagaIterator } from 'redux-saga';
import { call } from 'redux-saga/effects';
import { prepareMonthOccurrences } from '../calendar';
import { selectToday } from '../environment';
import { warmMonthCaches } from '../finance/warmMonthCaches';
import { getLiveNoteCatalog } from '../notes/noteCatalog';
import { warmTaskCaches } from '../tasks/warmTaskCaches';
import type { AppState } from './createAppStore';
import type { Runtime } from './Runtime';

/** Does in the background what the first opening of each tab would otherwise have to do. */
export function* warmCaches(runtime: Runtime): SagaIterator {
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
