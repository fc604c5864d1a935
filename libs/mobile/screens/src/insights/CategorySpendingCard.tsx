import { getLocalMonth } from '@daykeep/domain/dates';
import { getMonthRange, type CategoryAmount } from '@daykeep/domain/finance';
import { sumCents } from '@daykeep/domain/money';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectMonthSummary } from '@daykeep/state/finance';
import {
  createStyles,
  Inline,
  ListRow,
  RowGroup,
  Section,
  Stack,
  Text,
  Touchable,
} from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryIcon, NO_CATEGORY_LABEL } from '../finance/parts/CategoryIcon';
import { MoneyText } from '../finance/parts/MoneyText';
import { MonthSwitcher } from '../finance/parts/MonthSwitcher';
import { useAppNavigation } from '../navigation/hooks';
import { CategoryDonut } from './CategoryDonut';

const COLLAPSED_ROW_COUNT = 5;

function getCategoryName({ category }: CategoryAmount): string {
  return category?.name ?? NO_CATEGORY_LABEL;
}

export function CategorySpendingCard(): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { formatDate, formatMoney } = useFormatter();
  const [month, setMonth] = useState(getLocalMonth(useToday()));
  const [isExpanded, setExpanded] = useState(false);
  const { spendingByCategory, spendingCents } = useAppSelector((state) =>
    selectMonthSummary(state, month),
  );
  // A category with more refunds than expenses has no share.
  const slices = spendingByCategory.filter(({ amountCents }) => amountCents > 0);
  const slicesCents = sumCents(slices, ({ amountCents }) => amountCents);
  const rows = isExpanded ? spendingByCategory : spendingByCategory.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = spendingByCategory.length - rows.length;
  const monthText = formatDate(month, 'monthYear');

  function describeShare({ amountCents }: CategoryAmount): string {
    if (amountCents <= 0) return 'Refunded';
    const percent = Math.round((amountCents / slicesCents) * 100);
    return percent === 0 ? 'Under 1%' : `${percent}%`;
  }

  function openTransactions(title: string, categoryIds?: (string | null)[]): void {
    navigation.navigate('TransactionList', {
      title,
      filter: { ...getMonthRange(month), kinds: ['expense', 'refund'], categoryIds },
    });
  }

  const summary = [
    `Spending in ${monthText}: ${formatMoney(spendingCents)}`,
    ...slices.map((slice) => `${getCategoryName(slice)} ${describeShare(slice)}`),
  ].join(', ');
  return (
    <Section title="Spending by category">
      <RowGroup>
        <Stack style={styles.chart}>
          <Inline justify="center">
            <MonthSwitcher month={month} onMonthChange={setMonth} />
          </Inline>
          <View style={styles.donut}>
            <CategoryDonut slices={slices} totalCents={spendingCents} />
            {/* The button lies above the chart, which would otherwise take its presses. */}
            <Touchable
              aria-label={summary}
              accessibilityHint="Opens these transactions"
              onPress={() => openTransactions(monthText)}
              style={StyleSheet.absoluteFill}
              pressedStyle={styles.pressedDonut}
            />
          </View>
          {rows.length === 0 && (
            <Text variant="small" color="textMuted" align="center">
              No spending in {monthText}.
            </Text>
          )}
        </Stack>
        {rows.map((row) => (
          <ListRow
            key={row.category?.id ?? NO_CATEGORY_LABEL}
            title={getCategoryName(row)}
            subtitle={describeShare(row)}
            leading={<CategoryIcon category={row.category} />}
            trailing={<MoneyText variant="small" amountCents={row.amountCents} />}
            hasChevron
            onPress={() => openTransactions(getCategoryName(row), [row.category?.id ?? null])}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={`Show ${formatCount(hiddenCount, 'more category', 'more categories')}`}
            titleColor="accent"
            onPress={() => setExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  chart: { padding: spacing.lg },
  donut: { alignSelf: 'center' },
  pressedDonut: { backgroundColor: colors.surface, opacity: 0.4 },
}));
