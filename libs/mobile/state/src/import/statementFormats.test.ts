import { TestCalendar } from '../../../../../dev/testing/TestCalendar';
import { selectRecords } from '../records';
import { importFiles } from './importFiles';

/** The day in January 2027, the description and the amount. */
type Row = [string, string, string];

const COFFEE: Row = ['04', 'Coffee', '-2.80'];
const MONTH: Row[] = [COFFEE, ['10', 'Tesco', '-41.00'], ['20', 'Salary', '900.00']];

let app: TestCalendar;
let accountId: string;

beforeEach(async () => {
  app = await TestCalendar.start('Europe/Berlin');
  accountId = app.records.create('account', { name: 'Cash', openingBalanceCents: 0 }).id;
});

afterEach(() => app.runtime.stop());

async function importText(text: string): Promise<void> {
  await importFiles(app.runtime, [{ name: 'statement', bytes: Buffer.from(text) }], { accountId });
}

function importCsv(rows: Row[]): Promise<void> {
  return importText(`Date,Payee,Amount\n${rows.map((row) => `2027-01-${row.join()}`).join('\n')}`);
}

function importOfx(rows: Row[], firstBankId = 1): Promise<void> {
  const elements = rows.map(
    ([day, name, amount], index) =>
      `<STMTTRN><DTPOSTED>202701${day}<TRNAMT>${amount}<FITID>${firstBankId + index}<NAME>${name}</STMTTRN>`,
  );
  return importText(`<OFX>${elements.join('')}</OFX>`);
}

function listTransactions(): string[] {
  return selectRecords(app.state, 'transaction')
    .map(({ date, note }) => `${date.slice(8)} ${note}`)
    .sort();
}

function removeImportFormats(): void {
  for (const { id } of selectRecords(app.state, 'transaction')) {
    app.records.update('transaction', id, { importFormat: undefined });
  }
}

describe.each([
  ['CSV and then OFX', importCsv, importOfx],
  ['OFX and then CSV', importOfx, importCsv],
])('%s', (_name, importFirst, importSecond) => {
  test('add one statement once', async () => {
    await importFirst(MONTH);

    await importSecond(MONTH);

    expect(listTransactions()).toEqual(['04 Coffee', '10 Tesco', '20 Salary']);
  });

  test('add a statement once if an earlier app version imported it first', async () => {
    await importFirst(MONTH);
    removeImportFormats();

    await importSecond(MONTH);

    expect(listTransactions()).toHaveLength(3);
  });

  test('keep two equal purchases on one day, however often they are imported', async () => {
    await importFirst([COFFEE]);

    for (const importRows of [importSecond, importSecond, importFirst]) {
      await importRows([COFFEE, COFFEE]);
    }

    expect(listTransactions()).toEqual(['04 Coffee', '04 Coffee']);
  });

  test('match a shortened description among equal amounts', async () => {
    await importFirst([['04', 'CAFE NERO LOND', '-2.80']]);

    await importSecond([
      ['04', 'Bakery', '-2.80'],
      ['04', 'Café Nero - London Bridge', '-2.80'],
    ]);

    expect(listTransactions()).toEqual(['04 Bakery', '04 CAFE NERO LOND']);
  });

  test('match a statement whose descriptions all differ', async () => {
    await importFirst(MONTH);

    await importSecond(MONTH.map(([day, , amount]) => [day, `Ref ${day}`, amount]));

    expect(listTransactions()).toHaveLength(3);
  });

  test('match purchase dates with posting dates', async () => {
    await importFirst(MONTH);

    await importSecond([
      ['06', 'Coffee', '-2.80'],
      ['11', 'Tesco', '-41.00'],
      ['20', 'Salary', '900.00'],
    ]);

    expect(listTransactions()).toHaveLength(3);
  });

  test('keep another purchase of the same amount on the day that they share', async () => {
    await importFirst([COFFEE]);

    await importSecond([['04', 'Bakery', '-2.80'], ...MONTH.slice(1)]);

    expect(listTransactions()).toEqual(['04 Bakery', '04 Coffee', '10 Tesco', '20 Salary']);
  });

  test.each([
    ['adjoin', ['07', '08']],
    ['overlap', ['05', '06', '07', '08']],
  ])('keep a daily purchase where they %s', async (_relation, days) => {
    await importFirst(['04', '05', '06'].map((day) => [day, 'Coffee', '-2.80']));

    await importSecond(days.map((day) => [day, 'Coffee', '-2.80']));

    expect(listTransactions()).toHaveLength(5);
  });

  test('keep a second card’s purchase that shares only a date and an amount', async () => {
    await importFirst(MONTH);

    await importSecond([
      ['04', 'Bakery', '-2.80'],
      ['25', 'Cinema', '-12.00'],
    ]);

    expect(listTransactions()).toHaveLength(5);
  });
});

test('equal purchases with different bank ids arrive from two OFX files', async () => {
  await importOfx([COFFEE]);

  await importOfx([COFFEE], 2);

  expect(listTransactions()).toEqual(['04 Coffee', '04 Coffee']);
});

test('a transaction whose date, amount and note were edited is still recognized', async () => {
  await importCsv(MONTH);
  const { id } = selectRecords(app.state, 'transaction').find(({ note }) => note === 'Tesco');
  app.records.update('transaction', id, { date: '2027-01-30', amountCents: 1, note: 'Food' });

  await importOfx(MONTH);

  expect(listTransactions()).toEqual(['04 Coffee', '20 Salary', '30 Food']);
});

test('the other format imports whole into another account', async () => {
  await importCsv(MONTH);
  accountId = app.records.create('account', { name: 'Card', openingBalanceCents: 0 }).id;

  await importOfx(MONTH);

  expect(listTransactions()).toHaveLength(6);
});
