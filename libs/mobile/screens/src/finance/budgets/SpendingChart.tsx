import { getLocalMonth } from '@daykeep/domain/dates';
import type { MonthSummary } from '@daykeep/domain/finance';
import { useFormatter, useToday } from '@daykeep/state/app';
import { applyOpacity, Text, useTheme } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

const HEIGHT = 84;
const DOT_RADIUS = 4.5;

/** The running total from 0, up to today or the last day with spending, whichever is later. */
function getRunningTotals(centsByDay: readonly number[], month: string, today: string): number[] {
  const currentMonth = getLocalMonth(today);
  const elapsedDayCount = month === currentMonth ? Number(today.slice(8)) : 0;
  const runningTotals = [0];
  let dayCount = month < currentMonth ? centsByDay.length : elapsedDayCount;
  centsByDay.forEach((cents, dayIndex) => {
    runningTotals.push((runningTotals[dayIndex] ?? 0) + cents);
    if (cents !== 0) dayCount = Math.max(dayCount, dayIndex + 1);
  });
  return runningTotals.slice(0, dayCount + 1);
}

/** Spending through the month. With budgets it plots only their categories, against an even pace. */
export function SpendingChart({ summary }: { summary: MonthSummary }): ReactNode {
  const { month, totalBudget } = summary;
  const today = useToday();
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const [width, setWidth] = useState(0);

  const centsByDay = totalBudget ? summary.budgetedCentsByDay : summary.spendingCentsByDay;
  const totals = getRunningTotals(centsByDay, month, today);
  const minCents = Math.min(...totals);
  const maxCents = Math.max(...totals, totalBudget?.limitCents ?? 0, 1);
  const getX = (dayCount: number): number =>
    1 + (dayCount / centsByDay.length) * (width - DOT_RADIUS - 1);
  const getY = (cents: number): number =>
    DOT_RADIUS + ((maxCents - cents) / (maxCents - minCents)) * (HEIGHT - 2 * DOT_RADIUS);
  const points = totals.map((cents, dayCount) => `${getX(dayCount)},${getY(cents)}`).join(' ');
  const lastX = getX(totals.length - 1);
  const lastCents = totals[totals.length - 1] ?? 0;
  const lineColor = totalBudget && totalBudget.remainingCents < 0 ? colors.danger : colors.accent;
  const budgetLabel =
    totalBudget && `Budget ${formatMoney(totalBudget.limitCents, { trimsZeroCents: true })}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of spending through the month, ${formatMoney(lastCents)} in all. ${budgetLabel ?? ''}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {budgetLabel && (
        <Text variant="micro" color="textMuted" align="right" maxFontSizeMultiplier={1.4}>
          {budgetLabel}
        </Text>
      )}
      <View style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {totalBudget && (
              <Line
                x1={getX(0)}
                y1={getY(0)}
                x2={getX(centsByDay.length)}
                y2={getY(totalBudget.limitCents)}
                stroke={colors.controlBorder}
                strokeDasharray="3 4"
              />
            )}
            <Polygon
              points={`${points} ${lastX},${getY(0)}`}
              fill={applyOpacity(lineColor, 0.14)}
            />
            <Polyline
              points={points}
              fill="none"
              stroke={lineColor}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {totals.length > 1 && (
              <Circle cx={lastX} cy={getY(lastCents)} r={DOT_RADIUS} fill={lineColor} />
            )}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT, overflow: 'hidden' } });
