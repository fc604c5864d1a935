import { useAppSelector, useFormatter } from '@daykeep/state/app';
import { selectMonthTransactions } from '@daykeep/state/finance';
import { EmptyState } from '@daykeep/ui';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { ImportLink } from '../../common/ImportLink';
import { MonthCard } from '../budgets/MonthCard';
import type { MonthSwitcherProps } from '../parts/MonthSwitcher';
import { TransactionsByDayBody } from './TransactionsByDayBody';

export function MonthTransactionsView({
  viewSwitcher,
  ...monthProps
}: MonthSwitcherProps & { viewSwitcher: ReactNode }): ReactNode {
  const { formatDate } = useFormatter();
  const transactions = useAppSelector((state) => selectMonthTransactions(state, monthProps.month));
  return (
    <TransactionsByDayBody
      transactions={transactions}
      header={
        <>
          {viewSwitcher}
          <MonthCard {...monthProps} />
        </>
      }
      empty={
        <EmptyState
          icon={Receipt}
          title={`No transactions in ${formatDate(monthProps.month, 'month')}`}
          message="Add one, or import them from your bank."
        >
          <ImportLink kind="statement" />
        </EmptyState>
      }
    />
  );
}
