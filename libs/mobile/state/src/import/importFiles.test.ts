import {
  createFinanceRows,
  createNoteRow,
  createTaskRow,
  EXPORT_ENCODERS,
  type ExportFormat,
  type ExportScope,
} from '@daykeep/domain/exports';
import type { RecordOf, RecordType } from '@daykeep/domain/records';
import { createCalendarText } from '../../../../../dev/testing/createCalendarText';
import { TestCalendar } from '../../../../../dev/testing/TestCalendar';
import { TEST_KEYS } from '../../../../../dev/testLogins';
import { decryptPasswordEntry } from '../passwords';
import { selectRecords } from '../records';
import { importFiles } from './importFiles';
import { ImportJournal } from './ImportJournal';
import { applyImportPlan } from './ImportPlan';
import { parseImportFiles, previewImport, type ImportOptions } from './previewImport';

const HEADER = 'Date,Payee,Amount,Category\n';
const COFFEE_ROWS =
  '2027-01-04,Coffee,-2.80,Food\n2027-01-04,Coffee,-2.80,food \n2027-01-05,Coffee,-2.80,\n';
const SERIES = ['UID:a', 'SUMMARY:Yoga', 'DTSTART:20270115T090000Z', 'RRULE:FREQ=DAILY;COUNT=2'];
const MOVED_OCCURRENCE = [
  'UID:a',
  'SUMMARY:Yoga',
  'RECURRENCE-ID:20270116T090000Z',
  'DTSTART:20270117T110000Z',
];
const { vaultKey } = TEST_KEYS;

let app: TestCalendar;
let accountId: string;

beforeEach(async () => {
  app = await TestCalendar.start('Europe/Berlin');
  accountId = app.records.create('account', { name: 'Cash', openingBalanceCents: 0 }).id;
});

afterEach(() => app.runtime.stop());

function importText(text: string, options?: ImportOptions, name = 'file.csv') {
  return importFiles(app.runtime, [{ name, bytes: Buffer.from(text) }], {
    accountId,
    vaultKey,
    ...options,
  });
}

function listRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return selectRecords(app.state, type);
}

function describeJanuary(): string[] {
  return app.describeOccurrences('2027-01-01', '2027-01-31');
}

function encodeExport(
  format: ExportFormat,
  scope: ExportScope,
  rows: Record<string, string>[],
): string {
  const encoder = EXPORT_ENCODERS[format];
  return (
    encoder.encodeStart(scope) +
    rows.map((row, index) => encoder.encodeRow(row, index)).join('') +
    encoder.end
  );
}

test('overlapping statements add no duplicates and drop no look-alike rows', async () => {
  const counts: number[] = [];

  for (const rows of [COFFEE_ROWS, COFFEE_ROWS, `${COFFEE_ROWS}2027-01-05,Coffee,-2.80,`]) {
    await importText(HEADER + rows);
    counts.push(listRecords('transaction').length);
  }

  expect(counts).toEqual([3, 3, 4]);
});

test('the same rows import into another account', async () => {
  await importText(HEADER + COFFEE_ROWS);
  const card = app.records.create('account', { name: 'Card', openingBalanceCents: 0 });

  await importText(HEADER + COFFEE_ROWS, { accountId: card.id });

  expect(listRecords('transaction')).toHaveLength(6);
});

test('spellings of a category make one category', async () => {
  await importText(HEADER + COFFEE_ROWS);

  expect(listRecords('category')).toMatchObject([{ name: 'Food' }]);
});

test('the account remembers the date order and the sign', async () => {
  const columns = { date: 0, description: 1, amount: 2 };
  const mapping = {
    layout: 'csv:date,payee,amount,category',
    columns,
    chargeSign: 'positive',
  } as const;
  await importText(`${HEADER}14/01/2027,Shop,5.00,`, { mapping });

  const { plan } = await importText(`${HEADER}03/02/2027,Shop,6.00,`);

  expect(plan.writes).toMatchObject([{ date: '2027-02-03', signedCents: -600 }]);
});

test.each<[RecordType, string, string]>([
  ['transaction', 'file.csv', HEADER + COFFEE_ROWS],
  ['passwordEntry', 'file.csv', 'name,password\nA,1\nA,1\nB,2'],
  [
    'event',
    'file.ics',
    createCalendarText(...['a', 'b', 'c'].map((uid) => [`UID:${uid}`, 'DTSTART:20270115'])),
  ],
  [
    'task',
    'file.json',
    encodeExport('json', 'tasks', [{ Title: 'A' }, { Title: 'A' }, { Title: 'B' }]),
  ],
  [
    'note',
    'file.json',
    encodeExport('json', 'notes', [{ Title: 'A' }, { Title: 'A' }, { Title: 'B' }]),
  ],
])('an interrupted %s import can be run again', async (type, name, text) => {
  const source = await parseImportFiles(app.runtime, [{ name, bytes: Buffer.from(text) }]);
  const { plan } = await previewImport(app.runtime, source, { accountId, vaultKey });
  await applyImportPlan(new ImportJournal(app.records, () => app.state), {
    ...plan,
    writes: plan.writes.slice(0, 1),
  });

  await importText(text, {}, name);

  expect(listRecords(type)).toHaveLength(3);
});

test('undo removes the transactions and the categories that the import made', async () => {
  const { journal } = await importText(HEADER + COFFEE_ROWS);

  await journal.undo();

  expect([...listRecords('transaction'), ...listRecords('category')]).toEqual([]);
});

test('undo keeps a new category that has gained a budget', async () => {
  const { journal } = await importText(HEADER + COFFEE_ROWS);
  app.records.create('budget', {
    categoryId: listRecords('category')[0]?.id ?? '',
    month: '2027-01',
    limitCents: 100,
  });

  await journal.undo();

  expect(listRecords('category')).toHaveLength(1);
});

test('an undone import can be run again', async () => {
  const { journal } = await importText(HEADER + COFFEE_ROWS);
  await journal.undo();

  await importText(HEADER + COFFEE_ROWS);

  expect(listRecords('transaction')).toHaveLength(3);
});

test('a password is stored exactly, spaces included', async () => {
  await importText('name,password\nShop," a,""b""\\c "');

  const passwords = listRecords('passwordEntry').map(
    (record) =>
      decryptPasswordEntry(app.runtime.database.crypto, vaultKey, record)?.content.password,
  );

  expect(passwords).toEqual([' a,"b"\\c ']);
});

test('11:45 in Helsinki shows as 10:45 in Berlin', async () => {
  await importText(
    createCalendarText(['SUMMARY:Call', 'DTSTART;TZID=Europe/Helsinki:20270115T114500']),
  );

  expect(describeJanuary()).toEqual(['01-15 10:45 Call']);
});

test('an unchanged calendar writes nothing', async () => {
  await importText(createCalendarText(SERIES, MOVED_OCCURRENCE));

  const { plan } = await importText(createCalendarText(SERIES, MOVED_OCCURRENCE));

  expect(plan.writes).toEqual([]);
});

test('importing again updates by UID and returns an occurrence to its series', async () => {
  await importText(createCalendarText(SERIES, MOVED_OCCURRENCE));

  await importText(createCalendarText(SERIES).replace('Yoga', 'Swim'));

  expect(describeJanuary()).toEqual(['01-15 10:00 Swim', '01-16 10:00 Swim']);
});

test('an event that was cancelled since is removed', async () => {
  await importText(createCalendarText(SERIES, MOVED_OCCURRENCE));

  await importText(createCalendarText([...SERIES, 'STATUS:CANCELLED']));

  expect(listRecords('event')).toEqual([]);
});

test('undo reverts updated events', async () => {
  await importText(createCalendarText(SERIES, MOVED_OCCURRENCE));
  const { journal } = await importText(createCalendarText(SERIES).replace('Yoga', 'Swim'));

  await journal.undo();

  expect(describeJanuary()).toEqual(['01-15 10:00 Yoga', '01-17 12:00 Yoga']);
});

describe.each(['csv', 'json'] as const)('a %s export', (format) => {
  const getName = (type: 'account' | 'category', id?: string | null) =>
    app.records.get(type, id ?? '')?.name;
  const listFinanceRows = () =>
    listRecords('transaction').flatMap((transaction) =>
      createFinanceRows(transaction, {
        currencyCode: 'EUR',
        getAccountName: (id) => getName('account', id),
        getCategoryName: (id) => getName('category', id),
      }),
    );

  test('restores transfers, splits, refunds and adjustments', async () => {
    const savings = app.records.create('account', { name: 'Savings', openingBalanceCents: 0 });
    const food = app.records.create('category', { name: 'Food', icon: 'tag', color: 'blue' });
    const common = { accountId, amountCents: 500, date: '2027-01-04' };
    const splits = [
      { categoryId: food.id, amountCents: 200 },
      { categoryId: null, amountCents: 300 },
    ];
    app.records.create('transaction', {
      ...common,
      type: 'transfer',
      destinationAccountId: savings.id,
    });
    app.records.create('transaction', { ...common, type: 'expense', splits, note: '=a, "b"\nü' });
    app.records.create('transaction', { ...common, type: 'refund', categoryId: food.id });
    app.records.create('transaction', { ...common, type: 'expense', isAdjustment: true });
    const exportedRows = listFinanceRows();
    app.runtime.stop();
    app = await TestCalendar.start('Europe/Berlin');

    await importText(encodeExport(format, 'finance', exportedRows));

    expect(listFinanceRows()).toEqual(exportedRows);
  });

  test('restores a task with its project, steps and repeat', async () => {
    const dueAt = '2027-02-03T18:30';
    const fields = {
      title: '=SUM(A1:A9)',
      dueAt,
      priority: 'high',
      repeat: { rule: 'FREQ=WEEKLY', startAt: dueAt },
    } as const;
    const task = app.records.create('task', {
      ...fields,
      checklist: [{ id: 'a', title: 'Pack', isDone: true }],
    });
    app.records.remove('task', task.id);

    await importText(encodeExport(format, 'tasks', [createTaskRow(task, 'Trip')]));

    expect(listRecords('task')).toMatchObject([
      { ...fields, checklist: [{ title: 'Pack', isDone: true }] },
    ]);
    expect(listRecords('project')).toMatchObject([{ name: 'Trip' }]);
  });

  test('leaves a note that is still here as it is', async () => {
    const note = app.records.create('note', { title: 'Lisbon', body: 'Old' });
    app.records.update('note', note.id, { body: 'New' });

    await importText(encodeExport(format, 'notes', [createNoteRow(note)]));

    expect(listRecords('note')).toMatchObject([{ body: 'New' }]);
  });
});
