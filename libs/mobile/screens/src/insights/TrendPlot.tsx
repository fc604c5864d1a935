import { getMonthRange, type TransactionKind } from '@daykeep/domain/finance';
import type { MonthTrend } from '@daykeep/domain/insights';
import { useFormatter } from '@daykeep/state/app';
import { createStyles, Text, Touchable, useTheme } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';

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
  /** The month's values, for screen readers. */
  describeMonth: (point: MonthTrend) => string;
  renderChart: (axisProps: AxisProps, columnWidth: number) => ReactNode;
}

/** A chart under one button per month, which opens that month's transactions. */
export function TrendPlot({
  trend,
  kinds,
  summary,
  describeMonth,
  renderChart,
}: TrendPlotProps): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const axisProps = {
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

  function renderColumn(point: MonthTrend): ReactNode {
    const title = formatDate(point.month, 'monthYear');
    const filter = { ...getMonthRange(point.month), kinds };
    return (
      <Touchable
        key={point.month}
        aria-label={`${title}: ${describeMonth(point)}`}
        onPress={() => navigation.navigate('TransactionList', { title, filter })}
        style={styles.column}
        pressedStyle={styles.pressedColumn}
      />
    );
  }

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View accessible role="img" aria-label={summary}>
        <View style={styles.plot}>{width > 0 && renderChart(axisProps, width / trend.length)}</View>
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
      </View>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>{trend.map(renderColumn)}</View>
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
  pressedColumn: { backgroundColor: colors.fill, opacity: 0.6, borderRadius: radii.checkbox },
  axisLabel: { width: 48 },
}));
