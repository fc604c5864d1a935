import type { NotificationResponse, ScheduledNotification } from '@daykeep/core/platform';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type EventDetail,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';

type ActionId = ScheduledNotification['actions'][number];

const ACTION_TITLES: Record<ActionId, string> = { done: 'Done', snooze: 'Snooze 10 min' };
const ACTION_COMBINATIONS: ActionId[][] = [['done'], ['snooze'], ['done', 'snooze']];

function getCategoryId(actions: ActionId[]): string {
  return ['reminder', ...[...actions].sort()].join('.');
}

export const ANDROID_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** iOS attaches actions to a category, so each combination needs its own. */
export const IOS_CATEGORIES: IOSNotificationCategory[] = ACTION_COMBINATIONS.map((actions) => ({
  id: getCategoryId(actions),
  actions: actions.map((id) => ({ id, title: ACTION_TITLES[id], foreground: false })),
}));

export function toNotifeeNotification(notification: ScheduledNotification): Notification {
  const { id, title, body, actions } = notification;
  return {
    id,
    title,
    body,
    data: { scheduledNotification: JSON.stringify(notification) },
    android: {
      channelId: ANDROID_CHANNEL.id,
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PRIVATE,
      smallIcon: 'ic_notification',
      color: '#0e7490',
      // Only the id `default` launches the app.
      pressAction: { id: 'default' },
      actions: actions.map((id) => ({ title: ACTION_TITLES[id], pressAction: { id } })),
    },
    ios: { categoryId: getCategoryId(actions), sound: 'default' },
  };
}

export interface NotificationPress extends NotificationResponse {
  notification: ScheduledNotification;
}

/** Returns null for a notification that `toNotifeeNotification` did not build. */
export function toPress({ notification, pressAction }: EventDetail): NotificationPress | null {
  const json = notification?.data?.scheduledNotification;
  if (typeof json !== 'string') return null;
  const actionId = pressAction?.id;
  return {
    action: actionId === 'done' || actionId === 'snooze' ? actionId : 'open',
    notification: JSON.parse(json) as ScheduledNotification,
  };
}
