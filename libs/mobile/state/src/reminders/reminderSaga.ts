import type { Reminder } from '@daykeep/domain/reminders';
import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, type Channel, type SagaIterator } from 'redux-saga';
import { actionChannel, call, delay, flush, race, select, take } from 'redux-saga/effects';
import type { Runtime } from '../app/Runtime';
import { environmentChanged, type EnvironmentState } from '../environment';
import { matchRecordChanges } from '../records';
import { listUpcomingReminders } from './listReminders';
import { recordElapsedReminders } from './recordElapsedReminders';
import type { RemindersState } from './ReminderSource';
import { REMINDER_RECORD_TYPES } from './reminderSources';
import { MAX_SCHEDULED_COUNT, scheduleReminders } from './scheduleReminders';

/** Keeps the work away from the tap that caused it, and merges a burst of edits. */
const EDIT_DELAY_MS = 300;

/** Keeps the system's schedule and the notification records in step with the reminder sources. */
export function* reminderSaga(runtime: Runtime): SagaIterator {
  const edits = yield actionChannel(matchRecordChanges(REMINDER_RECORD_TYPES), buffers.sliding(1));
  try {
    for (;;) {
      yield flush(edits);
      const state: RemindersState = yield select();
      const now = runtime.services.clock.now();
      const reminders: Reminder[] = yield call(
        listUpcomingReminders,
        state,
        now,
        MAX_SCHEDULED_COUNT,
      );
      yield call(scheduleReminders, runtime, state, reminders);
      yield call(recordElapsedReminders, runtime.database, state, now);

      // Leaving the foreground ends the delay, because timers stop in the background.
      yield race([
        call(waitForEdit, edits),
        call(waitForEnvironmentChange, state.environment, reminders[0]?.fireAt ?? Infinity),
      ]);
    }
  } finally {
    edits.close();
  }
}

function* waitForEdit(edits: Channel<UnknownAction>): SagaIterator {
  yield take(edits);
  yield delay(EDIT_DELAY_MS);
}

/** Ignores the passing minutes until `nextFireAt`. A change of permission involves a foreground. */
function* waitForEnvironmentChange(previous: EnvironmentState, nextFireAt: number): SagaIterator {
  for (;;) {
    const { environment: current }: RemindersState = yield select();
    const hasChanged =
      (current.now > previous.now && current.now >= nextFireAt) ||
      current.now < previous.now ||
      current.today !== previous.today ||
      current.locale !== previous.locale ||
      current.isForeground !== previous.isForeground;
    if (hasChanged) return;
    yield take(environmentChanged.type);
  }
}
