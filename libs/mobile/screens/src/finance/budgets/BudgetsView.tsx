import {
  findBudget,
  getMonthRange,
  type Category,
  type CategoryAmount,
  type CategoryBudget,
} from '@daykeep/domain/finance';
import { useAppSelector } from '@daykeep/state/app';
import { selectMonthSummary } from '@daykeep/state/finance';
import { EmptyRow, ListRow, SectionListBody } from '@daykeep/ui';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useCallback, type ReactNode } from 'react';
import { ImportLink } from '../../common/ImportLink';
import { usePullToRefresh } from '../../common/usePullToRefresh';
import { useAppNavigation } from '../../navigation/hooks';
import { CategoryIcon, NO_CATEGORY_LABEL } from '../parts/CategoryIcon';
import { MoneyText } from '../parts/MoneyText';
import type { MonthSwitcherProps } from '../parts/MonthSwitcher';
import { BudgetRow } from './BudgetRow';
import { MonthCard } from './MonthCard';

export function BudgetsView({
  viewSwitcher,
  ...monthProps
}: MonthSwitcherProps & { viewSwitcher: ReactNode }): ReactNode {
  const { month } = monthProps;
  const navigation = useAppNavigation();
  const refreshProps = usePullToRefresh();
  const summary = useAppSelector((state) => selectMonthSummary(state, month));
  const budgets = [...summary.budgets].sort((left, right) => right.spentCents - left.spentCents);
  const otherSpending = summary.spendingByCategory.filter(
    ({ category }) => !findBudget(summary, category?.id),
  );
  const editAction = { label: 'Edit', onPress: () => navigation.navigate('Budgets', { month }) };

  const openTransactions = useCallback(
    (category: Category | undefined): void => {
      navigation.navigate('TransactionList', {
        title: category?.name ?? NO_CATEGORY_LABEL,
        filter: { categoryIds: [category?.id ?? null], ...getMonthRange(month) },
      });
    },
    [navigation, month],
  );

  function renderItem(item: CategoryBudget | CategoryAmount): ReactNode {
    if ('limitCents' in item) return <BudgetRow budget={item} onPress={openTransactions} />;
    return (
      <ListRow
        title={item.category?.name ?? NO_CATEGORY_LABEL}
        leading={<CategoryIcon category={item.category} />}
        trailing={<MoneyText variant="small" amountCents={item.amountCents} />}
        onPress={() => openTransactions(item.category)}
      />
    );
  }

  return (
    <SectionListBody<CategoryBudget | CategoryAmount>
      {...refreshProps}
      sections={[
        { key: 'budgets', title: 'Budgets', action: editAction, items: budgets },
        { key: 'other', title: 'Spent without a budget', items: otherSpending },
      ]}
      getKey={({ category }) => category?.id ?? 'none'}
      renderItem={renderItem}
      header={
        <>
          {viewSwitcher}
          <MonthCard {...monthProps} hasChart />
          {budgets.length === 0 && (
            <EmptyRow
              icon={PiggyBank}
              title="No budgets yet"
              message="Set a monthly limit."
              action={{
                label: 'Set a budget',
                onPress: () => navigation.navigate('BudgetEditor', { month }),
              }}
            />
          )}
        </>
      }
      empty={<ImportLink kind="statement" />}
    />
  );
}
