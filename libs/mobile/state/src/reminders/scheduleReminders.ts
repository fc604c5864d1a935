import type { LocalDatabase } from '@daykeep/core/database';
import type { NotificationPermission, ScheduledNotification } from '@daykeep/core/platform';
import type { RecordRepository } from '@daykeep/core/records';
import {
  formatReminderBody,
  formatReminderId,
  isSnoozedReminderId,
  parseReminderId,
  type Reminder,
} from '@daykeep/domain/reminders';
import { MINUTE_MS, toWallClock } from '@daykeep/domain/timeZones';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call } from 'redux-saga/effects';
import type { Runtime } from '../app/Runtime';
import { selectFormatter, selectLocale, type Formatter } from '../environment';
import { memoizeByIdentity } from '../records';
import type { RemindersState } from './ReminderSource';
import { findReminderSource } from './reminderSources';
import { encryptReminderText } from './reminderTextCipher';

/** Android allows 50. The other two leave room for a snooze while the app is not running. */
export const MAX_SCHEDULED_COUNT = 48;

/** Android can deliver an inexact alarm this late. */
const DELIVERY_DELAY_MS = 60 * MINUTE_MS;

/** A force stop on Android drops the alarms but not their ids, so each launch sets them again. */
const getIdsScheduledSinceLaunch = memoizeByIdentity<RecordRepository, Set<string>>(
  () => new Set(),
);

/** Takes the reminder as JSON, so that an unchanged one needs no `Intl` or crypto call after an edit. */
const createScheduledNotification = weakMapMemoize(
  (
    database: LocalDatabase,
    formatter: Formatter,
    timeZone: string,
    reminderJson: string,
  ): ScheduledNotification => {
    const reminder: Reminder = JSON.parse(reminderJson);
    const { title, fireAt, sourceType, isRepeating } = reminder;
    const body = formatReminderBody(reminder, formatter, toWallClock(fireAt, timeZone).date);
    return {
      id: formatReminderId(reminder, database.records.deriveId('notification', [title, body])),
      title,
      body,
      fireAt,
      data: {
        isRepeating: String(isRepeating),
        textCipher: encryptReminderText(database, {
          title,
          body: formatReminderBody(reminder, formatter),
        }),
      },
      actions: findReminderSource(sourceType)?.complete ? ['done', 'snooze'] : ['snooze'],
    };
  },
  { maxSize: 4 * MAX_SCHEDULED_COUNT },
);

/** A snoozed or undelivered notification is not upcoming, but stays while its source is pending. */
function isAwaitingDelivery(state: RemindersState, id: string, now: number): boolean {
  const target = parseReminderId(id);
  if (!target) return false;
  const isDelayed = target.fireAt <= now && target.fireAt > now - DELIVERY_DELAY_MS;
  if (!isDelayed && !isSnoozedReminderId(id)) return false;
  return findReminderSource(target.sourceType)?.isPending(state, target) ?? false;
}

/** Makes the system's schedule equal the first of `reminders`, with the fewest calls. */
export function* scheduleReminders(
  { services: { notificationScheduler: scheduler, clock }, database }: Runtime,
  state: RemindersState,
  reminders: readonly Reminder[],
): SagaIterator {
  let permission: NotificationPermission = yield call(() => scheduler.getPermission());
  // Reminders also arrive by sync and import, where no editor has asked.
  if (permission === 'undetermined' && reminders.length > 0 && state.environment.isForeground) {
    permission = yield call(() => scheduler.requestPermission());
  }

  const scheduledIds: string[] = yield call(() => scheduler.getScheduledIds());
  const awaitedIds = scheduledIds.filter((id) => isAwaitingDelivery(state, id, clock.now()));
  const capacity = permission === 'granted' ? MAX_SCHEDULED_COUNT - awaitedIds.length : 0;
  const formatter = selectFormatter(state);
  const { timeZone } = selectLocale(state);
  const notifications = reminders
    .slice(0, Math.max(0, capacity))
    .map((reminder) =>
      createScheduledNotification(database, formatter, timeZone, JSON.stringify(reminder)),
    );

  const expectedIds = new Set([...awaitedIds, ...notifications.map(({ id }) => id)]);
  yield call(() => scheduler.cancel(scheduledIds.filter((id) => !expectedIds.has(id))));
  const idsScheduledSinceLaunch = getIdsScheduledSinceLaunch(database.records);
  for (const notification of notifications) {
    const { id, fireAt } = notification;
    const isScheduled = scheduledIds.includes(id) && idsScheduledSinceLaunch.has(id);
    if (isScheduled || fireAt <= clock.now()) continue;
    yield call(() => scheduler.schedule(notification));
    idsScheduledSinceLaunch.add(id);
  }
}
