import type { MonthTrend } from '@daykeep/domain/insights';
import { sumCents } from '@daykeep/domain/money';
import { useFormatter } from '@daykeep/state/app';
import { Card, ColorDot, Divider, Inline, Section, Stack, Text, useTheme } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { Figure } from '../finance/parts/Figure';
import { TrendPlot } from './TrendPlot';

const BAR_GAP = 2;
/** The share of a month's column that one of its two bars takes. */
const BAR_WIDTH_FRACTION = 0.3;
const SERIES = [
  { label: 'Income', color: 'teal', field: 'incomeCents' },
  { label: 'Spending', color: 'indigo', field: 'spendingCents' },
] as const;

export function CashFlowCard({ trend }: { trend: MonthTrend[] }): ReactNode {
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const incomeCents = sumCents(trend, (point) => point.incomeCents);
  const spendingCents = sumCents(trend, (point) => point.spendingCents);
  const maxCents = Math.max(
    0,
    ...trend.flatMap((point) => SERIES.map(({ field }) => point[field])),
  );
  const summary = `Over ${trend.length} months, income was ${formatMoney(incomeCents)} and spending was ${formatMoney(spendingCents)}`;

  return (
    <Section title="Income and spending" detail={`${trend.length} months`}>
      <Card>
        <Stack>
          <Stack gap="none">
            <Inline justify="space-between" isWrapping>
              <Text variant="micro" color="textMuted" isTabular>
                {formatMoney(maxCents, { trimsZeroCents: true })}
              </Text>
              <Inline>
                {SERIES.map(({ label, color }) => (
                  <Inline key={label} gap="xs">
                    <ColorDot color={color} />
                    <Text variant="micro" color="textMuted">
                      {label}
                    </Text>
                  </Inline>
                ))}
              </Inline>
            </Inline>
            <TrendPlot
              trend={trend}
              summary={summary}
              kinds={['income', 'expense', 'refund']}
              describeMonth={(point) => [
                `Income ${formatMoney(point.incomeCents)}`,
                `Spending ${formatMoney(point.spendingCents)}`,
              ]}
              renderChart={(axisProps, columnWidth) => {
                const barWidth = columnWidth * BAR_WIDTH_FRACTION;
                const monthGap = columnWidth - 2 * barWidth - BAR_GAP;
                const data = trend.flatMap((point) =>
                  SERIES.map(({ color, field }, seriesIndex) => ({
                    // Refunds can exceed a month's expenses.
                    value: Math.max(0, point[field]),
                    frontColor: colors[color],
                    spacing: seriesIndex === 0 ? BAR_GAP : monthGap,
                  })),
                );
                return (
                  <BarChart
                    {...axisProps}
                    data={data}
                    maxValue={maxCents || 1}
                    barWidth={barWidth}
                    barBorderTopLeftRadius={3}
                    barBorderTopRightRadius={3}
                    initialSpacing={monthGap / 2}
                    disablePress
                  />
                );
              }}
            />
          </Stack>
          <Divider />
          <Inline justify="space-between" isWrapping>
            <Figure label="Earned" amountCents={incomeCents} color="success" />
            <Figure label="Spent" amountCents={spendingCents} />
            <Figure
              label="Left over"
              amountCents={incomeCents - spendingCents}
              color={incomeCents < spendingCents ? 'danger' : 'text'}
              showsPlusSign
            />
          </Inline>
        </Stack>
      </Card>
    </Section>
  );
}
