import { getLocalMonth } from '@daykeep/domain/dates';
import {
  countRemainingDays,
  getDailyAllowanceCents,
  getSpentFraction,
} from '@daykeep/domain/finance';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectMonthSummary } from '@daykeep/state/finance';
import { Button, Card, Inline, ProgressBar, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openTab, useAppNavigation } from '../navigation/hooks';

export function HomeBudgetCard(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const month = getLocalMonth(today);
  const { formatDate, formatMoney } = useFormatter();
  const { totalBudget } = useAppSelector((state) => selectMonthSummary(state, month));
  if (!totalBudget) return <BudgetInvitation month={month} />;

  const { remainingCents } = totalBudget;
  const isExceeded = remainingCents < 0;
  const title = `Budget left in ${formatDate(month, 'month')}`;
  const remainingDays = formatCount(countRemainingDays(today), 'day');
  const [allowance, period] = isExceeded
    ? ['Over budget', `${remainingDays} to go`]
    : [formatMoney(getDailyAllowanceCents(remainingCents, today)), `a day for ${remainingDays}`];
  return (
    <Card
      tone="highlight"
      aria-label={`${title}, ${formatMoney(remainingCents)}, ${allowance} ${period}`}
      onPress={() => openTab(navigation, 'FinanceTab')}
    >
      <Stack gap="sm">
        <Inline justify="space-between" isWrapping>
          <Stack gap="none">
            <Text variant="caption" color="textMuted">
              {title}
            </Text>
            <Text
              variant="titleLarge"
              color={isExceeded ? 'danger' : 'text'}
              maxFontSizeMultiplier={1.4}
              isTabular
            >
              {formatMoney(remainingCents)}
            </Text>
          </Stack>
          <Stack gap="none" align="flex-end" style={styles.allowance}>
            <Text weight="semibold" color={isExceeded ? 'danger' : 'accent'} isTabular>
              {allowance}
            </Text>
            <Text variant="caption" color="textMuted">
              {period}
            </Text>
          </Stack>
        </Inline>
        <ProgressBar
          label="Budget used"
          progress={getSpentFraction(totalBudget)}
          color={isExceeded ? 'danger' : 'accent'}
        />
      </Stack>
    </Card>
  );
}

function BudgetInvitation({ month }: { month: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card tone="highlight">
      <Stack align="flex-start">
        <Stack gap="xs">
          <Text role="heading" variant="title">
            Know what’s left to spend
          </Text>
          <Text variant="small" color="textMuted">
            Set a monthly budget and see it here every morning.
          </Text>
        </Stack>
        <Button
          label="Set a budget"
          variant="accent"
          size="small"
          onPress={() => navigation.navigate('BudgetEditor', { month })}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ allowance: { flexGrow: 1 } });
