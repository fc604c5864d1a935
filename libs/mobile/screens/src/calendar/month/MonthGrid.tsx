import { listMonthWeeks } from '@daykeep/domain/calendar';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectLocale } from '@daykeep/state/environment';
import { Card, Text } from '@daykeep/ui';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayMarks } from '../agenda/useMonthAgenda';
import { DayCell, GRID_FONT_SCALE } from './DayCell';
import { MonthSwiper } from './MonthSwiper';

interface MonthGridProps {
  month: string;
  selectedDate: string;
  marksByDate: ReadonlyMap<string, DayMarks>;
  onSelectDate: (date: string) => void;
  onSwipe: (monthCount: number) => void;
}

export function MonthGrid({
  month,
  selectedDate,
  marksByDate,
  onSelectDate,
  onSwipe,
}: MonthGridProps): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { firstDayOfWeek } = useAppSelector(selectLocale);
  const weeks = useMemo(() => listMonthWeeks(month, firstDayOfWeek), [month, firstDayOfWeek]);

  // Cells are keyed by position, so another month updates the native views instead of replacing them.
  return (
    <Card aria-label={formatDate(month, 'monthYear')} style={styles.card}>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date, column) => (
          <Text
            key={column}
            variant="label"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      <MonthSwiper month={month} onSwipe={onSwipe}>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((date, column) => (
              <DayCell
                key={column}
                date={date}
                marks={marksByDate.get(date)}
                isInMonth={date.startsWith(month)}
                isToday={date === today}
                isSelected={date === selectedDate}
                formatDate={formatDate}
                onSelect={onSelectDate}
              />
            ))}
          </View>
        ))}
      </MonthSwiper>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingHorizontal: 4, paddingTop: 10, paddingBottom: 4 },
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 2 },
});
