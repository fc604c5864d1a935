import { addLocalDays } from '@daykeep/domain/dates';
import {
  createPartMatcher,
  groupByDay,
  sumCashFlow,
  type Transaction,
  type TransactionFilter,
} from '@daykeep/domain/finance';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectCategoryIndex } from '@daykeep/state/finance';
import { SectionListBody, SwipeRow } from '@daykeep/ui';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { usePullToRefresh } from '../../common/usePullToRefresh';
import { useDeleteWithUndo } from '../../common/useUndoableWrite';
import { TransactionRow } from './TransactionRow';

interface TransactionsByDayBodyProps {
  /** Newest first. */
  transactions: readonly Transaction[];
  /** The filter that selected them, which decides the parts in a day's total. */
  filter?: TransactionFilter;
  header: ReactNode;
  empty: ReactNode;
  onEndReached?: () => void;
}

const getTransactionId = ({ id }: Transaction): string => id;

export function TransactionsByDayBody({
  transactions,
  filter,
  ...slots
}: TransactionsByDayBodyProps): ReactNode {
  const today = useToday();
  const { formatDate, formatMoney } = useFormatter();
  const refreshProps = usePullToRefresh();
  const index = useAppSelector(selectCategoryIndex);
  const categoryIds = filter?.categoryIds;
  const accountId = filter?.accountIds?.length === 1 ? filter.accountIds[0] : undefined;

  const sections = useMemo(() => {
    const matchesPart = createPartMatcher({ categoryIds }, index);
    const dayNames = { [today]: 'Today', [addLocalDays(today, -1)]: 'Yesterday' };
    return groupByDay(transactions).map(({ date, transactions: items }) => {
      const { incomeCents, spendingCents } = sumCashFlow(items, matchesPart);
      const totalCents = incomeCents - spendingCents;
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return {
        key: date,
        title: dayNames[date] ?? formatDate(date, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear'),
        detail: totalCents === 0 ? undefined : formatMoney(totalCents, { showsPlusSign: true }),
        items,
      };
    });
  }, [transactions, categoryIds, index, today, formatDate, formatMoney]);

  const renderItem = useCallback(
    (transaction: Transaction) => <DeletableRow transaction={transaction} accountId={accountId} />,
    [accountId],
  );

  return (
    <SectionListBody
      {...slots}
      {...refreshProps}
      sections={sections}
      getKey={getTransactionId}
      renderItem={renderItem}
    />
  );
}

const DeletableRow = memo(function DeletableRow(rowProps: {
  transaction: Transaction;
  accountId?: string;
}): ReactNode {
  const { id } = rowProps.transaction;
  const deleteWithUndo = useDeleteWithUndo();
  const onPress = (): boolean => deleteWithUndo('transaction', id, 'Transaction deleted');
  return (
    <SwipeRow
      itemKey={id}
      trailingActions={[{ label: 'Delete', icon: Trash, color: 'danger', onPress }]}
    >
      <TransactionRow {...rowProps} />
    </SwipeRow>
  );
});
