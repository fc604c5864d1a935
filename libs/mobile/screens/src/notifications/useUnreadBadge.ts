import { useAppSelector } from '@daykeep/state/app';
import { selectUnreadCount } from '@daykeep/state/notifications';

/** `label` is the accessible name of a control that opens Notifications. */
export function useUnreadBadge(): { unreadCount: number; label: string } {
  const unreadCount = useAppSelector(selectUnreadCount);
  const label = unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications';
  return { unreadCount, label };
}
