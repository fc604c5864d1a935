import { payBillOccurrence, setBillOccurrenceSkipped } from '@daykeep/state/bills';
import { selectRecords } from '@daykeep/state/records';
import { RunningPhone } from '../reminders/RunningPhone';
import { createBill, TODAY } from './billFixtures';

const THREE_TIMES = { repeatRule: 'FREQ=MONTHLY;COUNT=3' };

test('a reminder fires at 09:00, the chosen number of days before', async () => {
  const phone = await RunningPhone.start();

  createBill(phone.records, { repeatRule: 'FREQ=MONTHLY;COUNT=1', reminderDaysBefore: 2 });

  expect(await phone.listFireTimes()).toEqual(['2027-01-13 09:00']);
});

test('paid and skipped occurrences have no reminder', async () => {
  const phone = await RunningPhone.start();
  const bill = createBill(phone.records, THREE_TIMES);
  await phone.listScheduled();

  payBillOccurrence(phone.records, bill, '2027-01-15', TODAY);
  setBillOccurrenceSkipped(phone.records, bill, '2027-02-15', true);

  expect(await phone.listFireTimes()).toEqual(['2027-03-15 09:00']);
});

test('Done records the payment of the reminded occurrence', async () => {
  const phone = await RunningPhone.start();
  createBill(phone.records, THREE_TIMES);
  await phone.setTime('2027-01-15T09:00');

  await phone.respond('done');

  expect(selectRecords(phone.state, 'transaction')).toMatchObject([
    { amountCents: 900_00, occurrence: { date: '2027-01-15' } },
  ]);
});

test('Done records nothing for an occurrence that has moved', async () => {
  const phone = await RunningPhone.start();
  const bill = createBill(phone.records, THREE_TIMES);
  await phone.setTime('2027-01-15T09:00');
  phone.records.update('bill', bill.id, { startDate: '2027-01-20' });

  await phone.respond('done');

  expect(selectRecords(phone.state, 'transaction')).toEqual([]);
});
