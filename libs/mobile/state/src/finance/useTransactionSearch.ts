import {
  forEachInSlices,
  SHORT_SLICE_DURATION_MS,
  yieldToEventLoop,
} from '@daykeep/core/scheduling';
import {
  createMonthSearch,
  createPartMatcher,
  isMonthInRange,
  sumCashFlow,
  type CashFlow,
  type Transaction,
  type TransactionFilter,
} from '@daykeep/domain/finance';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { getNoteIndex, type MonthPartition } from './monthCaches';
import { selectMonthPartitions } from './selectors';
import { selectSearchContext } from './transactionSearch';

export interface TransactionSearchResult extends CashFlow {
  /** Newest first. */
  matchesByMonth: Transaction[][];
  matchCount: number;
}

/**
 * Searches in slices, so that typing is never blocked. Returns null before the first result, and
 * the previous result during a later search. `filter` must keep its identity between renders.
 */
export function useTransactionSearch(filter: TransactionFilter): TransactionSearchResult | null {
  const partitions = useSelector(selectMonthPartitions);
  const context = useSelector(selectSearchContext);
  const [result, setResult] = useState<TransactionSearchResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const searchMonth = createMonthSearch(filter, context);
    const matchesPart = createPartMatcher(filter, context.categoryIndex);
    const nextResult: TransactionSearchResult = {
      matchesByMonth: [],
      matchCount: 0,
      incomeCents: 0,
      spendingCents: 0,
    };

    function addMonth({ month, transactions }: MonthPartition): void {
      if (!isCurrent || !isMonthInRange(month, filter)) return;
      const matches = searchMonth(getNoteIndex(transactions));
      const { incomeCents, spendingCents } = sumCashFlow(matches, matchesPart);
      nextResult.matchesByMonth.push(matches);
      nextResult.matchCount += matches.length;
      nextResult.incomeCents += incomeCents;
      nextResult.spendingCents += spendingCents;
    }

    async function searchMonths(): Promise<void> {
      await yieldToEventLoop();
      await forEachInSlices(partitions, addMonth, undefined, SHORT_SLICE_DURATION_MS);
      if (isCurrent) setResult(nextResult);
    }

    void searchMonths();
    return () => {
      isCurrent = false;
    };
  }, [filter, partitions, context]);

  return result;
}
