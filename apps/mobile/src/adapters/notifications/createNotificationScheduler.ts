import type {
  Clock,
  KeyValueStore,
  NotificationScheduler,
  ScheduledNotification,
} from '@daykeep/core/platform';
import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { createPermissionControls } from './createPermissionControls';
import { createResponseQueue } from './createResponseQueue';
import { toPress } from './notifeeFormat';
import { scheduleNotification } from './scheduleNotification';

const SNOOZE_ID_PREFIX = 'snooze:';
const SNOOZE_DURATION_MS = 10 * 60_000;

function createSnoozedCopy(
  notification: ScheduledNotification,
  now: number,
): ScheduledNotification {
  const { id } = notification;
  return {
    ...notification,
    id: id.startsWith(SNOOZE_ID_PREFIX) ? id : SNOOZE_ID_PREFIX + id,
    fireAt: now + SNOOZE_DURATION_MS,
  };
}

/** Registers notifee's event handlers, so it must run while the entry point loads. */
export function createNotificationScheduler(
  store: KeyValueStore,
  clock: Clock,
): NotificationScheduler {
  const responseQueue = createResponseQueue(store);

  async function handlePress(detail: EventDetail): Promise<void> {
    const press = toPress(detail);
    if (!press) return;
    const { action, notification } = press;
    // The queue's store is unencrypted, so the title and the body stay out of it.
    const { id, fireAt, data } = notification;
    if (!responseQueue.enqueue({ action, notification: { id, fireAt, data } })) return;

    await notifee.cancelDisplayedNotification(id);
    if (action === 'snooze') {
      await scheduleNotification(createSnoozedCopy(notification, clock.now()));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handlePress(detail);
  }

  async function handleInitialNotification(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) await handlePress(initialNotification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createPermissionControls(store),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    schedule: scheduleNotification,
    async cancel(notificationIds) {
      if (notificationIds.length > 0) await notifee.cancelTriggerNotifications(notificationIds);
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribe(listener) {
      // Android reads it from the activity, which may not exist yet when the entry point loads.
      void handleInitialNotification();
      return responseQueue.subscribe(listener);
    },
  };
}
