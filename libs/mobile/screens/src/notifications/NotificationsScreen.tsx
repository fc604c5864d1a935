import { addLocalDays, parseLocalDate } from '@daykeep/domain/dates';
import type { Notification } from '@daykeep/domain/notifications';
import { useAppSelector, useRecordRepository, useToday } from '@daykeep/state/app';
import {
  selectNotifications,
  selectUnreadCount,
  setNotificationsRead,
} from '@daykeep/state/notifications';
import {
  EmptyState,
  HeaderButton,
  IconButton,
  Screen,
  SectionListBody,
  useSnackbar,
  type ListSection,
} from '@daykeep/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactNode } from 'react';
import { getWriteErrorMessage } from '../common/useAttemptWrite';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { NotificationRow } from './NotificationRow';

const getNotificationId = ({ id }: Notification): string => id;
const renderNotification = (notification: Notification): ReactNode => (
  <NotificationRow notification={notification} />
);

function groupByAge(
  notifications: readonly Notification[],
  today: string,
): ListSection<Notification>[] {
  const todayStart = parseLocalDate(today).toISOString();
  const weekStart = parseLocalDate(addLocalDays(today, -7)).toISOString();
  return [
    {
      key: 'today',
      title: 'Today',
      items: notifications.filter(({ firedAt }) => firedAt >= todayStart),
    },
    {
      key: 'week',
      title: 'Past week',
      items: notifications.filter(({ firedAt }) => firedAt < todayStart && firedAt >= weekStart),
    },
    {
      key: 'earlier',
      title: 'Earlier',
      items: notifications.filter(({ firedAt }) => firedAt < weekStart),
    },
  ];
}

export function NotificationsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const refreshProps = usePullToRefresh();
  const records = useRecordRepository();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const notifications = useAppSelector(selectNotifications);
  const unreadCount = useAppSelector(selectUnreadCount);
  const sections = useMemo(() => groupByAge(notifications, today), [notifications, today]);
  const openReminders = (): void => navigation.navigate('Reminders');

  function showWriteError(error: unknown): void {
    showSnackbar({ message: getWriteErrorMessage(error), icon: CircleAlert });
  }

  function markAllRead(): void {
    const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
    const onUndo = (): Promise<void> =>
      setNotificationsRead(records, unreadIds, false).catch(showWriteError);
    setNotificationsRead(records, unreadIds, true)
      .then(() => showSnackbar({ message: 'All marked as read', onUndo }))
      .catch(showWriteError);
  }

  const actions = (
    <>
      {unreadCount > 0 && (
        <HeaderButton label="Mark all read" color="accent" onPress={markAllRead} />
      )}
      <IconButton icon={AlarmClock} label="Upcoming reminders" onPress={openReminders} />
    </>
  );
  return (
    <Screen header={{ title: 'Notifications', back, actions }}>
      <SectionListBody
        {...refreshProps}
        sections={sections}
        getKey={getNotificationId}
        renderItem={renderNotification}
        header={<PermissionBanner />}
        empty={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Reminders and budget alerts collect here after they go off."
            action={{ label: 'See what’s coming', onPress: openReminders }}
          />
        }
      />
    </Screen>
  );
}
