import type { MonthTrend } from '@daykeep/domain/insights';
import { useFormatter } from '@daykeep/state/app';
import { Card, Divider, Inline, Section, Stack, Text, useTheme } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { Figure } from '../finance/parts/Figure';
import { HeadlineAmount } from '../finance/parts/HeadlineAmount';
import { TrendPlot } from './TrendPlot';

export function NetWorthCard({ trend }: { trend: MonthTrend[] }): ReactNode {
  const { colors } = useTheme();
  const { formatDate, formatMoney } = useFormatter();
  const [firstPoint] = trend;
  if (!firstPoint) return null;

  const values = trend.map(({ netWorthCents }) => netWorthCents);
  const currentCents = values.at(-1) ?? 0;
  const lowestCents = Math.min(...values);
  const highestCents = Math.max(...values);
  const baselineCents = Math.min(0, lowestCents);
  const changeCents = currentCents - firstPoint.netWorthCents;
  const firstMonthText = formatDate(firstPoint.month, 'monthYear');
  const summary = `Net worth went from ${formatMoney(firstPoint.netWorthCents)} in ${firstMonthText} to ${formatMoney(currentCents)}`;

  return (
    <Section title="Net worth" detail={`${trend.length} months`}>
      <Card>
        <Stack>
          <Stack gap="none">
            <HeadlineAmount
              amountCents={currentCents}
              color={currentCents < 0 ? 'danger' : 'text'}
            />
            <Text variant="caption" color={changeCents > 0 ? 'success' : 'textMuted'} isTabular>
              {formatMoney(changeCents, { showsPlusSign: true })} since {firstMonthText}
            </Text>
          </Stack>
          <TrendPlot
            trend={trend}
            summary={summary}
            describeMonth={({ netWorthCents }) => [`Net worth ${formatMoney(netWorthCents)}`]}
            renderChart={(axisProps, columnWidth) => (
              <LineChart
                {...axisProps}
                data={values.map((cents, index) => ({
                  value: cents - baselineCents,
                  hideDataPoint: index < values.length - 1,
                }))}
                maxValue={Math.max(0, highestCents) - baselineCents || 1}
                initialSpacing={columnWidth / 2}
                spacing={columnWidth}
                areaChart
                color={colors.accent}
                thickness={2.5}
                dataPointsColor={colors.accent}
                dataPointsRadius={4}
                startFillColor={colors.accent}
                endFillColor={colors.accent}
                startOpacity={0.22}
                endOpacity={0.02}
              />
            )}
          />
          <Divider />
          <Inline justify="space-between" isWrapping>
            <Figure label="Lowest" amountCents={lowestCents} />
            <Figure label="Highest" amountCents={highestCents} />
          </Inline>
        </Stack>
      </Card>
    </Section>
  );
}
