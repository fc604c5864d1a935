import type { RecordRepository } from '@daykeep/core/records';
import {
  listMonthBillOccurrences,
  listOpenBillOccurrences,
  type Bill,
  type StatusReader,
} from '@daykeep/domain/bills';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../environment';
import { selectRecords, selectTable, type RecordsState } from '../records';
import { readOccurrenceStatus } from './settlementIds';

type State = { records: RecordsState };

const selectBills = (state: State): readonly Bill[] => selectRecords(state, 'bill');

/** The two tables are inputs only so that a change to either creates a new reader. */
const selectStatusReader = createSelector(
  [
    (_state: State, records: RecordRepository) => records,
    (state: State) => selectTable(state, 'transaction'),
    (state: State) => selectTable(state, 'billSkip'),
  ],
  (records): StatusReader =>
    (bill, date) =>
      readOccurrenceStatus(records, bill, date),
);

export const selectOpenBillOccurrences = createSelector(
  [selectBills, selectToday, selectStatusReader],
  listOpenBillOccurrences,
);

export const selectMonthBillOccurrences = createSelector(
  [
    selectBills,
    (_state: State, _records: RecordRepository, month: string) => month,
    selectStatusReader,
  ],
  listMonthBillOccurrences,
);
