import { replaceKeyBundle } from '@daykeep/core/database';
import { decryptVaultText, encryptVaultText, signKeyBundle } from '@daykeep/core/keys';
import type { Profile } from '@daykeep/domain/profile';
import { createFileDocument } from '@daykeep/state/vault';
import { nodeCryptoService as crypto } from '../../dev/fakes/nodeCryptoService';
import { TEST_KEY_BUNDLE, TEST_KEYS } from '../../dev/testLogins';
import { FakeAccountServer } from '../account/FakeAccountServer';
import {
  createOfflinePhone,
  listRecords,
  OTHER_KEY_BUNDLE,
  OTHER_KEYS,
  restartPhone,
  type Phone,
} from '../account/phones';
import { createPickedFile, readDocumentText } from '../vault/vaultFixtures';
import {
  createBackupBytes,
  createPhone,
  listBlobs,
  listEntries,
  restoreBytes,
} from './backupFixtures';

let source: Phone;

beforeEach(async () => {
  source = await createPhone();
});

function listNoteTitles(phone: Phone): string[] {
  return listRecords(phone, 'note')
    .map(({ title }) => title)
    .sort();
}

function createPasswordEntry({ database }: Phone): string {
  const passwordCipher = encryptVaultText(crypto, TEST_KEYS.vaultKey, 'hunter2');
  return database.records.create('passwordEntry', { passwordCipher }).id;
}

function readPasswordWithOtherKey({ database }: Phone, id: string): string {
  const passwordCipher = database.records.get('passwordEntry', id)?.passwordCipher ?? '';
  return decryptVaultText(crypto, OTHER_KEYS.vaultKey, passwordCipher);
}

describe('with the same keys', () => {
  test('a newer live record stays', async () => {
    const { id } = source.database.records.create('note', { title: 'Old' });
    const bytes = await createBackupBytes(source);
    source.database.records.update('note', id, { title: 'New' });

    const summary = await restoreBytes(source, bytes);

    expect(listNoteTitles(source)).toEqual(['New']);
    expect(summary).toEqual({
      restoredCount: 0,
      keptCount: 1,
      conflictCopyCount: 0,
      unreadableCount: 0,
    });
  });

  test('a later backup replaces what an earlier one restored', async () => {
    const target = await createPhone();
    target.services.clock.advance(60_000);
    const { id } = source.database.records.create('note', { title: 'Old' });
    await restoreBytes(target, await createBackupBytes(source));
    source.database.records.update('note', id, { title: 'New' });

    await restoreBytes(target, await createBackupBytes(source));

    expect(listNoteTitles(target)).toEqual(['New']);
  });

  test('a delete in the backup leaves a live record alone', async () => {
    const target = await createPhone();
    const { id } = source.database.records.create('note', { title: 'Ideas' });
    await restoreBytes(target, await createBackupBytes(source));
    source.database.records.remove('note', id);

    await restoreBytes(target, await createBackupBytes(source));

    expect(listNoteTitles(target)).toEqual(['Ideas']);
  });

  test('a second restore after reviving a record changes nothing', async () => {
    const { id } = source.database.records.create('note', { title: 'Ideas' });
    const bytes = await createBackupBytes(source);
    source.database.records.remove('note', id);
    await restoreBytes(source, bytes);
    const entries = listEntries(source);

    await restoreBytes(source, bytes);

    expect(listEntries(source)).toEqual(entries);
  });

  test('a restored blob is queued for upload', async () => {
    const target = await createPhone();
    const { blobKey } = await createFileDocument(source, await createPickedFile(source));

    await restoreBytes(target, await createBackupBytes(source));

    expect(target.database.blobUploads.list()).toEqual([blobKey]);
  });

  test('a record of an unknown type is counted and skipped', async () => {
    const record = source.database.records.create('note', { title: 'Ideas' });
    const listLoadedEntries = (): unknown[] => [{ type: 'recipe', record }];
    const laterVersion = {
      ...source,
      database: { ...source.database, store: { listLoadedEntries } },
    };
    const bytes = await createBackupBytes(laterVersion as unknown as Phone);

    const summary = await restoreBytes(await createPhone(), bytes);

    expect(summary).toEqual({
      restoredCount: 0,
      keptCount: 0,
      conflictCopyCount: 0,
      unreadableCount: 1,
    });
  });

  test('a restore that a full disk stopped is completed by a repeat after a restart', async () => {
    source.database.records.create('note', { title: 'Ideas' });
    const document = await createFileDocument(source, await createPickedFile(source));
    const bytes = await createBackupBytes(source);
    const failingPhone = await createPhone();
    const { fileSystem } = failingPhone.services;
    const onProgress = (): void => void (fileSystem.isDiskFull = true);
    await expect(restoreBytes(failingPhone, bytes, { onProgress })).rejects.toThrow('ENOSPC');
    expect(listRecords(failingPhone, 'document')).toEqual([]);
    fileSystem.isDiskFull = false;
    const target = await restartPhone(failingPhone);

    const summary = await restoreBytes(target, bytes);

    expect(summary).toEqual({
      restoredCount: 1,
      keptCount: 1,
      conflictCopyCount: 0,
      unreadableCount: 0,
    });
    expect(await readDocumentText(target, document)).toBe('the lease');
  });

  test('cancelling during the check changes nothing', async () => {
    await createFileDocument(source, await createPickedFile(source));
    const target = await createPhone();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const restore = restoreBytes(target, await createBackupBytes(source), options);

    await expect(restore).rejects.toThrow('aborted');
    expect([listRecords(target, 'document'), listBlobs(target)]).toEqual([[], {}]);
  });
});

describe('with other keys', () => {
  const options = { deviceKeys: OTHER_KEYS };
  let target: Phone;

  beforeEach(async () => {
    target = await createOfflinePhone(new FakeAccountServer());
  });

  test('the device’s keys are required', async () => {
    await expect(restoreBytes(target, await createBackupBytes(source))).rejects.toThrow(
      'deviceKeys',
    );
  });

  test('passwords and locked files open with the device’s vault key', async () => {
    const passwordId = createPasswordEntry(source);
    const file = await createPickedFile(source);
    await createFileDocument(source, file, { locked: true }, TEST_KEYS.vaultKey);

    await restoreBytes(target, await createBackupBytes(source), options);

    const texts = listRecords(target, 'document').map((document) =>
      readDocumentText(target, document, OTHER_KEYS.vaultKey),
    );
    expect(await Promise.all(texts)).toEqual(['the lease']);
    expect(readPasswordWithOtherKey(target, passwordId)).toBe('hunter2');
  });

  test('derived ids and references to them follow the device’s sync key', async () => {
    const fields = { title: 'Choir', allDay: true, startAt: '2027-01-12', endAt: '2027-01-12' };
    const series = source.database.records.create('event', { ...fields, importUid: 'choir' });
    const occurrence = { seriesId: series.id, startAt: '2027-01-19' };
    source.database.records.create('event', { ...fields, occurrence });

    await restoreBytes(target, await createBackupBytes(source), options);

    const { records } = target.database;
    const seriesId = records.deriveId('event', ['choir']);
    const event = records.get('event', records.deriveId('event', [seriesId, '2027-01-19']));
    expect(event?.occurrence).toEqual({ seriesId, startAt: '2027-01-19' });
  });

  test('a second restore adds nothing', async () => {
    createPasswordEntry(source);
    source.database.records.create('habitCheck', {
      habitId: crypto.createUuid(),
      date: '2027-01-12',
    });
    const bytes = await createBackupBytes(source);
    await restoreBytes(target, bytes, options);
    const entries = listEntries(target);

    await restoreBytes(target, bytes, options);

    expect(listEntries(target)).toEqual(entries);
  });

  test.each([
    { isPhoneInUse: false, expectedCurrency: 'JPY' },
    { isPhoneInUse: true, expectedCurrency: 'EUR' },
  ])('the currency is $expectedCurrency when isPhoneInUse is $isPhoneInUse', async (testCase) => {
    source.database.records.create('profile', { currency: 'JPY' });
    target.services.clock.advance(60_000);
    const [profile] = listRecords(target, 'profile');
    const time = new Date(target.services.clock.now()).toISOString();
    target.database.store.writeEntry({
      type: 'profile',
      record: { ...(profile as Profile), currency: 'EUR', createdAt: time, updatedAt: time },
    });
    if (testCase.isPhoneInUse) target.database.records.create('note', { title: 'Ideas' });

    await restoreBytes(target, await createBackupBytes(source), options);

    expect(listRecords(target, 'profile')).toMatchObject([{ currency: testCase.expectedCurrency }]);
  });

  test('bundles that a reset replaced come along', async () => {
    const replacedBundle = { ...OTHER_KEY_BUNDLE, vaultKeyId: crypto.createUuid() };
    source.database.keys.update({ replacedBundles: [replacedBundle] });

    await restoreBytes(target, await createBackupBytes(source), options);

    expect(target.database.keys.get().replacedBundles).toEqual([replacedBundle]);
  });
});

test('after a password reset, kept and revived passwords open with the new vault key', async () => {
  const { keys, records } = source.database;
  const ids = [createPasswordEntry(source), createPasswordEntry(source)] as const;
  const bytes = await createBackupBytes(source);
  records.remove('passwordEntry', ids[0]);
  const resetBundle = { ...TEST_KEY_BUNDLE, vaultKeyId: OTHER_KEYS.vaultKey.id, revision: 2 };
  keys.update(replaceKeyBundle(keys.get(), signKeyBundle(crypto, TEST_KEYS.syncKey, resetBundle)));

  await restoreBytes(source, bytes, {
    deviceKeys: { ...TEST_KEYS, vaultKey: OTHER_KEYS.vaultKey },
  });

  expect(ids.map((id) => readPasswordWithOtherKey(source, id))).toEqual(['hunter2', 'hunter2']);
});
