import type { Task } from '@daykeep/domain/tasks';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectHabitsCheckedOn } from '@daykeep/state/habits';
import {
  selectDailyDoneTaskCounts,
  selectDailyHabitCheckCounts,
  selectLastSevenDates,
  selectSpendingTodayCents,
} from '@daykeep/state/reports';
import { selectTasksDoneBetween } from '@daykeep/state/tasks';
import {
  EmptyRow,
  getCatalogIcon,
  IconTile,
  Inline,
  ListRow,
  RowGroup,
  Section,
  SectionListBody,
  type ColorName,
} from '@daykeep/ui';
import Repeat from 'lucide-react-native/icons/repeat';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { BarChartCard } from '../common/BarChartCard';
import { StatisticTile } from '../common/StatisticTile';
import { useHabitsToday } from '../habits/useHabitsToday';
import { openTab, useAppNavigation } from '../navigation/hooks';
import { TaskRow } from '../tasks/TaskRow';

const getTaskId = ({ id }: Task): string => id;
const renderTask = (task: Task): ReactNode => <TaskRow task={task} />;

export function TodayReport({ tabs }: { tabs: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatMoney } = useFormatter();
  const { dueHabits, checkedCount } = useHabitsToday();
  const doneTasks = useAppSelector((state) => selectTasksDoneBetween(state, today, today));
  const doneTaskCounts = useAppSelector(selectDailyDoneTaskCounts, shallowEqual);
  const spendingCents = useAppSelector(selectSpendingTodayCents);
  const sections = useMemo(
    () => [{ key: 'done', title: 'Done today', items: doneTasks }],
    [doneTasks],
  );
  return (
    <SectionListBody
      sections={sections}
      getKey={getTaskId}
      renderItem={renderTask}
      header={
        <>
          {tabs}
          <Inline align="stretch" isWrapping>
            <StatisticTile
              icon={SquareCheckBig}
              color="teal"
              value={String(doneTasks.length)}
              label={doneTasks.length === 1 ? 'task done' : 'tasks done'}
            />
            <StatisticTile
              icon={Repeat}
              color="orange"
              value={`${checkedCount}/${dueHabits.length}`}
              label="habits ticked"
            />
            <StatisticTile
              icon={Wallet}
              color="blue"
              value={formatMoney(Math.round(spendingCents / 100) * 100, { trimsZeroCents: true })}
              label="spent"
            />
          </Inline>
          <WeekChart title="Tasks done" color="teal" counts={doneTaskCounts} />
        </>
      }
      empty={
        <Section title="Done today">
          <EmptyRow
            icon={SquareCheckBig}
            color="teal"
            title="Nothing done yet"
            message="Tasks you finish today show here."
            action={{ label: 'Tasks', onPress: () => openTab(navigation, 'TasksTab') }}
          />
        </Section>
      }
      footer={<HabitsReport />}
    />
  );
}

function HabitsReport(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { activeCount } = useHabitsToday();
  const checkCounts = useAppSelector(selectDailyHabitCheckCounts, shallowEqual);
  const checkedHabits = useAppSelector(
    (state) => selectHabitsCheckedOn(state, today),
    shallowEqual,
  );
  if (activeCount === 0) return null;
  return (
    <>
      <WeekChart title="Habits ticked" color="orange" counts={checkCounts} />
      {checkedHabits.length > 0 && (
        <Section title="Ticked today">
          <RowGroup>
            {checkedHabits.map(({ id, title, icon, color }) => (
              <ListRow
                key={id}
                title={title}
                leading={<IconTile icon={getCatalogIcon(icon)} color={color} />}
                hasChevron
                onPress={() => navigation.navigate('HabitDetail', { habitId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function WeekChart({
  title,
  color,
  counts,
}: {
  title: string;
  color: ColorName;
  counts: number[];
}): ReactNode {
  const { formatDate } = useFormatter();
  const bars = useAppSelector(selectLastSevenDates).map((date, index) => ({
    value: counts[index] ?? 0,
    valueText: String(counts[index]),
    axisLabel: formatDate(date, 'weekdayInitial'),
    spokenLabel: formatDate(date, 'weekday'),
  }));
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  return (
    <BarChartCard title={title} detail={`Last 7 days · ${totalCount}`} color={color} bars={bars} />
  );
}
