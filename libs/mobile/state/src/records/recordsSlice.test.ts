import { recordsChanged, recordsReducer } from './recordsSlice';

const december = { id: 'a', date: '2026-12-31' };
const january = { id: 'b', date: '2027-01-03' };

const applyChange = (state, previous, next) =>
  recordsReducer(state, recordsChanged([{ type: 'transaction', previous, next }]));

const createState = () =>
  applyChange(applyChange(undefined, undefined, december), undefined, january);

test('an edit leaves the other partitions identical', () => {
  const state = createState();

  const { tables } = applyChange(state, january, { ...january, note: 'Lunch' });

  expect(tables.transaction['2026-12']).toBe(state.tables.transaction['2026-12']);
});

test('a new date moves a record to that partition', () => {
  const movedRecord = { ...january, date: '2026-12-01' };

  const { tables } = applyChange(createState(), january, movedRecord);

  expect(tables.transaction).toEqual({ '2026-12': [december, movedRecord], '2027-01': [] });
});
