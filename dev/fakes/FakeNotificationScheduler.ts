import type {
  Clock,
  NotificationPermission,
  NotificationResponse,
  NotificationScheduler,
  ScheduledNotification,
} from '@daykeep/core/platform';
import { ListenerSet } from './ListenerSet';
import { createMemoryMap, type MapFactory } from './MapFactory';

/** Android's limit, the lower of the two platforms'. */
const MAX_SCHEDULED_COUNT = 50;
const SNOOZE_DURATION_MS = 10 * 60_000;
const SNOOZE_ID_PREFIX = 'snooze:';

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  settingsOpenCount = 0;
  private readonly notifications: Map<string, ScheduledNotification>;
  private readonly listeners = new ListenerSet<NotificationResponse>();
  private readonly queuedResponses: NotificationResponse[] = [];

  constructor(
    private readonly clock: Clock,
    createMap: MapFactory = createMemoryMap,
  ) {
    this.notifications = createMap('notifications');
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async getScheduledIds(): Promise<string[]> {
    return this.getScheduled().map(({ id }) => id);
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    const { id, fireAt } = notification;
    if (fireAt <= this.clock.now()) throw new Error(`fireAt ${fireAt} is not in the future`);
    if (this.getScheduled().filter((other) => other.id !== id).length >= MAX_SCHEDULED_COUNT) {
      throw new Error(`Cannot schedule more than ${MAX_SCHEDULED_COUNT} notifications`);
    }
    this.notifications.set(id, notification);
  }

  async cancel(notificationIds: string[]): Promise<void> {
    for (const id of notificationIds) this.notifications.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.notifications.clear();
  }

  subscribe(listener: (response: NotificationResponse) => void): () => void {
    const unsubscribe = this.listeners.add(listener);
    for (const response of this.queuedResponses.splice(0)) listener(response);
    return unsubscribe;
  }

  /** The notifications whose `fireAt` is still ahead, earliest first. */
  getScheduled(): ScheduledNotification[] {
    return this.getSorted().filter(({ fireAt }) => fireAt > this.clock.now());
  }

  /** The notifications whose `fireAt` has passed and that have no response, earliest first. */
  getDelivered(): ScheduledNotification[] {
    return this.getSorted().filter(({ fireAt }) => fireAt <= this.clock.now());
  }

  /** Simulates a tap on a scheduled or delivered notification, or on one of its actions. */
  respond(notificationId: string, action: NotificationResponse['action']): void {
    const notification = this.notifications.get(notificationId);
    if (!notification) throw new Error(`No notification has id "${notificationId}"`);
    if (action !== 'open' && !notification.actions.includes(action)) {
      throw new Error(`Notification "${notificationId}" has no action "${action}"`);
    }
    this.notifications.delete(notificationId);
    if (action === 'snooze') this.scheduleSnooze(notification);
    if (this.listeners.size === 0) this.queuedResponses.push({ action, notification });
    else this.listeners.emit({ action, notification });
  }

  private scheduleSnooze(notification: ScheduledNotification): void {
    const isSnoozed = notification.id.startsWith(SNOOZE_ID_PREFIX);
    const id = isSnoozed ? notification.id : SNOOZE_ID_PREFIX + notification.id;
    const fireAt = this.clock.now() + SNOOZE_DURATION_MS;
    this.notifications.set(id, { ...notification, id, fireAt });
  }

  private getSorted(): ScheduledNotification[] {
    return [...this.notifications.values()].sort((left, right) => left.fireAt - right.fireAt);
  }
}
