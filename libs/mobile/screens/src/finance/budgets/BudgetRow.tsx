import { getSpentFraction, type Category, type CategoryBudget } from '@daykeep/domain/finance';
import { useFormatter } from '@daykeep/state/app';
import { Inline, ListRow, ProgressBar, Stack, Text } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { CategoryIcon } from '../parts/CategoryIcon';

interface BudgetRowProps {
  budget: CategoryBudget;
  onPress?: (category: Category) => void;
}

/** Any edit in the month rebuilds all of its budgets, so they are compared by value. */
function arePropsEqual(previous: BudgetRowProps, next: BudgetRowProps): boolean {
  return previous.onPress === next.onPress && shallowEqual(previous.budget, next.budget);
}

export const BudgetRow = memo(function BudgetRow({ budget, onPress }: BudgetRowProps): ReactNode {
  const { category, limitCents, spentCents, remainingCents } = budget;
  const { formatMoney } = useFormatter();
  const isExceeded = remainingCents < 0;
  const remainingText = formatMoney(remainingCents) + (isExceeded ? '' : ' left');
  const detail = `${formatMoney(spentCents)} of ${formatMoney(limitCents)}${isExceeded ? ' · over budget' : ''}`;
  const title = (
    <Stack gap="xs" style={styles.content}>
      <Inline gap="xs" justify="space-between" isWrapping>
        <Text numberOfLines={2} style={styles.name}>
          {category.name}
        </Text>
        <Text variant="small" weight="semibold" color={isExceeded ? 'danger' : 'text'} isTabular>
          {remainingText}
        </Text>
      </Inline>
      <ProgressBar
        label={`${category.name} budget used`}
        progress={getSpentFraction(budget)}
        color={isExceeded ? 'danger' : category.color}
      />
      <Text variant="caption" color="textMuted" isTabular>
        {detail}
      </Text>
    </Stack>
  );
  return (
    <ListRow
      aria-label={`${category.name}, ${remainingText}, ${detail}`}
      title={title}
      leading={<CategoryIcon category={category} />}
      onPress={onPress && (() => onPress(category))}
    />
  );
}, arePropsEqual);

const styles = StyleSheet.create({ content: { paddingVertical: 2 }, name: { flexShrink: 1 } });
