import { formatGoalValue, getExpectedValue, type Goal } from '@daykeep/domain/goals';
import { useAppSelector, useFormatter } from '@daykeep/state/app';
import { selectGoalHistory, selectGoalProgress } from '@daykeep/state/goals';
import { Inline, Stack, Text, useTheme } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';
import { STATIC_CHART_PROPS } from '../common/staticChartProps';

const PLOT_HEIGHT = 120;
const EDGE_SPACING = 5;
const PACE_DASH_PATTERN = [4, 4];

/** The goal's history. The top line is the target, or the highest value if that is above it. */
export function GoalChart({ goal }: { goal: Goal }): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { target, startDate } = useAppSelector((state) => selectGoalProgress(state, goal));
  const history = useAppSelector((state) => selectGoalHistory(state, goal));
  const [width, setWidth] = useState(0);
  const [firstPoint] = history;
  if (!firstPoint) return null;

  const values = history.map(({ value }) => value);
  const { current: startValue, dueDate } = goal;
  const paceValues = dueDate
    ? history.map(({ date }) => getExpectedValue({ startValue, target, startDate, dueDate }, date))
    : [];
  const minValue = Math.min(0, ...values, ...paceValues);
  const maxValue = Math.max(target, ...values, ...paceValues);
  const color = colors[goal.color];
  const formatValue = (value: number): string => formatGoalValue(goal, value, formatter);
  const startText = formatter.formatDate(firstPoint.date, 'dayMonthYear');
  const label = `From ${formatValue(firstPoint.value)} on ${startText} to ${formatValue(values.at(-1) ?? 0)} today`;
  const paceValue = paceValues.at(-1);
  const paceLabel =
    paceValue === undefined
      ? ''
      : `. An even pace needs ${formatValue(Math.round(paceValue * 10) / 10)} by now`;
  return (
    <Stack accessible role="img" aria-label={label + paceLabel} gap="none">
      <Inline justify="space-between" isWrapping>
        <Text variant="micro" color="textMuted">
          {maxValue === target ? `Target ${formatValue(target)}` : formatValue(maxValue)}
        </Text>
        {dueDate && <PaceLegend />}
      </Inline>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        {width > 0 && (
          <LineChart
            {...STATIC_CHART_PROPS}
            data={values.map((value, index) => ({
              value: value - minValue,
              hideDataPoint: index < values.length - 1,
            }))}
            data2={paceValues.map((value) => ({ value: value - minValue }))}
            color2={colors.textMuted}
            thickness2={1.5}
            strokeDashArray2={PACE_DASH_PATTERN}
            hideDataPoints2
            width={width}
            height={PLOT_HEIGHT}
            maxValue={maxValue - minValue || 1}
            noOfSections={2}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            spacing={(width - 2 * EDGE_SPACING) / (values.length - 1)}
            disableScroll
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisLabelsHeight={0}
            xAxisColor={colors.border}
            rulesColor={colors.border}
            rulesType="solid"
            areaChart1
            color1={color}
            thickness1={2.5}
            dataPointsColor={color}
            dataPointsRadius={4}
            startFillColor={color}
            endFillColor={color}
            startOpacity={0.22}
            endOpacity={0.02}
          />
        )}
      </View>
      <Inline justify="space-between">
        <Text variant="micro" color="textMuted">
          {startText}
        </Text>
        <Text variant="micro" color="textMuted">
          Today
        </Text>
      </Inline>
    </Stack>
  );
}

function PaceLegend(): ReactNode {
  const { colors } = useTheme();
  return (
    <Inline gap="xs">
      <Svg width={20} height={2}>
        <Line
          x2={20}
          y1={1}
          y2={1}
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeDasharray={PACE_DASH_PATTERN}
        />
      </Svg>
      <Text variant="micro" color="textMuted">
        Pace needed
      </Text>
    </Inline>
  );
}

// The chart adds a margin above and below its plot.
const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT + 20, overflow: 'hidden' } });
