import {
  createBackup,
  openBackupFile,
  restoreBackup,
  type BackupJobOptions,
  type RestoreRequest,
  type RestoreSummary,
} from '@daykeep/core/backup';
import type { OwnerKeys } from '@daykeep/core/keys';
import type { RecordEntry } from '@daykeep/core/records';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../dev/setUpTestDevice';
import { TEST_KEYS } from '../../dev/testLogins';
import type { Phone } from '../account/phones';
import { createPickedFile } from '../vault/vaultFixtures';

export type BackupPhone = Pick<Phone, 'services' | 'database'>;

/** Offline only, with the test logins' keys. */
export async function createPhone(): Promise<Phone> {
  const services = createFakeServices();
  return { services, ...(await setUpTestDevice(services)) };
}

export async function createBackupBytes(
  phone: BackupPhone,
  { vaultKey }: OwnerKeys = TEST_KEYS,
): Promise<Buffer> {
  const backup = await createBackup(phone, { bundle: phone.database.keys.get().bundle, vaultKey });
  const bytes = Buffer.from(phone.services.fileSystem.readFile(backup.path));
  await backup.remove();
  return bytes;
}

export async function createRestoreRequest(
  phone: Pick<Phone, 'services'>,
  bytes: Uint8Array,
): Promise<RestoreRequest> {
  const { path } = await createPickedFile(phone, bytes);
  return { file: await openBackupFile(phone.services, path), backupKeys: TEST_KEYS };
}

export async function restoreBytes(
  phone: BackupPhone,
  bytes: Uint8Array,
  { deviceKeys, ...options }: BackupJobOptions & { deviceKeys?: OwnerKeys } = {},
): Promise<RestoreSummary> {
  const request = await createRestoreRequest(phone, bytes);
  return restoreBackup(phone, { ...request, deviceKeys }, options);
}

/** Without sync state, and in one order on every phone. */
export function listEntries({ database }: BackupPhone): Omit<RecordEntry, 'pending'>[] {
  return database.store
    .listLoadedEntries()
    .map(({ type, record, isPurged }) => ({ type, record, isPurged }))
    .sort((left, right) => left.record.id.localeCompare(right.record.id));
}

export function listBlobs({ services }: Pick<Phone, 'services'>): Record<string, string> {
  return Object.fromEntries(
    [...services.fileSystem.files]
      .filter(([path]) => path.startsWith('/data/blobs/'))
      .map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
  );
}
