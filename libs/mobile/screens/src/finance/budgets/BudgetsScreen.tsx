import { findBudget, type Category } from '@daykeep/domain/finance';
import { useAppSelector, useFormatter } from '@daykeep/state/app';
import { selectCategoryIndex, selectMonthSummary } from '@daykeep/state/finance';
import { Button, EmptyState, ListRow, Screen, SectionListBody, Text } from '@daykeep/ui';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { CategoryIcon } from '../parts/CategoryIcon';

export function BudgetsScreen({ route }: ScreenProps<'Budgets'>): ReactNode {
  const { month } = route.params;
  const navigation = useAppNavigation();
  const back = useBackAction();
  const { formatDate, formatMoney } = useFormatter();
  const { categories } = useAppSelector(selectCategoryIndex);
  const summary = useAppSelector((state) => selectMonthSummary(state, month));

  function renderCategory(category: Category): ReactNode {
    const limitCents = findBudget(summary, category.id)?.limitCents;
    return <LimitRow category={category} month={month} limitCents={limitCents} />;
  }

  return (
    <Screen
      header={{ title: 'Budgets', eyebrow: formatDate(month, 'monthYear'), back }}
      footer={
        <Button
          label="New budget"
          icon={Plus}
          onPress={() => navigation.navigate('BudgetEditor', { month })}
        />
      }
    >
      <SectionListBody
        sections={[
          {
            key: 'budgeted',
            title: 'Monthly limits',
            detail: formatMoney(summary.totalBudget?.limitCents ?? 0),
            items: summary.budgets.map(({ category }) => category),
          },
          {
            key: 'other',
            title: 'No budget',
            items: categories.filter(({ id }) => !findBudget(summary, id)),
          },
        ]}
        getKey={({ id }) => id}
        renderItem={renderCategory}
        header={
          <Text variant="small" color="textMuted">
            A limit carries into the following months until you change it.
          </Text>
        }
        empty={
          <EmptyState
            icon={PiggyBank}
            title="No budgets yet"
            message="Give a category a monthly limit."
          />
        }
      />
    </Screen>
  );
}

interface LimitRowProps {
  category: Category;
  month: string;
  limitCents: number | undefined;
}

const LimitRow = memo(function LimitRow({ category, month, limitCents }: LimitRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatter();
  return (
    <ListRow
      title={category.name}
      leading={<CategoryIcon category={category} />}
      value={limitCents === undefined ? 'Set' : formatMoney(limitCents)}
      hasChevron
      onPress={() => navigation.navigate('BudgetEditor', { month, categoryId: category.id })}
    />
  );
});
