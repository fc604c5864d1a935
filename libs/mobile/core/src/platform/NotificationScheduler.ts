export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. Must be in the future. */
  fireAt: number;
  /** Returned unchanged in the response. Stored unencrypted, so it must hold no readable text. */
  data: Record<string, string>;
  actions: ('done' | 'snooze')[];
}

export interface NotificationResponse {
  action: 'open' | 'done' | 'snooze';
  notification: Pick<ScheduledNotification, 'id' | 'fireAt' | 'data'>;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(notificationIds: string[]): Promise<void>;
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  /**
   * Delivers each response once, including those from before the subscription (a cold start or a
   * background action). Returns the unsubscribe function.
   */
  subscribe(listener: (response: NotificationResponse) => void): () => void;
}
