import type { RecordRepository } from '@daykeep/core/records';
import { createFakeServices, type FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../../../../dev/setUpTestDevice';
import { countDaysUntilPurge, listDeletedItems, restoreDeletedItem } from './deletedItems';

const DAY_MS = 24 * 60 * 60 * 1000;

let services: FakeServices;
let records: RecordRepository;

beforeEach(async () => {
  services = createFakeServices();
  ({ records } = (await setUpTestDevice(services)).database);
});

const listItems = () =>
  listDeletedItems(records.store.listRestorableEntries(), services.clock.now());
const deleteNote = (title: string) => records.remove('note', records.create('note', { title }).id);

test('the latest deletion is listed first', () => {
  deleteNote('First');
  services.clock.advance(1000);
  deleteNote('Second');

  expect(listItems().map(({ record }) => record.title)).toEqual(['Second', 'First']);
});

test('an unticked habit is not listed', () => {
  const habitId = services.crypto.createUuid();
  records.remove('habitCheck', records.create('habitCheck', { habitId, date: '2027-01-12' }).id);

  expect(listItems()).toEqual([]);
});

test('a deletion over 30 days old is not listed', () => {
  deleteNote('Old');
  services.clock.advance(30 * DAY_MS + 1);

  expect(listItems()).toEqual([]);
});

test('restoring a transaction restores its deleted account', async () => {
  const account = records.create('account', { name: 'Cash', openingBalanceCents: 0 });
  const fields = { amountCents: 100, type: 'expense', date: '2027-01-12' } as const;
  records.remove(
    'transaction',
    records.create('transaction', { ...fields, accountId: account.id }).id,
  );
  records.remove('account', account.id);

  for (const item of listItems())
    if (item.type === 'transaction') await restoreDeletedItem(records, item);

  expect(listItems()).toEqual([]);
});

test('restoring a project restores only the tasks that were deleted with it', async () => {
  const projectId = records.create('project', { name: 'Move', color: 'blue' }).id;
  records.remove('task', records.create('task', { title: 'Earlier', projectId }).id);
  services.clock.advance(DAY_MS);
  records.remove('task', records.create('task', { title: 'Pack', projectId }).id);
  records.remove('project', projectId);

  for (const item of listItems())
    if (item.type === 'project') await restoreDeletedItem(records, item);

  expect(listItems().map(({ record }) => record.title)).toEqual(['Earlier']);
});

test.each([
  ['2027-01-12T09:59:00Z', 30],
  ['2027-01-13T10:00:00Z', 29],
  ['2027-02-11T09:59:00Z', 1],
])('at %s, a deletion of 12 January has %i days left', (now, expectedDayCount) => {
  expect(countDaysUntilPurge('2027-01-12T10:00:00.000Z', Date.parse(now))).toBe(expectedDayCount);
});
