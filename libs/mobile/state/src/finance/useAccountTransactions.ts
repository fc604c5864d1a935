import { involvesAccount, type Transaction } from '@daykeep/domain/finance';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { getMonthTotals, getSortedTransactions } from './monthCaches';
import { selectMonthPartitions } from './selectors';

const PAGE_ROW_COUNT = 50;

interface AccountTransactions {
  /** Newest first, in whole months, so that no day's total is partial. */
  transactions: Transaction[];
  loadNextPage: () => void;
}

/** Reads only the months that the loaded pages need, so the first render has its rows. */
export function useAccountTransactions(accountId: string): AccountTransactions {
  const partitions = useSelector(selectMonthPartitions);
  const [minRowCount, setMinRowCount] = useState(PAGE_ROW_COUNT);

  const transactions = useMemo(() => {
    const accountIds = [accountId];
    let rows: Transaction[] = [];
    for (const partition of partitions) {
      if (rows.length >= minRowCount) break;
      if (!getMonthTotals(partition.transactions).countByAccountId.has(accountId)) continue;
      const monthRows = getSortedTransactions(partition.transactions);
      rows = rows.concat(monthRows.filter((row) => involvesAccount(row, accountIds)));
    }
    return rows;
  }, [partitions, accountId, minRowCount]);

  return { transactions, loadNextPage: () => setMinRowCount(transactions.length + PAGE_ROW_COUNT) };
}
