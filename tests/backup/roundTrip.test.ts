import { createBackup, openBackupStatus, restoreToNewDatabase } from '@daykeep/core/backup';
import { completeSetup } from '@daykeep/core/database';
import { openDevice } from '@daykeep/core/device';
import { createPlaintextCopy, createFileDocument } from '@daykeep/state/vault';
import { RECORD_TYPES } from '@daykeep/domain/records';
import { randomBytes } from 'node:crypto';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { TEST_KEY_BUNDLE, TEST_KEYS, TEST_PIN } from '../../dev/testLogins';
import { FakeAccountServer } from '../account/FakeAccountServer';
import { createAccountPhone, listRecords, restartPhone, type Phone } from '../account/phones';
import { createPickedFile, listFilePaths } from '../vault/vaultFixtures';
import {
  createBackupBytes,
  createPhone,
  createRestoreRequest,
  listBlobs,
  listEntries,
  restoreBytes,
} from './backupFixtures';

const BACKUP_KEYS = { bundle: TEST_KEY_BUNDLE, vaultKey: TEST_KEYS.vaultKey };
const REMOTE_FILE = { kind: 'file', sizeBytes: 9, locked: false } as const;

async function createPhoneWithEveryType(): Promise<Phone> {
  const services = createFakeServices();
  await loadSampleData(services, { includeRecords: true });
  const phone = await restartPhone({ services });
  const { records } = phone.database;
  const bill = records.create('bill', {
    title: 'Rent',
    type: 'expense',
    amountCents: 90_000,
    accountId: services.crypto.createUuid(),
    startDate: '2027-01-01',
    repeatRule: 'FREQ=MONTHLY',
  });
  records.create('billSkip', { billId: bill.id, date: '2027-02-01' });
  records.create('assistantMessage', { role: 'user', text: 'Café ☕', intent: 'free' });
  records.remove('note', records.create('note', { title: 'Deleted' }).id);
  return phone;
}

async function setUpFromBackup(bytes: Uint8Array): Promise<Phone> {
  const services = createFakeServices();
  const device = await openDevice(services);
  const request = await createRestoreRequest({ services }, bytes);
  const { database } = await restoreToNewDatabase(services, device, request);
  await completeSetup(services, device, {
    pin: TEST_PIN,
    timeoutMin: 5,
    bundle: TEST_KEY_BUNDLE,
    syncKey: TEST_KEYS.syncKey,
    signIn: null,
    areKeysNew: false,
    restoredDatabase: database,
  });
  return restartPhone({ services });
}

test('a fresh install gets every record type and every blob unchanged', async () => {
  const source = await createPhoneWithEveryType();

  const target = await setUpFromBackup(await createBackupBytes(source));

  expect(new Set(listEntries(target).map(({ type }) => type))).toEqual(new Set(RECORD_TYPES));
  expect(listEntries(target)).toEqual(listEntries(source));
  expect(listBlobs(target)).toEqual(listBlobs(source));
});

test('a locked file of several chunks is restored byte for byte', async () => {
  const source = await createPhone();
  const content = randomBytes(2.5 * 1024 * 1024);
  const file = await createPickedFile(source, content);
  const document = await createFileDocument(source, file, { locked: true }, TEST_KEYS.vaultKey);

  const target = await setUpFromBackup(await createBackupBytes(source));

  const copy = await createPlaintextCopy(target, document, TEST_KEYS.vaultKey);
  expect(content.equals(target.services.fileSystem.readFile(copy.path))).toBe(true);
});

test('records that fill several frames are all restored', async () => {
  const source = await createPhone();
  for (let index = 0; index < 1500; index++) {
    source.database.records.create('task', { title: `Task ${index}` });
  }

  const target = await setUpFromBackup(await createBackupBytes(source));

  expect(listRecords(target, 'task')).toHaveLength(1500);
});

test('a phone set up from a backup counts it as its last backup', async () => {
  const source = await createPhone();
  source.services.clock.setTime('2027-01-05T10:00:00Z');

  const target = await setUpFromBackup(await createBackupBytes(source));

  const { lastBackupAt } = openBackupStatus(target.database.storage).get();
  expect(lastBackupAt).toBe(Date.parse('2027-01-05T10:00:00Z'));
});

test('a failed restore leaves a fresh install without a database', async () => {
  const source = await createPhone();
  await createFileDocument(source, await createPickedFile(source));
  const services = createFakeServices();
  const device = await openDevice(services);
  const request = await createRestoreRequest({ services }, await createBackupBytes(source));
  services.fileSystem.isDiskFull = true;

  await expect(restoreToNewDatabase(services, device, request)).rejects.toThrow('ENOSPC');

  expect(Object.keys(services.keyValueStore.dumpInstances())).toEqual(['device']);
});

test('a backup shows no title, record type or id', async () => {
  const phone = await createPhone();
  const { id } = phone.database.records.create('note', { title: 'Surprise party' });

  const text = (await createBackupBytes(phone)).toString('latin1');

  expect(text).not.toMatch(new RegExp(`Surprise party|"note"|${id}`));
});

test('a backup names every file that it cannot download', async () => {
  const phone = await createAccountPhone(new FakeAccountServer());
  for (const title of ['Lease', 'Passport']) {
    const blobKey = phone.services.crypto.createUuid();
    phone.database.records.create('document', { ...REMOTE_FILE, title, blobKey });
  }
  phone.services.networkMonitor.setConnected(false);

  await expect(createBackup(phone, BACKUP_KEYS)).rejects.toMatchObject({
    documentTitles: ['Lease', 'Passport'],
    reason: 'offline',
  });
});

test('a deleted document whose file is absent does not stop a backup', async () => {
  const phone = await createPhone();
  const { records } = phone.database;
  const blobKey = phone.services.crypto.createUuid();
  records.remove(
    'document',
    records.create('document', { ...REMOTE_FILE, title: 'Old', blobKey }).id,
  );

  const summary = await restoreBytes(await createPhone(), await createBackupBytes(phone));

  expect(summary).toEqual({
    restoredCount: 0,
    keptCount: 0,
    conflictCopyCount: 0,
    unreadableCount: 0,
  });
});

test('a cancelled backup leaves no file', async () => {
  const phone = await createPhone();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createBackup(phone, BACKUP_KEYS, options)).rejects.toThrow('aborted');

  expect(listFilePaths(phone)).toEqual([]);
});
