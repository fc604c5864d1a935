import { createPurgedEntry } from '@daykeep/core/records';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import {
  createEntries,
  createEntry,
  getId,
  openPartlyLoadedStore,
  openStore,
  writeInBulk,
} from './storeFixtures';

const countKeys = (storage, prefix) =>
  storage.getAllKeys().filter((key) => key.startsWith(prefix)).length;

async function setUpStore(entries, beforeWrite?) {
  const storage = new MemoryKeyValueStore(beforeWrite);
  const store = await openStore(storage);
  await writeInBulk(store, entries);
  return { storage, store };
}

describe('bulk writes', () => {
  test('450 records of one month take three pages', async () => {
    const { storage } = await setUpStore(createEntries(450));

    expect([countKeys(storage, 'page/'), countKeys(storage, 'record/')]).toEqual([3, 0]);
  });

  test('a few records take no page', async () => {
    const { storage } = await setUpStore(createEntries(3));

    expect([countKeys(storage, 'page/'), countKeys(storage, 'record/')]).toEqual([0, 3]);
  });

  test('a page keeps absent, null, nested and look-alike values apart', async () => {
    const entries = [
      createEntry(100, { note: null, splits: [{ amountCents: 1 }] }),
      { ...createEntry(101, { note: '1', amountCents: 1 }), pending: { isSent: true } },
      createEntry(102, { note: 'null', isAdjustment: false, laterField: { a: [0] } }),
    ];
    const { storage } = await setUpStore([...createEntries(50), ...entries]);

    const store = await openStore(storage);

    expect(entries.map(({ record }) => store.getEntry(record.id))).toEqual(entries);
  });

  test('the later of two pages is loaded', async () => {
    const { storage, store } = await setUpStore(createEntries(50, { note: 'first' }));
    await writeInBulk(store, createEntries(50, { note: 'second' }));

    const reopenedStore = await openStore(storage);

    expect(reopenedStore.getEntry(getId(7)).record.note).toBe('second');
  });

  test('a write is readable within its slice', async () => {
    const { store } = await setUpStore([]);
    let note;

    await store.forEachInBatches([0], (index) => {
      store.writeEntry(createEntry(index, { note: 'Rent' }));
      note = store.getEntry(getId(index)).record.note;
    });

    expect(note).toBe('Rent');
  });

  test('records that cannot be stored are not kept in memory', async () => {
    let isDiskFull = false;
    const { store } = await setUpStore([], () => {
      if (isDiskFull) throw new Error('disk full');
    });
    isDiskFull = true;

    await expect(writeInBulk(store, createEntries(50))).rejects.toThrow('disk full');

    expect(store.listLoadedEntries()).toEqual([]);
  });

  test('a delete is stored after the writes that precede it', async () => {
    const { storage, store } = await setUpStore([createEntry(100)]);
    const deletedEntry = createEntry(100, { deletedAt: '2027-01-12T10:00:00.000Z' });

    await writeInBulk(store, [...createEntries(50), deletedEntry]);

    expect(storage.getAllKeys().at(-1)).toBe(`record/transaction/deleted/${getId(100)}`);
  });
});

describe('before every record is loaded', () => {
  test('a record is read from its latest page', async () => {
    const { storage, store } = await setUpStore(createEntries(50, { note: 'first' }));
    await writeInBulk(store, createEntries(50, { note: 'second' }));

    const reopenedStore = await openPartlyLoadedStore(storage);

    expect(reopenedStore.getEntry(getId(7)).record.note).toBe('second');
  });

  test('a record that was moved out of this month is not loaded from its old page', async () => {
    const { storage, store } = await setUpStore(createEntries(50, { date: '2027-01-03' }));
    store.writeEntry(createEntry(7, { date: '2026-11-30' }));

    const reopenedStore = await openPartlyLoadedStore(storage);

    expect(reopenedStore.getLoadedEntry(getId(7))).toBeUndefined();
  });

  test('compaction waits', async () => {
    const { storage } = await setUpStore(createEntries(50));
    const expectedKeys = storage.getAllKeys();

    await (await openPartlyLoadedStore(storage)).compactIfDue();

    expect(storage.getAllKeys()).toEqual(expectedKeys);
  });
});

describe('compaction', () => {
  test('leaves one version of each record', async () => {
    const { storage, store } = await setUpStore(createEntries(50, { note: 'first' }));
    await writeInBulk(store, createEntries(50, { note: 'second' }));
    store.writeEntry(createEntry(7, { note: 'third' }));

    await store.compactIfDue();

    expect(storage.getAllKeys()).toEqual([expect.stringMatching(/^page\/transaction\/2026-12\//)]);
  });

  test('keeps a bulk edit that is made while it runs', async () => {
    const { storage, store } = await setUpStore(createEntries(50, { note: 'first' }));
    await writeInBulk(store, createEntries(50, { note: 'second' }));

    await Promise.all([
      store.compactIfDue(),
      writeInBulk(store, createEntries(50, { note: 'third' })),
    ]);

    expect((await openStore(storage)).getEntry(getId(7)).record.note).toBe('third');
  });

  test('does not rewrite a compact partition', async () => {
    const { storage, store } = await setUpStore(createEntries(250));
    const expectedKeys = storage.getAllKeys().filter((key) => key.startsWith('page/'));

    await store.compactIfDue();

    expect(storage.getAllKeys()).toEqual(expectedKeys);
  });

  test.each([
    [999, 999],
    [1000, 0],
  ])('after %d single edits and a restart leaves %d unpaged', async (count, expectedCount) => {
    const { storage, store } = await setUpStore([]);
    createEntries(count).forEach((entry) => store.writeEntry(entry));

    await (await openStore(storage)).compactIfDue();

    expect(countKeys(storage, 'record/')).toBe(expectedCount);
  });

  test('erases the text of a purged record, also after a restart', async () => {
    const { storage, store } = await setUpStore([
      ...createEntries(50),
      createEntry(100, { note: 'private' }),
    ]);
    await store.compactIfDue();
    const { record } = createEntry(100, { deletedAt: '2027-01-12T10:00:00.000Z' });
    store.writeEntry(createPurgedEntry('transaction', record));

    await (await openStore(storage)).compactIfDue();

    expect([...storage.values.values()].join()).not.toContain('private');
  });

  test.each(['note', 'document', 'passwordEntry'])('leaves every %s unpaged', async (type) => {
    const entries = createEntries(50).map((entry) => ({ ...entry, type }));
    const { storage, store } = await setUpStore([...entries, ...createEntries(150).slice(50)]);

    await store.compactIfDue();

    expect(countKeys(storage, `record/${type}/`)).toBe(50);
  });
});
