export type NotificationsRouteParams = {
  Notifications: undefined;
  Reminders: undefined;
};
