import type { TransactionKind } from '@daykeep/domain/finance';
import type { MonthTrend } from '@daykeep/domain/insights';
import { useFormatter } from '@daykeep/state/app';
import { createStyles, Text, useTheme } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { STATIC_CHART_PROPS } from '../common/staticChartProps';
import { MonthReadout } from './MonthReadout';

const PLOT_HEIGHT = 120;
/** gifted-charts draws its plot this far below its own top edge. */
const CHART_TOP_MARGIN = 10;

/** The props that the bar chart and the line chart share. */
interface AxisProps {
  width: number;
  height: number;
  noOfSections: number;
  endSpacing: number;
  disableScroll: boolean;
  hideYAxisText: boolean;
  yAxisLabelWidth: number;
  yAxisThickness: number;
  xAxisLabelsHeight: number;
  xAxisColor: string;
  rulesColor: string;
  rulesType: string;
}

interface TrendPlotProps {
  trend: MonthTrend[];
  /** The kinds of transaction that a month opens. Undefined opens all. */
  kinds?: TransactionKind[];
  /** The whole chart, for screen readers. */
  summary: string;
  /** One line for each of the month's values. */
  describeMonth: (point: MonthTrend) => string[];
  renderChart: (axisProps: AxisProps, columnWidth: number) => ReactNode;
}

/**
 * A chart and its selected month. Twelve columns are each too narrow for a touch target, so the
 * plot is one surface that selects the month under a tap, and the readout's buttons correct a miss.
 */
export function TrendPlot({
  trend,
  kinds,
  summary,
  describeMonth,
  renderChart,
}: TrendPlotProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const lastIndex = trend.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedPoint = trend[selectedIndex];
  const columnWidth = width / trend.length;
  const axisProps = {
    ...STATIC_CHART_PROPS,
    width,
    height: PLOT_HEIGHT,
    noOfSections: 2,
    endSpacing: 0,
    disableScroll: true,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisLabelsHeight: 0,
    xAxisColor: colors.border,
    rulesColor: colors.border,
    rulesType: 'solid',
  };

  function selectIndex(index: number): void {
    setSelectedIndex(Math.max(0, Math.min(index, lastIndex)));
  }

  function selectTappedMonth({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor(nativeEvent.locationX / columnWidth));
  }

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View accessible role="img" aria-label={summary}>
        <View
          style={[styles.selection, { left: selectedIndex * columnWidth, width: columnWidth }]}
        />
        <View style={styles.plot}>{width > 0 && renderChart(axisProps, columnWidth)}</View>
        <View style={styles.columns}>
          {trend.map(({ month }, index) => (
            <View key={month} style={styles.column}>
              {index % 2 === 1 && (
                <Text
                  variant="micro"
                  color="textMuted"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={styles.axisLabel}
                >
                  {formatDate(month, 'monthShort')}
                </Text>
              )}
            </View>
          ))}
        </View>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectTappedMonth}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {selectedPoint && (
        <MonthReadout
          month={selectedPoint.month}
          lines={describeMonth(selectedPoint)}
          kinds={kinds}
          isFirst={selectedIndex === 0}
          isLast={selectedIndex === lastIndex}
          onMove={(monthCount) => selectIndex(selectedIndex + monthCount)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  plot: {
    height: CHART_TOP_MARGIN + PLOT_HEIGHT + 6,
    overflow: 'hidden',
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, alignItems: 'center' },
  selection: {
    position: 'absolute',
    top: CHART_TOP_MARGIN / 2,
    height: CHART_TOP_MARGIN + PLOT_HEIGHT,
    borderRadius: radii.checkbox,
    backgroundColor: colors.fill,
  },
  axisLabel: { width: 48 },
}));
