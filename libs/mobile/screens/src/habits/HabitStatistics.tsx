import { addLocalDays } from '@daykeep/domain/dates';
import {
  getBestStreak,
  getHabitCompletion,
  isDateChecked,
  type CheckHistory,
  type Habit,
} from '@daykeep/domain/habits';
import { useToday } from '@daykeep/state/app';
import { Inline } from '@daykeep/ui';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StatisticTile } from '../common/StatisticTile';
import { useCurrentStreak } from './hooks';

const RECENT_DAY_COUNT = 30;

interface HabitStatisticsProps {
  habit: Habit;
  history: CheckHistory;
}

export function HabitStatistics({ habit, history }: HabitStatisticsProps): ReactNode {
  const today = useToday();
  const streak = useCurrentStreak(habit, history);
  const bestStreak = getBestStreak(habit, history, today);
  // Today is not a missed day until it ends.
  const endDate = isDateChecked(history, today) ? today : addLocalDays(today, -1);
  const startDate = addLocalDays(endDate, 1 - RECENT_DAY_COUNT);
  const { dueCount, checkedCount } = getHabitCompletion(habit, history, startDate, endDate);
  const percentage = dueCount === 0 ? 0 : Math.round((checkedCount / dueCount) * 100);
  return (
    <Inline align="stretch" isWrapping>
      <StatisticTile icon={Flame} color="orange" value={String(streak)} label="Day streak" />
      <StatisticTile icon={Trophy} color="amber" value={String(bestStreak)} label="Best streak" />
      <StatisticTile
        icon={CalendarCheck}
        color="teal"
        value={`${percentage}%`}
        label={`Last ${RECENT_DAY_COUNT} days`}
      />
    </Inline>
  );
}
