import { MemoryKeyValueStore } from '../../../../../dev/fakes/MemoryKeyValueStore';
import { RecordStore } from './RecordStore';

const ID = '66666666-6666-4666-8666-666666666666';
const TODAY = '2027-01-12';

const createEntry = (date, updatedAt = '2027-01-12T09:00:00.000Z') => ({
  type: 'transaction',
  record: { id: ID, date, updatedAt, deletedAt: null },
});

async function openStore(storage) {
  const store = new RecordStore(storage);
  await store.loadInitialRecords(TODAY);
  return store;
}

function createStorageWith(...entries) {
  const storage = new MemoryKeyValueStore();
  entries.forEach((entry) => new RecordStore(storage).writeEntry(entry));
  return storage;
}

test.each([
  ['2027-01-03', true],
  ['2026-12-31', false],
])('a transaction of %s is loaded for Home: %s', async (date, isExpectedLoaded) => {
  const store = await openStore(createStorageWith(createEntry(date)));

  expect(store.getLoadedEntry(ID) !== undefined).toBe(isExpectedLoaded);
});

test('moving a record to another partition leaves one key', async () => {
  const storage = createStorageWith(createEntry('2026-12-31'));

  (await openStore(storage)).writeEntry(createEntry('2027-01-03'));

  expect(storage.getAllKeys()).toEqual([`record/transaction/2027-01/${ID}`]);
});

test('the later version survives a crash in the middle of a move', async () => {
  const storage = createStorageWith(
    createEntry('2026-12-31', '2027-01-12T10:00:00.000Z'),
    createEntry('2027-01-03', '2027-01-12T09:00:00.000Z'),
  );

  await openStore(storage);

  expect(storage.getAllKeys()).toEqual([`record/transaction/2026-12/${ID}`]);
});

test('a record that is edited before it has loaded is reported once', async () => {
  const store = await openStore(createStorageWith(createEntry('2026-12-31')));
  const changes = [];
  store.subscribe((batch) => changes.push(...batch));

  store.writeEntry(createEntry('2026-12-30'));
  await store.loadRemainingRecords();

  expect(changes.map(({ previous, next }) => [previous, next.date])).toEqual([
    [undefined, '2026-12-30'],
  ]);
});

test('a record that has not loaded is read from storage', async () => {
  const store = await openStore(createStorageWith(createEntry('2026-12-31')));

  expect(store.getEntry(ID).record.date).toBe('2026-12-31');
});

test.each([
  ['2026-11-30', '2026-12-31'],
  ['2026-12-31', '2026-11-30'],
])('of two deferred versions, %s stored before %s, the later survives', async (...dates) => {
  const storage = createStorageWith(...dates.map((date) => createEntry(date, date)));
  const store = await openStore(storage);

  await store.loadRemainingRecords();

  expect(storage.getAllKeys()).toEqual([`record/transaction/2026-12/${ID}`]);
  expect(store.getLoadedEntry(ID).record.date).toBe('2026-12-31');
});

test('a record that is moved before it has loaded keeps its new version', async () => {
  const store = await openStore(createStorageWith(createEntry('2026-12-31')));

  store.writeEntry(createEntry('2026-11-30'));
  await store.loadRemainingRecords();

  expect(store.listLoadedEntries().map(({ record }) => record.date)).toEqual(['2026-11-30']);
});
