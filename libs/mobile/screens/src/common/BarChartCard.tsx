import { applyOpacity, Card, Inline, spacing, Text, useTheme, type ColorName } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { STATIC_CHART_PROPS } from './staticChartProps';

const PLOT_HEIGHT = 104;
const BAR_GAP = 8;
/** The share of the plot that the tallest bar leaves free for its value. */
const HEADROOM_FRACTION = 0.24;
/** A zero is drawn as a sliver of this share of the tallest bar. */
const MIN_BAR_FRACTION = 0.04;

export interface Bar {
  value: number;
  valueText: string;
  axisLabel: string;
  /** Names the bar in the summary for screen readers. */
  spokenLabel: string;
}

interface BarChartCardProps {
  title: string;
  detail: string;
  color: ColorName;
  /** The last bar is the current period and is emphasized. */
  bars: Bar[];
}

export function BarChartCard({ title, detail, color, bars }: BarChartCardProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const summary = bars
    .map(({ spokenLabel, valueText }) => `${spokenLabel}: ${valueText}`)
    .join(', ');
  const barWidth = (width - BAR_GAP * (bars.length - 1)) / bars.length;
  const data = bars.map(({ value, valueText }, index) => ({
    value: Math.max(value, maxValue * MIN_BAR_FRACTION),
    frontColor: index === bars.length - 1 ? colors[color] : applyOpacity(colors[color], 0.3),
    topLabelComponent: () => <ChartLabel text={valueText} />,
  }));
  return (
    <Card>
      <Inline justify="space-between" isWrapping>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Inline>
      <View accessible role="img" aria-label={`${title}. ${summary}`}>
        <View
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <BarChart
              {...STATIC_CHART_PROPS}
              data={data}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={maxValue / (1 - HEADROOM_FRACTION)}
              barWidth={barWidth}
              barBorderRadius={8}
              spacing={BAR_GAP}
              initialSpacing={0}
              endSpacing={0}
              topLabelContainerStyle={{ height: 20, top: -20, justifyContent: 'center' }}
              disableScroll
              disablePress
              hideRules
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              xAxisLabelsHeight={0}
            />
          )}
        </View>
        <View style={styles.axis}>
          {bars.map(({ spokenLabel, axisLabel }) => (
            <View key={spokenLabel} style={styles.axisLabel}>
              <ChartLabel text={axisLabel} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

function ChartLabel({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="micro"
      color="textMuted"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The chart adds a margin above its plot.
  plot: { height: PLOT_HEIGHT + 12, overflow: 'hidden' },
  axis: { flexDirection: 'row', gap: BAR_GAP, paddingTop: spacing.xs },
  axisLabel: { flex: 1 },
});
