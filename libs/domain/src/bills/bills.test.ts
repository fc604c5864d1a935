import {
  createBillFormSchema,
  getBillFormValues,
  getNewBillFormValues,
  type BillFormValues,
} from './billForm';
import { getMonthlyAverageCents } from './billOverview';
import { listBillDates, listOpenDates, type StatusReader } from './occurrences';
import type { Bill } from './records';

const TODAY = '2027-01-12';

function createBill(fields: Partial<Bill> = {}): Bill {
  return {
    title: 'Rent',
    type: 'expense',
    amountCents: 900_00,
    accountId: '11111111-1111-4111-8111-111111111111',
    categoryId: null,
    startDate: '2026-11-01',
    repeatRule: 'FREQ=MONTHLY',
    reminderDaysBefore: 0,
    ...fields,
  } as Bill;
}

function createStatusReader(...paidDates: string[]): StatusReader {
  return (_bill, date) => (paidDates.includes(date) ? 'paid' : 'open');
}

test('a monthly bill from 31 January falls on the last day of shorter months', () => {
  const { startDate, repeatRule } = getNewBillFormValues('2027-01-31', null);

  const dates = listBillDates(createBill({ startDate, repeatRule }), '2027-02-01', '2027-04-30');

  expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

describe('listOpenDates', () => {
  test('keeps an unpaid occurrence that precedes a paid one', () => {
    const getStatus = createStatusReader('2026-11-01', '2027-01-01');

    expect(listOpenDates(createBill(), TODAY, getStatus)).toEqual(['2026-12-01', '2027-02-01']);
  });

  test('is empty once the last occurrence is paid', () => {
    const bill = createBill({ repeatRule: 'FREQ=MONTHLY;COUNT=1' });

    expect(listOpenDates(bill, TODAY, createStatusReader('2026-11-01'))).toEqual([]);
  });

  test('reads four statuses for a five-year-old bill that is paid up', () => {
    const getStatus = jest.fn<ReturnType<StatusReader>, Parameters<StatusReader>>((_bill, date) =>
      date < TODAY ? 'paid' : 'open',
    );

    listOpenDates(createBill({ startDate: '2022-01-01' }), TODAY, getStatus);

    expect(getStatus).toHaveBeenCalledTimes(4);
  });

  test('lists at most 12 overdue dates and the next one', () => {
    const bill = createBill({ startDate: '2022-01-01', repeatRule: 'FREQ=DAILY' });

    expect(listOpenDates(bill, TODAY, createStatusReader())).toHaveLength(13);
  });
});

test('the monthly average spreads a yearly bill and leaves out income', () => {
  const bills = [
    createBill(),
    createBill({ amountCents: 120_00, repeatRule: 'FREQ=YEARLY' }),
    createBill({ type: 'income' }),
  ];

  expect(getMonthlyAverageCents(bills, 'expense', TODAY)).toBe(910_00);
});

describe('editing a bill that is paid up to 1 January', () => {
  function submitEdits(changes: Partial<BillFormValues>, bill = createBill()) {
    const initialValues = getBillFormValues(bill, '2027-02-01', '.');
    return createBillFormSchema({
      bill,
      initialValues,
      lastSettledDate: '2027-01-01',
      decimalSeparator: '.',
      formatDate: (date) => date,
    }).safeParse({ ...initialValues, ...changes });
  }

  test('keeps the schedule when only the amount changes', () => {
    expect(submitEdits({ amountText: '950' }).data).toMatchObject({
      amountCents: 950_00,
      startDate: '2026-11-01',
    });
  });

  test('starts a new rule at the next due date', () => {
    const bill = createBill(submitEdits({ repeatRule: 'FREQ=WEEKLY' }).data);

    expect(listOpenDates(bill, TODAY, createStatusReader())).toEqual(['2027-02-01']);
  });

  test('counts the past occurrences against a limited number', () => {
    const bill = createBill({ repeatRule: 'FREQ=MONTHLY;COUNT=5' });

    const { data } = submitEdits({ startDate: '2027-02-05' }, bill);

    expect(data?.repeatRule).toBe('FREQ=MONTHLY;COUNT=2');
  });

  test('rejects a due date in the paid period', () => {
    expect(submitEdits({ startDate: '2026-12-05' }).error?.issues).toMatchObject([
      { message: '2027-01-01 is already paid or skipped. Choose a later due date.' },
    ]);
  });
});
