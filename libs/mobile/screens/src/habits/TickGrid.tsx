import {
  getDueWeekdayIndexes,
  isDayChecked,
  type CheckHistory,
  type Habit,
} from '@daykeep/domain/habits';
import { useAppSelector } from '@daykeep/state/app';
import { selectTickGridDays, TICK_GRID_WEEK_COUNT } from '@daykeep/state/habits';
import { useTheme } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CELL_PITCH = 14;
const CELL_SIZE = 11;
const CORNER_RADIUS = 3;
const WIDTH = (TICK_GRID_WEEK_COUNT - 1) * CELL_PITCH + CELL_SIZE;
const HEIGHT = 6 * CELL_PITCH + CELL_SIZE;

/** The path's stroke adds `CORNER_RADIUS` on each side of the square and rounds its corners. */
function createCellPath(dayIndex: number, size: number): string {
  const side = size - 2 * CORNER_RADIUS;
  const inset = (CELL_SIZE - side) / 2;
  const x = Math.floor(dayIndex / 7) * CELL_PITCH + inset;
  const y = (dayIndex % 7) * CELL_PITCH + inset;
  return `M${x} ${y}h${side}v${side}h${-side}z`;
}

/** A column for each recent week, drawn as two paths. A day that is not due is a dot. */
export function TickGrid({ habit, history }: { habit: Habit; history: CheckHistory }): ReactNode {
  const { colors } = useTheme();
  const days = useAppSelector(selectTickGridDays);
  const dueWeekdayIndexes = getDueWeekdayIndexes(habit);
  let checkedPath = '';
  let uncheckedPath = '';
  days.forEach((day, index) => {
    const uncheckedSize = dueWeekdayIndexes.includes(day.weekdayIndex) ? CELL_SIZE : 6.1;
    if (isDayChecked(history, day)) checkedPath += createCellPath(index, CELL_SIZE);
    else uncheckedPath += createCellPath(index, uncheckedSize);
  });
  const strokeProps = { strokeWidth: 2 * CORNER_RADIUS, strokeLinejoin: 'round' } as const;
  const color = colors[habit.color];
  return (
    <View aria-hidden style={styles.grid}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path {...strokeProps} d={uncheckedPath} fill={colors.track} stroke={colors.track} />
        <Path {...strokeProps} d={checkedPath} fill={color} stroke={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
