import { getCheckHistory } from './checkHistories';

const december = [{ habitId: 'run', date: '2026-12-01' }];
const january = [{ habitId: 'read', date: '2027-01-02' }];
const createTable = (januaryChecks = january) => ({
  '2026-12': december,
  '2027-01': januaryChecks,
});
const januaryWithRun = [...january, { habitId: 'run', date: '2027-01-03' }];

test('a new check joins the history of its habit', () => {
  getCheckHistory(createTable(), 'run');

  expect(getCheckHistory(createTable(januaryWithRun), 'run')).toEqual({
    '2026-12': 1,
    '2027-01': 4,
  });
});

test('removing the last check of a month removes that month', () => {
  getCheckHistory(createTable(januaryWithRun), 'run');

  expect(getCheckHistory(createTable(), 'run')).toEqual({ '2026-12': 1 });
});

test('a history keeps its identity when another habit is checked', () => {
  const history = getCheckHistory(createTable(), 'read');

  expect(getCheckHistory(createTable(januaryWithRun), 'read')).toBe(history);
});

test('the table of another database has none of the earlier checks', () => {
  getCheckHistory(createTable(), 'run');

  expect(getCheckHistory({}, 'run')).toEqual({});
});
