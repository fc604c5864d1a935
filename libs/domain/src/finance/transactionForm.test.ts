import { createTransactionFormSchema, type TransactionFormValues } from './transactionForm';

const ACCOUNT_ID = '11111111-1111-4111-8111-111111111111';
const OTHER_ID = '22222222-2222-4222-8222-222222222222';

function parseForm(changes: Partial<TransactionFormValues>) {
  return createTransactionFormSchema('.').safeParse({
    type: 'expense',
    amountText: '10',
    accountId: ACCOUNT_ID,
    destinationAccountId: null,
    categoryId: null,
    splits: [],
    date: '2027-01-12',
    note: '',
    ...changes,
  });
}

const createParts = (...amountTexts: string[]) =>
  amountTexts.map((amountText) => ({ categoryId: null, amountText }));

test.each<[Partial<TransactionFormValues>, string, string]>([
  [{ accountId: null }, 'accountId', 'Choose an account.'],
  [{ type: 'transfer' }, 'destinationAccountId', 'Choose the account that the money goes to.'],
  [
    { type: 'transfer', destinationAccountId: ACCOUNT_ID },
    'destinationAccountId',
    'Choose two different accounts.',
  ],
  [{ splits: createParts('4', '5') }, 'splits', 'The parts must add up to the amount.'],
  [{ splits: createParts('10', '') }, 'splits.1.amountText', 'Enter an amount.'],
  [{ note: 'x'.repeat(1001) }, 'note', 'Use 1000 characters or fewer.'],
])('invalid values %# put a message on their field', (changes, expectedPath, expectedMessage) => {
  const issue = parseForm(changes).error?.issues[0];

  expect([issue?.path.join('.'), issue?.message]).toEqual([expectedPath, expectedMessage]);
});

test('a transfer drops the category', () => {
  const { data } = parseForm({
    type: 'transfer',
    destinationAccountId: OTHER_ID,
    categoryId: OTHER_ID,
  });

  expect(data?.categoryId).toBeNull();
});

test('an expense clears the destination and parts of an earlier version', () => {
  const { data = {} } = parseForm({ destinationAccountId: OTHER_ID });

  expect(Object.entries(data)).toEqual(
    expect.arrayContaining([
      ['destinationAccountId', undefined],
      ['splits', undefined],
    ]),
  );
});
