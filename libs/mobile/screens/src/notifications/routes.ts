import type { RouteTable } from '../navigation/RouteTable';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsRoutes: RouteTable = {
  Notifications: { component: NotificationsScreen, title: 'Notifications' },
  Reminders: { component: RemindersScreen, title: 'Reminders' },
};
