import { groupBy } from '@daykeep/domain/collections';
import { toLocalDate, toLocalTime } from '@daykeep/domain/dates';
import { formatReminderBody, formatReminderId, type Reminder } from '@daykeep/domain/reminders';
import { useFormatter, useToday } from '@daykeep/state/app';
import {
  EmptyState,
  IconTile,
  ListRow,
  Screen,
  SectionListBody,
  SkeletonRows,
  Text,
} from '@daykeep/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { memo, useMemo, type ReactNode } from 'react';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import { getSourceAppearance, openNotificationSource } from '../notifications/notificationSources';
import { PermissionBanner } from './PermissionBanner';
import { useUpcomingReminders } from './useUpcomingReminders';

const renderReminder = (reminder: Reminder): ReactNode => <ReminderRow reminder={reminder} />;

function groupByFireDate(reminders: readonly Reminder[]): [string, Reminder[]][] {
  return [...groupBy(reminders, ({ fireAt }) => toLocalDate(fireAt))];
}

export function RemindersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const { reminders, loadRemaining } = useUpcomingReminders();
  const sections = useMemo(
    () =>
      groupByFireDate(reminders ?? []).map(([date, items]) => ({
        key: date,
        title: formatRelativeDate(date, today),
        items,
      })),
    [reminders, formatRelativeDate, today],
  );
  const emptyState = (
    <EmptyState
      icon={AlarmClock}
      title="No reminders coming up"
      message="Add one to an event, a task or a habit, and it shows here."
      action={{ label: 'New event', onPress: () => navigation.navigate('EventEditor') }}
    />
  );
  const repeatNote = reminders?.some(({ isRepeating }) => isRepeating) && (
    <Text variant="caption" color="textMuted" align="center">
      Repeating reminders are listed a week ahead.
    </Text>
  );
  return (
    <Screen header={{ title: 'Reminders', back }}>
      <SectionListBody
        sections={sections}
        getKey={formatReminderId}
        renderItem={renderReminder}
        onEndReached={loadRemaining}
        header={<PermissionBanner />}
        empty={reminders ? emptyState : <SkeletonRows />}
        footer={repeatNote}
      />
    </Screen>
  );
}

const ReminderRow = memo(function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatter = useFormatter();
  const { title, sourceType, fireAt } = reminder;
  return (
    <ListRow
      leading={<IconTile {...getSourceAppearance(sourceType)} />}
      title={title}
      subtitle={sourceType === 'habit' ? 'Habit' : formatReminderBody(reminder, formatter, today)}
      trailing={
        <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.3} isTabular>
          {formatter.formatTime(toLocalTime(fireAt))}
        </Text>
      }
      onPress={() => openNotificationSource(navigation, reminder)}
    />
  );
});
