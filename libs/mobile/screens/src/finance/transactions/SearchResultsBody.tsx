import type { Transaction, TransactionFilter } from '@daykeep/domain/finance';
import type { TransactionSearchResult } from '@daykeep/state/finance';
import { SkeletonRows } from '@daykeep/ui';
import { useMemo, useState, type ReactNode } from 'react';
import { TransactionsByDayBody } from './TransactionsByDayBody';

const PAGE_SIZE = 50;

interface SearchResultsBodyProps {
  filter: TransactionFilter;
  result: TransactionSearchResult | null;
  header: ReactNode;
  empty: ReactNode;
}

/** Lists whole months, so that no day's total is partial, and adds more as the user scrolls. */
export function SearchResultsBody({
  filter,
  result,
  header,
  empty,
}: SearchResultsBodyProps): ReactNode {
  const [paging, setPaging] = useState({ filter, minRowCount: PAGE_SIZE });
  const minRowCount = paging.filter === filter ? paging.minRowCount : PAGE_SIZE;
  const transactions = useMemo(
    () =>
      (result?.matchesByMonth ?? []).reduce<Transaction[]>(
        (rows, matches) => (rows.length < minRowCount ? rows.concat(matches) : rows),
        [],
      ),
    [result, minRowCount],
  );

  function showMore(): void {
    if (transactions.length >= (result?.matchCount ?? 0)) return;
    setPaging({ filter, minRowCount: transactions.length + PAGE_SIZE });
  }

  return (
    <TransactionsByDayBody
      transactions={transactions}
      filter={filter}
      header={header}
      empty={result ? empty : <SkeletonRows />}
      onEndReached={showMore}
    />
  );
}
