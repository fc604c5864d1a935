import { RecordRepository, RecordStore } from '@daykeep/core/records';
import {
  getSettlementIds,
  payBillOccurrence,
  readOccurrenceStatus,
  selectOpenBillOccurrences,
  setBillOccurrenceSkipped,
} from '@daykeep/state/bills';
import { selectRecords } from '@daykeep/state/records';
import { setUpPhones, type FinancePhone } from '../finance/FinancePhone';
import { createBill, TODAY } from './billFixtures';

function listDueDates({ state, records }: FinancePhone): string[] {
  return selectOpenBillOccurrences(state, records).map(({ date }) => date);
}

test('an early payment is dated today and makes the next occurrence due', async () => {
  const { phone } = await setUpPhones();

  payBillOccurrence(phone.records, createBill(phone.records), '2027-01-15', TODAY);

  expect(selectRecords(phone.state, 'transaction')).toMatchObject([
    { note: 'Rent', amountCents: 900_00, date: '2027-01-12' },
  ]);
  expect(listDueDates(phone)).toEqual(['2027-02-15']);
});

test('an undone payment is due again and can be repeated', async () => {
  const { phone } = await setUpPhones();
  const bill = createBill(phone.records);

  payBillOccurrence(phone.records, bill, '2027-01-15', TODAY)();
  expect(listDueDates(phone)).toEqual(['2027-01-15']);

  payBillOccurrence(phone.records, bill, '2027-01-15', TODAY);
  expect(listDueDates(phone)).toEqual(['2027-02-15']);
});

test('a skipped occurrence is not due and costs nothing', async () => {
  const { phone } = await setUpPhones();

  setBillOccurrenceSkipped(phone.records, createBill(phone.records), '2027-01-15', true);

  expect(listDueDates(phone)).toEqual(['2027-02-15']);
  expect(phone.getSummary().spendingCents).toBe(0);
});

test('a payment in a month that is not loaded yet counts', async () => {
  const { phone } = await setUpPhones();
  const bill = createBill(phone.records, { startDate: '2026-12-15' });
  payBillOccurrence(phone.records, bill, '2026-12-15', TODAY);
  const { storage, crypto } = phone.phone.database;
  const store = new RecordStore(storage);
  const { deriveId } = phone.records;
  const records = new RecordRepository({ store, crypto, deriveId, getServerTime: () => 0 });

  await store.loadInitialRecords(TODAY);

  const { paymentId } = getSettlementIds(records, bill, '2026-12-15');
  expect(store.getLoadedEntry(paymentId)).toBeUndefined();
  expect(readOccurrenceStatus(records, bill, '2026-12-15')).toBe('paid');
});

describe('two phones', () => {
  async function setUpSharedBill() {
    const phones = await setUpPhones();
    const bill = createBill(phones.phone.records);
    await phones.synchronizePhones();
    const payOn = ({ records }: FinancePhone): (() => void) =>
      payBillOccurrence(records, { ...bill }, '2027-01-15', TODAY);
    const { paymentId } = getSettlementIds(phones.phone.records, bill, '2027-01-15');
    return { ...phones, payOn, paymentId };
  }

  test('record one payment when both pay offline', async () => {
    const { phone, otherPhone, synchronizePhones, payOn } = await setUpSharedBill();

    payOn(phone);
    payOn(otherPhone);
    await synchronizePhones();

    expect(phone.getSummary().spendingCents).toBe(900_00);
    expect(otherPhone.getSummary().spendingCents).toBe(900_00);
  });

  test('keep both skips of different occurrences', async () => {
    const { phone, otherPhone, synchronizePhones } = await setUpPhones();
    const bill = createBill(phone.records);
    await synchronizePhones();

    setBillOccurrenceSkipped(phone.records, { ...bill }, '2027-01-15', true);
    setBillOccurrenceSkipped(otherPhone.records, { ...bill }, '2027-02-15', true);
    await synchronizePhones();

    expect(readOccurrenceStatus(phone.records, bill, '2027-01-15')).toBe('skipped');
    expect(readOccurrenceStatus(phone.records, bill, '2027-02-15')).toBe('skipped');
  });

  test('keep a corrected amount when the other pays later', async () => {
    const { phone, otherPhone, synchronizePhones, payOn, paymentId } = await setUpSharedBill();
    payOn(phone);
    phone.records.update('transaction', paymentId, { amountCents: 925_00 });
    phone.phone.services.clock.advance(60_000);

    payOn(otherPhone);
    await synchronizePhones();

    expect(otherPhone.getSummary().spendingCents).toBe(925_00);
  });

  test('keep a payment when the other undid its own', async () => {
    const { phone, otherPhone, synchronizePhones, payOn } = await setUpSharedBill();
    payOn(phone)();

    payOn(otherPhone);
    await synchronizePhones();

    expect(phone.getSummary().spendingCents).toBe(900_00);
  });

  test('both drop a payment that is undone after it synced', async () => {
    const { phone, otherPhone, synchronizePhones, payOn } = await setUpSharedBill();
    const undoPayment = payOn(phone);
    await synchronizePhones();

    undoPayment();
    await synchronizePhones();

    expect(listDueDates(otherPhone)).toEqual(['2027-01-15']);
  });
});
