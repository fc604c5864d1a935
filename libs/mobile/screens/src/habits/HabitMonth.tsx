import { addLocalMonths, getLocalMonth } from '@daykeep/domain/dates';
import {
  getCalendarMonth,
  getDueWeekdayIndexes,
  isDayChecked,
  type CheckHistory,
  type Habit,
} from '@daykeep/domain/habits';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectWeekdays } from '@daykeep/state/habits';
import { Card, IconButton, Inline, sizes, spacing, Text } from '@daykeep/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HabitDayCell } from './HabitDayCell';
import { useSetHabitChecked } from './hooks';

/** On a narrower screen the card spans the gutters, so that each day keeps its touch target. */
const MIN_WIDTH_WITH_GUTTER = 7 * sizes.touchTarget + 2 * (spacing.gutter + spacing.xs + 1);

/** Just under 100, so that rounding never wraps the last column. */
const ROW_WIDTH_PERCENT = 99.96;

/** A month in which each day up to today can be checked. */
export function HabitMonth({ habit, history }: { habit: Habit; history: CheckHistory }): ReactNode {
  const { width } = useWindowDimensions();
  const today = useToday();
  const { formatDate } = useFormatter();
  const weekdays = useAppSelector(selectWeekdays);
  const setChecked = useSetHabitChecked(habit.id);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addLocalMonths(getLocalMonth(today), monthOffset);
  const { days } = getCalendarMonth(month);
  const dueWeekdayIndexes = getDueWeekdayIndexes(habit);
  // Where even the whole screen is too narrow for seven targets, the rows are shorter than a week.
  const columnCount = Math.min(7, Math.floor(width / sizes.touchTarget));
  const hasWeekRows = columnCount === 7;
  const columnWidthPercent = ROW_WIDTH_PERCENT / columnCount;
  const firstColumnIndex = weekdays.findIndex(({ index }) => index === days[0]?.weekdayIndex);
  return (
    <Card style={[styles.card, width < MIN_WIDTH_WITH_GUTTER && styles.fullWidth]}>
      <Inline gap="none">
        <Text role="heading" weight="semibold" aria-live="polite" style={styles.title}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Inline>
      {hasWeekRows && (
        <Inline aria-hidden gap="none">
          {weekdays.map(({ index, initial }) => (
            <Text
              key={index}
              variant="micro"
              color="textMuted"
              align="center"
              style={styles.weekday}
            >
              {initial}
            </Text>
          ))}
        </Inline>
      )}
      <Inline gap="none" isWrapping>
        {hasWeekRows && <View style={{ width: `${firstColumnIndex * columnWidthPercent}%` }} />}
        {days.map((day, index) => (
          <HabitDayCell
            key={index}
            date={day.date}
            today={today}
            color={habit.color}
            isDue={dueWeekdayIndexes.includes(day.weekdayIndex)}
            isChecked={isDayChecked(history, day)}
            width={`${columnWidthPercent}%`}
            hasWeekday={!hasWeekRows}
            onChange={setChecked}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.sm },
  fullWidth: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: 0,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  title: { flex: 1, paddingLeft: spacing.md },
  weekday: { flex: 1, paddingVertical: spacing.xs },
});
