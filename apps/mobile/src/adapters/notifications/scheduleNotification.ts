import type { ScheduledNotification } from '@daykeep/core/platform';
import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
import { ANDROID_CHANNEL, IOS_CATEGORIES, toNotifeeNotification } from './notifeeFormat';

/** Android silently drops an exact alarm unless the user has allowed exact alarms. */
async function getAlarmType(): Promise<AlarmType> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  // Both calls are idempotent, and each does nothing on the other platform.
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.setNotificationCategories(IOS_CATEGORIES);

  await notifee.createTriggerNotification(toNotifeeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.fireAt,
    alarmManager: { type: await getAlarmType() },
  });
}
