import type { BillOccurrence } from '@daykeep/domain/bills';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useRecordRepository } from '../app/hooks';
import { selectMonthBillOccurrences, selectOpenBillOccurrences } from './selectors';

/** Spares a render when an unrelated transaction changes. */
function areOccurrencesEqual(left: BillOccurrence[], right: BillOccurrence[]): boolean {
  return (
    left.length === right.length &&
    left.every((occurrence, index) => shallowEqual(occurrence, right[index]))
  );
}

/** Every overdue occurrence and each bill's next one, earliest first. */
export function useOpenBillOccurrences(): BillOccurrence[] {
  const records = useRecordRepository();
  return useAppSelector((state) => selectOpenBillOccurrences(state, records), areOccurrencesEqual);
}

export function useMonthBillOccurrences(month: string): BillOccurrence[] {
  const records = useRecordRepository();
  return useAppSelector(
    (state) => selectMonthBillOccurrences(state, records, month),
    areOccurrencesEqual,
  );
}
