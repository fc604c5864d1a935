import { addLocalMonths } from '@daykeep/domain/dates';
import type { Category } from '@daykeep/domain/finance';
import { useAppSelector, useFormatter } from '@daykeep/state/app';
import { selectMonthSummary } from '@daykeep/state/finance';
import { ListRow, RowGroup, Section } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { CategoryIcon } from '../parts/CategoryIcon';
import { MoneyText } from '../parts/MoneyText';
import { BudgetRow } from './BudgetRow';

const EARLIER_MONTH_OFFSETS = [-1, -2, -3];

interface CategoryMonthProps {
  category: Category;
  month: string;
}

function useSpentCents({ category, month }: CategoryMonthProps): number {
  const { spendingByCategory } = useAppSelector((state) => selectMonthSummary(state, month));
  return spendingByCategory.find((entry) => entry.category?.id === category.id)?.amountCents ?? 0;
}

/** Compares a limit that is being typed with the category's recent spending. */
export const CategorySpending = memo(function CategorySpending({
  category,
  month,
  limitCents,
}: CategoryMonthProps & { limitCents: number }): ReactNode {
  const { formatDate, formatMoney } = useFormatter();
  const spentCents = useSpentCents({ category, month });
  const budget = { category, limitCents, spentCents, remainingCents: limitCents - spentCents };
  return (
    <>
      <Section title={formatDate(month, 'monthYear')}>
        <RowGroup>
          {limitCents > 0 ? (
            <BudgetRow budget={budget} />
          ) : (
            <ListRow
              title={category.name}
              subtitle={`${formatMoney(spentCents)} spent`}
              leading={<CategoryIcon category={category} />}
            />
          )}
        </RowGroup>
      </Section>
      <Section title="Spent in earlier months">
        <RowGroup>
          {EARLIER_MONTH_OFFSETS.map((offset) => (
            <MonthRow key={offset} category={category} month={addLocalMonths(month, offset)} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
});

function MonthRow(props: CategoryMonthProps): ReactNode {
  const { formatDate } = useFormatter();
  const spentCents = useSpentCents(props);
  return (
    <ListRow
      title={formatDate(props.month, 'month')}
      trailing={<MoneyText variant="small" amountCents={spentCents} />}
    />
  );
}
