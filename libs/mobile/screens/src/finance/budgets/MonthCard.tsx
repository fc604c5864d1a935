import { getLocalMonth } from '@daykeep/domain/dates';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectMonthSummary } from '@daykeep/state/finance';
import { Card, Divider, Inline, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { Figure } from '../parts/Figure';
import { HeadlineAmount } from '../parts/HeadlineAmount';
import { MonthSwitcher, type MonthSwitcherProps } from '../parts/MonthSwitcher';
import { SpendingChart } from './SpendingChart';

export function MonthCard({
  hasChart,
  ...switcherProps
}: MonthSwitcherProps & { hasChart?: boolean }): ReactNode {
  const { month } = switcherProps;
  const isCurrentMonth = month === getLocalMonth(useToday());
  const { formatMoney } = useFormatter();
  const summary = useAppSelector((state) => selectMonthSummary(state, month));
  const { incomeCents, spendingCents, totalBudget } = summary;
  const isChartVisible =
    hasChart && (totalBudget !== null || summary.spendingByCategory.length > 0);
  return (
    <Card aria-label="Month summary">
      <Stack>
        <Stack gap="none">
          <Inline justify="space-between" isWrapping>
            <Text variant="caption" color="textMuted">
              {isCurrentMonth ? 'Spent this month' : 'Spent'}
            </Text>
            <MonthSwitcher {...switcherProps} />
          </Inline>
          <HeadlineAmount amountCents={spendingCents} />
          {totalBudget && totalBudget.spentCents !== spendingCents && (
            <Text variant="caption" color="textMuted">
              {formatMoney(totalBudget.spentCents)} of it from your budgets
            </Text>
          )}
          {isChartVisible && <SpendingChart summary={summary} />}
        </Stack>
        <Divider />
        <Inline justify="space-between" isWrapping>
          <Figure
            label="Income"
            amountCents={incomeCents}
            color={incomeCents > 0 ? 'success' : 'text'}
          />
          <Figure label="Month total" amountCents={incomeCents - spendingCents} showsPlusSign />
          {totalBudget && (
            <Figure
              label="Budget left"
              amountCents={totalBudget.remainingCents}
              color={totalBudget.remainingCents < 0 ? 'danger' : 'text'}
            />
          )}
        </Inline>
      </Stack>
    </Card>
  );
}
