import type { Habit } from '@daykeep/domain/habits';
import { useFormatter, useRecord, useRecordRepository } from '@daykeep/state/app';
import { TICK_GRID_WEEK_COUNT } from '@daykeep/state/habits';
import {
  Banner,
  Card,
  getCatalogIcon,
  HeaderButton,
  Icon,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DetailHeading } from '../common/DetailHeading';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { useDeleteWithUndo, useUndoableWrite } from '../common/useUndoableWrite';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import type { ScreenProps } from '../navigation/RouteTable';
import { HabitMonth } from './HabitMonth';
import { HabitStatistics } from './HabitStatistics';
import { useCheckHistory } from './hooks';
import { TickGrid } from './TickGrid';
import { useScheduleLabel } from './useScheduleLabel';

export function HabitDetailScreen({ route }: ScreenProps<'HabitDetail'>): ReactNode {
  const habit = useRecord('habit', route.params.habitId);
  return habit ? <HabitDetail habit={habit} /> : <MissingRecordScreen />;
}

function HabitDetail({ habit }: { habit: Habit }): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const deleteWithUndo = useDeleteWithUndo();
  const { formatTime } = useFormatter();
  const history = useCheckHistory(habit.id);
  const scheduleLabel = useScheduleLabel(habit);
  const reminderLabel = habit.reminderTime && ` · Reminder at ${formatTime(habit.reminderTime)}`;

  function deleteHabit(): void {
    if (deleteWithUndo('habit', habit.id, 'Habit deleted')) navigation.goBack();
  }

  const actions = (
    <>
      <IconButton icon={Trash} label="Delete habit" onPress={deleteHabit} />
      <HeaderButton
        label="Edit"
        onPress={() => navigation.navigate('HabitEditor', { habitId: habit.id })}
      />
    </>
  );
  return (
    <Screen header={{ title: habit.title, variant: 'detail', back, actions }}>
      <ScrollBody>
        <DetailHeading
          icon={<IconTile icon={getCatalogIcon(habit.icon)} color={habit.color} size={52} />}
          title={habit.title}
          subtitle={scheduleLabel + (reminderLabel ?? '')}
        />
        {habit.archived && (
          <Banner icon={Archive} message="Archived. It stays off Home and sends no reminders." />
        )}
        <HabitStatistics habit={habit} history={history} />
        <Section title="Tap a day to tick it">
          <HabitMonth habit={habit} history={history} />
        </Section>
        <Section title={`Last ${TICK_GRID_WEEK_COUNT} weeks`}>
          <Card>
            <TickGrid habit={habit} history={history} />
          </Card>
        </Section>
        <ArchiveRow habit={habit} />
      </ScrollBody>
    </Screen>
  );
}

function ArchiveRow({ habit: { id, archived } }: { habit: Habit }): ReactNode {
  const records = useRecordRepository();
  const writeWithUndo = useUndoableWrite();

  function toggleArchived(): void {
    writeWithUndo(archived ? 'Habit restored' : 'Habit archived', () => {
      records.update('habit', id, { archived: !archived });
      return () => records.update('habit', id, { archived });
    });
  }

  return (
    <RowGroup>
      <ListRow
        title={archived ? 'Restore habit' : 'Archive habit'}
        leading={<Icon icon={archived ? ArchiveRestore : Archive} color="textMuted" />}
        onPress={toggleArchived}
      />
    </RowGroup>
  );
}
