import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { reopenTestDevice, setUpTestDevice } from '../../dev/setUpTestDevice';
// Never regenerate these files: add one for each new format version.
import version1 from './version1.json';
import version2 from './version2.json';

async function createServicesWith(storedValues: Record<string, string>) {
  const services = createFakeServices();
  const { storage } = (await setUpTestDevice(services)).database;
  storage.getAllKeys().forEach((key) => storage.remove(key));
  Object.entries(storedValues).forEach(([key, value]) => storage.set(key, value));
  return services;
}

const summarizeEntries = ({ store }) =>
  store
    .listLoadedEntries()
    .filter(({ type }) => type !== 'profile')
    .map(({ type, record, pending }) => [
      type,
      record.name ?? record.title ?? record.note,
      record.deletedAt ? 'deleted' : 'live',
      pending ? 'pending' : 'synced',
    ])
    .sort();

test.each([
  [1, version1],
  [2, version2],
])('a database of format version %d opens whole', async (_version, storedValues) => {
  const { database } = await reopenTestDevice(await createServicesWith(storedValues));

  expect(summarizeEntries(database)).toEqual([
    ['account', 'Everyday', 'live', 'pending'],
    ['note', 'Ideas', 'live', 'pending'],
    ['task', 'Old task', 'deleted', 'pending'],
    ['transaction', 'Café ☕', 'live', 'pending'],
    ['transaction', 'Rent', 'live', 'synced'],
  ]);
});

test('an opened database of version 1 is marked as version 2', async () => {
  const { database } = await reopenTestDevice(await createServicesWith(version1));

  expect(database.storage.getString('formatVersion')).toBe('2');
});

test('compaction moves the entries of version 1 into pages unchanged', async () => {
  const services = await createServicesWith(version1);
  const { database } = await reopenTestDevice(services);
  const expectedEntries = database.store.listLoadedEntries();
  for (let index = 0; index < 1000; index++) database.records.create('task', { title: 'Filler' });

  await database.store.compactIfDue();

  const { store, storage } = (await reopenTestDevice(services)).database;
  expect(expectedEntries.map(({ record }) => store.getEntry(record.id))).toEqual(expectedEntries);
  expect(storage.getAllKeys().filter((key) => key.startsWith('record/'))).toEqual([
    expect.stringMatching(/^record\/note\//),
  ]);
});
