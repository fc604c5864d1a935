import { decryptVaultText, encryptVaultText } from '@daykeep/core/keys';
import { createFileDocument } from '@daykeep/state/vault';
import { createInMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { nodeCryptoService as crypto } from '../../dev/fakes/nodeCryptoService';
import { TEST_KEYS } from '../../dev/testLogins';
import { SimulatedPhone } from '../sync/SimulatedPhone';
import { createPickedFile, readDocumentText } from '../vault/vaultFixtures';
import { createBackupBytes, listEntries, restoreBytes } from './backupFixtures';

const { vaultKey } = TEST_KEYS;

let clock: FakeClock;
let createPhone: () => Promise<SimulatedPhone>;
let source: SimulatedPhone;
let target: SimulatedPhone;
let noteId: string;

async function restoreFromSource(phone = target) {
  return restoreBytes(phone, await createBackupBytes(source));
}

function editNote({ records }: SimulatedPhone, body: string): void {
  clock.advance(1000);
  records.update('note', noteId, { body });
}

function describeNotes(phone: SimulatedPhone): string[] {
  return phone
    .listRecords('note')
    .map(({ body, conflictOfId }) => (conflictOfId === noteId ? `copy: ${body}` : body))
    .sort();
}

beforeEach(async () => {
  clock = new FakeClock();
  const server = createInMemorySyncServer({ clock });
  createPhone = () => SimulatedPhone.create(server, { clock });
  source = await createPhone();
  target = await createPhone();
  noteId = source.records.create('note', { title: 'Trip', body: 'Faro' }).id;
  await source.synchronize();
  await target.synchronize();
});

describe('a note that was edited on the phone and later in the backup', () => {
  beforeEach(() => {
    editNote(target, 'Lisbon');
    editNote(source, 'Porto');
  });

  test('keeps the phone’s text as a conflict copy', async () => {
    const summary = await restoreFromSource();

    expect(describeNotes(target)).toEqual(['Porto', 'copy: Lisbon']);
    expect(summary).toMatchObject({ restoredCount: 1, conflictCopyCount: 1 });
  });

  test('gains nothing from a second restore', async () => {
    const bytes = await createBackupBytes(source);
    await restoreBytes(target, bytes);
    const entries = listEntries(target);

    await restoreBytes(target, bytes);

    expect(listEntries(target)).toEqual(entries);
  });

  test('has one copy when two phones restore over the synced edit', async () => {
    const otherPhone = await createPhone();
    for (const phone of [target, otherPhone]) await phone.synchronize();

    for (const phone of [target, otherPhone]) await restoreFromSource(phone);
    for (const phone of [target, otherPhone, target]) await phone.synchronize();

    expect(describeNotes(target)).toEqual(['Porto', 'copy: Lisbon']);
  });

  test('keeps an edit that only the server had during the restore', async () => {
    await target.synchronize();
    const newPhone = await createPhone();
    await restoreFromSource(newPhone);

    for (const phone of [newPhone, newPhone, target]) await phone.synchronize();

    expect(describeNotes(target)).toEqual(['Porto', 'copy: Lisbon']);
  });
});

describe('no copy is kept of', () => {
  test('a note that was never edited', async () => {
    editNote(source, 'Porto');

    await restoreFromSource();

    expect(describeNotes(target)).toEqual(['Porto']);
  });

  test('a note with the backup’s text', async () => {
    editNote(target, 'Porto');
    editNote(source, 'Porto');
    source.records.update('note', noteId, { pinned: true });

    await restoreFromSource();

    expect(describeNotes(target)).toEqual(['Porto']);
  });

  test('a version that an earlier restore brought', async () => {
    editNote(source, 'Lisbon');
    await restoreFromSource();
    editNote(source, 'Porto');

    await restoreFromSource();

    expect(describeNotes(target)).toEqual(['Porto']);
  });

  test('a task', async () => {
    const { id } = source.records.create('task', { title: 'Pack' });
    await restoreFromSource();
    target.records.update('task', id, { title: 'Pack shoes' });
    clock.advance(1000);
    source.records.update('task', id, { title: 'Pack socks' });

    await restoreFromSource();

    expect(target.listRecords('task')).toMatchObject([{ title: 'Pack socks' }]);
  });
});

test('the copy of a password opens with the vault key', async () => {
  const createFields = (text: string) => ({
    passwordCipher: encryptVaultText(crypto, vaultKey, text),
  });
  const { id } = source.records.create('passwordEntry', createFields('first'));
  await restoreFromSource();
  target.records.update('passwordEntry', id, createFields('second'));
  clock.advance(1000);
  source.records.update('passwordEntry', id, createFields('third'));

  await restoreFromSource();

  const copy = target.listRecords('passwordEntry').find(({ conflictOfId }) => conflictOfId === id);
  expect(decryptVaultText(crypto, vaultKey, copy.passwordCipher)).toBe('second');
});

test('the copy of a document keeps its title and file', async () => {
  const { id } = await createFileDocument(source, await createPickedFile(source));
  await restoreFromSource();
  target.records.update('document', id, { title: 'Old lease' });
  clock.advance(1000);
  source.records.update('document', id, { title: 'New lease' });

  await restoreFromSource();

  const copy = target.listRecords('document').find(({ conflictOfId }) => conflictOfId === id);
  expect([copy.title, await readDocumentText(target, copy)]).toEqual(['Old lease', 'the lease']);
});
