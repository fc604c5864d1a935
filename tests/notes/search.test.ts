import { getRecordSearch } from '@daykeep/state/search';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';

async function startSearch() {
  const runtime = await startTestRuntime();
  const recordSearch = getRecordSearch(runtime);
  const listTypes = (query: string) => recordSearch.search(query).map(({ type }) => type);
  return { records: runtime.database.records, recordSearch, listTypes };
}

test('finds every kind of record, ignoring case and accents', async () => {
  const { records, recordSearch, listTypes } = await startSearch();
  const title = 'Café visit';
  const date = '2027-01-12';
  const account = records.create('account', { name: 'Cash', openingBalanceCents: 0 });
  records.create('task', { title });
  records.create('event', { title, startAt: date, endAt: date, allDay: true });
  records.create('note', { title: 'Ideas', body: title });
  records.create('transaction', {
    accountId: account.id,
    amountCents: 450,
    type: 'expense',
    date,
    note: title,
  });
  records.create('goal', { title, target: 5, unit: '', color: 'blue' });
  records.create('habit', { title, frequency: 'daily', icon: 'coffee', color: 'blue' });
  records.create('document', { title, kind: 'text', sizeBytes: 0, locked: true });
  await recordSearch.build();

  expect(listTypes('CAFE')).toEqual([
    'task',
    'event',
    'note',
    'transaction',
    'goal',
    'habit',
    'document',
  ]);
});

test('never reads the content of a document', async () => {
  const { records, recordSearch, listTypes } = await startSearch();
  const fields = { title: 'Deed', kind: 'text', sizeBytes: 6 } as const;
  records.create('document', { ...fields, locked: false, content: 'secret' });
  records.create('document', { ...fields, locked: true, textCipher: 'secret' });
  await recordSearch.build();
  expect(listTypes('secret')).toEqual([]);
});

test('an edit replaces the indexed text at once', async () => {
  const { records, recordSearch, listTypes } = await startSearch();
  const { id } = records.create('note', { title: 'Lisbon' });
  await recordSearch.build();
  records.update('note', id, { title: 'Porto' });
  expect([listTypes('lisbon'), listTypes('porto')]).toEqual([[], ['note']]);
});

test('a deleted record is no longer found', async () => {
  const { records, recordSearch, listTypes } = await startSearch();
  const { id } = records.create('task', { title: 'Lisbon' });
  await recordSearch.build();
  records.remove('task', id);
  expect(listTypes('lisbon')).toEqual([]);
});

test('a group stops at four results and reports that there are more', async () => {
  const { records, recordSearch } = await startSearch();
  for (let count = 0; count < 5; count++) records.create('task', { title: 'Call' });
  await recordSearch.build();
  expect(recordSearch.search('call')).toMatchObject([{ results: { length: 4 }, hasMore: true }]);
});

test('open tasks rank above done ones', async () => {
  const { records, recordSearch } = await startSearch();
  records.create('task', { title: 'Call', status: 'done' });
  records.create('task', { title: 'Call' });
  await recordSearch.build();
  expect(recordSearch.search('call')[0]?.results).toMatchObject([
    { record: { status: 'todo' } },
    { record: { status: 'done' } },
  ]);
});

test('never reads a password entry', async () => {
  const { records, recordSearch, listTypes } = await startSearch();
  records.create('passwordEntry', { passwordCipher: 'secret' });
  await recordSearch.build();
  expect(listTypes('secret')).toEqual([]);
});
