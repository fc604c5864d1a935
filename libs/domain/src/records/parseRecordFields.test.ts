import { parseRecordFields } from './parseRecordFields';

const ACCOUNT_ID = '33333333-3333-4333-8333-333333333333';
const expense = { type: 'expense', accountId: ACCOUNT_ID, amountCents: 450, date: '2027-01-12' };

describe('after enough records for the schema to be compiled', () => {
  beforeAll(() => {
    for (let index = 0; index < 250; index++) parseRecordFields('transaction', expense);
  });

  test('defaults are applied and unknown fields are kept', () => {
    const { data } = parseRecordFields('transaction', { ...expense, laterField: 1 });

    expect(data).toEqual({ ...expense, categoryId: null, note: null, laterField: 1 });
  });

  test('a rule across fields gives its message', () => {
    const { error } = parseRecordFields('transaction', { ...expense, type: 'transfer' });

    expect(error.issues[0].message).toBe('Choose the account that the money goes to.');
  });
});
