import { getPresetRange, unescapeCsvCell } from '@daykeep/domain/exports';
import Papa from 'papaparse';
import { startTestRuntime } from '../../../../../dev/testing/startTestRuntime';
import { writeExportFile } from './writeExportFile';

let runtime;
let records;
let expense;

beforeEach(async () => {
  runtime = await startTestRuntime();
  records = runtime.database.records;
  const accountId = records.create('account', { name: 'Everyday', openingBalanceCents: 0 }).id;
  expense = { accountId, type: 'expense', amountCents: 1230, date: '2027-01-05' };
});

async function exportText(scope, format = 'csv') {
  const range = getPresetRange('thisMonth', '2027-01-12');
  const { path } = await writeExportFile(runtime, { scope, range, format });
  return new TextDecoder().decode(runtime.services.fileSystem.files.get(path));
}

const exportRows = async (scope) =>
  Papa.parse(await exportText(scope), { header: true, skipEmptyLines: true }).data;

const createCategoryId = (name) =>
  records.create('category', { name, icon: 'tag', color: 'blue' }).id;

test('a note with a comma, quotes, a line break and an umlaut is read back unchanged', async () => {
  const note = 'Café, "grün"\nü';
  records.create('transaction', { ...expense, note });

  expect((await exportRows('finance')).map((row) => row.Note)).toEqual([note]);
});

test('only the dates of the range are exported, oldest first', async () => {
  for (const date of ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31']) {
    records.create('transaction', { ...expense, date });
  }

  expect((await exportRows('finance')).map((row) => row.Date)).toEqual([
    '2027-01-01',
    '2027-01-31',
  ]);
});

test.each([
  ['expense', '-12.30'],
  ['income', '12.30'],
  ['refund', '12.30'],
])('the amount of a transaction of type %s is %s', async (type, expectedAmount) => {
  records.create('transaction', { ...expense, type });

  expect(await exportRows('finance')).toMatchObject([{ Type: type, Amount: expectedAmount }]);
});

test('a transfer is one row that names both accounts', async () => {
  const { id } = records.create('account', { name: 'Savings', openingBalanceCents: 0 });
  records.create('transaction', { ...expense, type: 'transfer', destinationAccountId: id });

  expect(await exportRows('finance')).toMatchObject([
    { Type: 'transfer', Amount: '-12.30', Account: 'Everyday', 'To account': 'Savings' },
  ]);
});

test('a split has one row for each part, under one id', async () => {
  const splits = [
    { categoryId: createCategoryId('Food'), amountCents: 1225 },
    { categoryId: createCategoryId('Home'), amountCents: 5 },
  ];
  const { id } = records.create('transaction', { ...expense, splits });

  expect(await exportRows('finance')).toMatchObject([
    { Category: 'Food', Amount: '-12.25', 'Daykeep ID': id },
    { Category: 'Home', Amount: '-0.05', 'Daykeep ID': id },
  ]);
});

test.each(['=SUM(A1:A9)', '+1+1', '-2+3', '@cmd', '-1.00\n=1', "'=quoted"])(
  'the title %j is marked as text',
  async (title) => {
    records.create('task', { title });

    expect((await exportRows('tasks'))[0].Title).toBe(`'${title}`);
  },
);

test.each(['=SUM(A1:A9)', "'=quoted", "'tis plain"])(
  'the title %j survives escaping and unescaping',
  async (title) => {
    records.create('task', { title });

    expect(unescapeCsvCell((await exportRows('tasks'))[0].Title)).toBe(title);
  },
);

test('a JSON export of more rows than one write holds is one valid document', async () => {
  for (let index = 0; index < 300; index++) records.create('note', { title: `Note ${index}` });

  expect(JSON.parse(await exportText('notes', 'json')).rows).toHaveLength(300);
});

test('a JSON export of an empty range has the columns and no rows', async () => {
  expect(JSON.parse(await exportText('notes', 'json'))).toEqual({
    format: 'daykeep-export',
    version: 1,
    scope: 'notes',
    columns: ['Title', 'Tags', 'Pinned', 'Body', 'Created', 'Edited', 'Daykeep ID'],
    rows: [],
  });
});
