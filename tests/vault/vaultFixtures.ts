import type { PickedFile } from '@daykeep/core/platform';
import type { SecretKey } from '@daykeep/core/keys';
import type { RecordOf, RecordType } from '@daykeep/domain/records';
import type { DocumentFormValues, VaultDocument } from '@daykeep/domain/vault';
import { createPlaintextCopy } from '@daykeep/state/vault';
import { createInMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { TEST_KEYS } from '../../dev/testLogins';
import { SimulatedPhone } from '../sync/SimulatedPhone';

export const { vaultKey } = TEST_KEYS;

export async function createPhones(): Promise<[SimulatedPhone, SimulatedPhone]> {
  const clock = new FakeClock();
  const server = createInMemorySyncServer({ clock });
  return [
    await SimulatedPhone.create(server, { clock }),
    await SimulatedPhone.create(server, { clock }),
  ];
}

export function createFormValues(changes: Partial<DocumentFormValues> = {}): DocumentFormValues {
  return {
    title: 'Passport',
    text: 'first',
    folderId: null,
    locked: false,
    expiryDate: null,
    ...changes,
  };
}

export async function createPickedFile(
  { services }: Pick<SimulatedPhone, 'services'>,
  content: string | Uint8Array = 'the lease',
): Promise<PickedFile> {
  const { fileSystem, crypto } = services;
  const path = `${fileSystem.temporaryDirectory}/${crypto.createUuid()}`;
  await fileSystem.createDirectory(fileSystem.temporaryDirectory);
  await fileSystem.append(path, Buffer.from(content));
  return { path, name: 'Lease.pdf', mimeType: 'application/pdf' };
}

export async function readDocumentText(
  phone: Pick<SimulatedPhone, 'services' | 'database'>,
  document: VaultDocument,
  key: SecretKey | null = vaultKey,
): Promise<string> {
  const copy = await createPlaintextCopy(phone, document, key);
  const text = Buffer.from(phone.services.fileSystem.readFile(copy.path)).toString();
  await copy.remove();
  return text;
}

export function getOnlyRecord<Type extends RecordType>(
  phone: SimulatedPhone,
  type: Type,
): RecordOf<Type> {
  const [record, ...otherRecords] = phone.listRecords(type);
  if (!record || otherRecords.length > 0) throw new Error(`expected exactly one ${type} record`);
  return record;
}

export function listFilePaths({ services }: Pick<SimulatedPhone, 'services'>): string[] {
  return [...services.fileSystem.files.keys()];
}
