import type { Notification } from '@daykeep/domain/notifications';
import { compareText } from '@daykeep/domain/text';
import { createSelector } from '@reduxjs/toolkit';
import { memoizeByIdentity, selectTable, type RecordsState, type RecordTable } from '../records';

type State = { records: RecordsState };

const selectNotificationTable = (state: State): RecordTable<'notification'> =>
  selectTable(state, 'notification');

const countUnread = memoizeByIdentity(
  (notifications: readonly Notification[]) => notifications.filter(({ read }) => !read).length,
);

const sortNewestFirst = memoizeByIdentity((notifications: readonly Notification[]) =>
  [...notifications].sort(
    (left, right) => compareText(right.firedAt, left.firedAt) || compareText(left.id, right.id),
  ),
);

export const selectUnreadCount = createSelector([selectNotificationTable], (table) =>
  Object.values(table).reduce((sum, notifications) => sum + countUnread(notifications), 0),
);

/** Newest first. */
export const selectNotifications = createSelector(
  [selectNotificationTable],
  (table): readonly Notification[] =>
    Object.entries(table)
      .sort(([leftMonth], [rightMonth]) => compareText(rightMonth, leftMonth))
      .flatMap(([, notifications]) => sortNewestFirst(notifications)),
);
