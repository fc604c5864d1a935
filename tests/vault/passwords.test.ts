import { createSecretKey } from '@daykeep/core/keys';
import { findReplacedKeyRecords, recoverRecords } from '@daykeep/core/vault';
import {
  addPasswordEntry,
  checkPasswords,
  filterPasswordEntries,
  loadPasswordEntries,
  savePasswordEdits,
  type DecryptedEntry,
} from '@daykeep/state/passwords';
import { createFileDocument } from '@daykeep/state/vault';
import type { SimulatedPhone } from '../sync/SimulatedPhone';
import {
  createPhones,
  createPickedFile,
  getOnlyRecord,
  readDocumentText,
  vaultKey,
} from './vaultFixtures';

let phone: SimulatedPhone;
let otherPhone: SimulatedPhone;
beforeEach(async () => {
  [phone, otherPhone] = await createPhones();
});

function loadEntries(source = phone, key = vaultKey) {
  return loadPasswordEntries(source.services.crypto, key, source.listRecords('passwordEntry'));
}

const getTitles = (entries: DecryptedEntry[]) => entries.map(({ content }) => content.title);

test('a password is stored exactly, spaces included', async () => {
  addPasswordEntry(phone.database, vaultKey, { title: 'Bank', password: ' a,"b"\\c ' });

  expect((await loadEntries())[0].content.password).toBe(' a,"b"\\c ');
});

test('an entry without a title is refused', () => {
  expect(() => addPasswordEntry(phone.database, vaultKey, { title: ' ' })).toThrow(
    'Give the password a title.',
  );
});

test('saving an unchanged entry writes nothing', async () => {
  const record = addPasswordEntry(phone.database, vaultKey, { title: 'Bank', password: 'first' });
  const [entry] = await loadEntries();

  savePasswordEdits(phone.database, vaultKey, entry, { password: 'first', title: 'Bank' });

  expect(getOnlyRecord(phone, 'passwordEntry')).toBe(record);
});

test('the list is ordered by title, whatever its case and accents', async () => {
  for (const title of ['Zoo', 'école', 'Bank 2', 'bank'])
    addPasswordEntry(phone.database, vaultKey, { title });

  expect(getTitles(await loadEntries())).toEqual(['bank', 'Bank 2', 'école', 'Zoo']);
});

test('a search matches the username and the site, but not the password or the note', async () => {
  addPasswordEntry(phone.database, vaultKey, { title: 'A', username: 'north' });
  addPasswordEntry(phone.database, vaultKey, { title: 'B', site: 'https://north.example' });
  addPasswordEntry(phone.database, vaultKey, { title: 'C', password: 'north', note: 'north' });

  expect(getTitles(filterPasswordEntries(await loadEntries(), 'North'))).toEqual(['A', 'B']);
});

test('the check finds weak and reused passwords, and skips empty ones', async () => {
  const passwordsByTitle = { A: 'Zt5&nQ8w-Jc3', B: 'Zt5&nQ8w-Jc3', C: 'letmein', D: '', E: '' };
  for (const [title, password] of Object.entries(passwordsByTitle)) {
    addPasswordEntry(phone.database, vaultKey, { title, password });
  }

  const { weakEntries, reusedGroups } = await checkPasswords(await loadEntries());

  expect(getTitles(weakEntries)).toEqual(['C']);
  expect(reusedGroups.map(getTitles)).toEqual([['A', 'B']]);
});

describe('an entry edited on two phones', () => {
  async function synchronizePhones(): Promise<void> {
    for (const source of [phone, otherPhone, phone]) await source.synchronize();
  }

  beforeEach(async () => {
    addPasswordEntry(phone.database, vaultKey, { title: 'Bank', password: 'first' });
    await synchronizePhones();
    savePasswordEdits(phone.database, vaultKey, (await loadEntries())[0], {
      password: 'from A',
    });
    const [otherEntry] = await loadEntries(otherPhone);
    savePasswordEdits(otherPhone.database, vaultKey, otherEntry, { password: 'from B' });
    await synchronizePhones();
  });

  test('keeps both versions on both', async () => {
    for (const source of [phone, otherPhone]) {
      const entries = await loadEntries(source);
      expect(entries.map(({ content }) => content.password).sort()).toEqual(['from A', 'from B']);
      expect(entries.filter(({ record }) => record.conflictOfId)).toHaveLength(1);
    }
  });

  test('has no mark on either once the copy is kept', async () => {
    const copy = phone.listRecords('passwordEntry').find(({ conflictOfId }) => conflictOfId);

    phone.records.update('passwordEntry', copy.id, { conflictOfId: undefined });
    await synchronizePhones();

    const marks = otherPhone.listRecords('passwordEntry').map(({ conflictOfId }) => conflictOfId);
    expect(marks).toEqual([undefined, undefined]);
  });
});

test('what a replaced vault key encrypted is counted, then recovered with that key', async () => {
  const currentKey = createSecretKey(phone.services.crypto);
  addPasswordEntry(phone.database, vaultKey, { title: 'Earlier' });
  addPasswordEntry(phone.database, currentKey, { title: 'Later' });
  await createFileDocument(phone, await createPickedFile(phone), { locked: true }, vaultKey);
  const records = findReplacedKeyRecords(
    phone.listRecords('passwordEntry'),
    phone.listRecords('document'),
    currentKey.id,
  );
  expect(records.map(({ type }) => type)).toEqual(['passwordEntry', 'document']);

  await recoverRecords(phone.database, records, { replacedKey: vaultKey, currentKey });

  expect(getTitles(await loadEntries(phone, currentKey))).toEqual(['Earlier', 'Later']);
  expect(await readDocumentText(phone, getOnlyRecord(phone, 'document'), currentKey)).toBe(
    'the lease',
  );
});
