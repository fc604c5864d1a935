import { checkImport, describeTransactions } from '../../../../../dev/testing/checkImport';

const EXPECTED_TRANSACTIONS = ['2027-02-03 -4250 Café Müller', '2027-02-14 120000 Salary'];
const PLAIN_CSV =
  'Date,Description,Amount\n2027-02-03,Café Müller,-42.50\n2027-02-14,Salary,1200.00\n';

test.each<[string, string | Buffer]>([
  ['commas', PLAIN_CSV],
  ['tabs', PLAIN_CSV.replaceAll(',', '\t')],
  ['spaces after commas', PLAIN_CSV.replaceAll(',', ', ').replace('Salary', '"Salary"')],
  ['exponents', PLAIN_CSV.replace('1200.00', '1.2E+03')],
  ['one Debit/Credit column', PLAIN_CSV.replace('Amount', 'Debit/Credit')],
  [
    'directions under Details',
    'Details,Date,Description,Amount\nDEBIT,2027-02-03,Café Müller,42.50\nCREDIT,2027-02-14,Salary,1200',
  ],
  ['CRLF line endings', PLAIN_CSV.replaceAll('\n', '\r\n')],
  ['CR line endings', PLAIN_CSV.replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${PLAIN_CSV}`],
  ['Latin-1', Buffer.from(PLAIN_CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${PLAIN_CSV}`, 'utf16le')],
  ['a preamble', `Balance on,2027-02-14,99.00\n\n${PLAIN_CSV}`],
  ['no header', PLAIN_CSV.replace(/.*\n/, '')],
  ['headers in an unknown language', PLAIN_CSV.replace(/.*/, 'Päivä,Saaja,Määrä')],
  ['decimal commas', 'DATUM;NAME;BETRAG\n03.02.27;Café Müller;-42,5\n14.02.27;Salary;1.200,00'],
  [
    'month names',
    'Date,Payee,Amount\n"Feb 3, 2027",Café Müller,($42.50)\n14-FEB-27,Salary,"$1,200"',
  ],
  [
    'outflow and inflow',
    'Date,Payee,Outflow,Inflow\n2/3/2027,Café Müller,42.50,0.00\n2/14/2027,Salary,0.00,1200',
  ],
  [
    'negative debits',
    'Date,Payee,Credit,Debit\n20270203,Café Müller,,-42.50\n20270214,Salary,1200,',
  ],
  [
    'a type column',
    'Date,Payee,Amount,Type\n2027-02-03,Café Müller,42.50,DEBIT\n2027-02-14,Salary,1200,CREDIT',
  ],
  [
    'only credits marked',
    'Date,Payee,Amount\n2027-02-03,Café Müller,42.50\n2027-02-14,Salary,1200.00 CR',
  ],
  [
    'a balance before the amount',
    '2027-02-03,Café Müller,57.50,-42.50\n2027-02-14,Salary,1257.50,1200.00',
  ],
  [
    'credits before debits',
    '2027-02-03,Café Müller,,42.50,57.50\n2027-02-14,Salary,1200.00,,1257.50',
  ],
  ['a continued description', PLAIN_CSV.replace(' Müller,-42.50', ',-42.50\n,Müller,')],
])('a statement with %s gives the same transactions', async (_, content) => {
  expect(await describeTransactions(content)).toEqual(EXPECTED_TRANSACTIONS);
  expect((await checkImport(content)).ambiguities).toEqual([]);
});

test('a later row settles the date order of an earlier one', async () => {
  const content = '03-02-2027;"Corner shop";" -42.5 €"\n14-02-2027;"Bakery";" -3.25 €"';

  expect(await describeTransactions(content)).toEqual([
    '2027-02-03 -4250 Corner shop',
    '2027-02-14 -325 Bakery',
  ]);
});

test.each([
  ['dateOrder', '03/02/2027', '03/02/2027,Shop,-1.00'],
  ['chargeSign', '1.00', '2027-02-03,Shop,1.00'],
  [
    'chargeSign',
    '1.00',
    '2027-02-03,A,1.00\n2027-02-03,B,2.00\n2027-02-03,C,3.00\n2027-02-04,Payment,-6.00',
  ],
  ['decimalSeparator', '-1.250', '2027-02-03,Shop,-1.250'],
])('%s is asked about %s', async (choice, example, rows) => {
  const { ambiguities } = await checkImport(`Date,Payee,Amount\n${rows}`);

  expect(ambiguities).toEqual([{ choice, example }]);
});

test.each([
  ['Pending,Taxi,-5.00', 'The bank marks it “Pending”.'],
  ['2027-02-30,Taxi,-5.00', '“2027-02-30” isn’t a date.'],
  ['2027-02-15,Taxi,five', '“five” isn’t an amount.'],
  ['2027-02-15,Taxi,0.00', 'Its amount is zero.'],
  ['2027-02-15,Taxi,-1000000000.00', 'Its amount is over the limit.'],
])('the row %s is skipped with its reason', async (row, reason) => {
  const { skippedRows } = await checkImport(PLAIN_CSV + row);

  expect(skippedRows).toEqual([{ title: 'Row 4: Taxi', reason }]);
});

test('quoted line breaks survive wherever a parsing window ends', async () => {
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `2027-02-03,"Shop\r\n${index}, ""a""",-1.01`,
  );

  const report = await checkImport(['Date,Payee,Amount', ...rows].join('\r\n'));

  expect(report).toMatchObject({ recordCount: 3000, skippedRowCount: 0, signedSum: '-3030.00' });
});

test('the encoding is detected from text that follows a long ASCII start', async () => {
  const content = `Date,Payee,Amount\n${'2027-02-03,Shop,-1.00\n'.repeat(3000)}2027-02-04,Café,-2.00\n`;

  expect(await describeTransactions(Buffer.from(content, 'latin1'))).toContain(
    '2027-02-04 -200 Café',
  );
});
