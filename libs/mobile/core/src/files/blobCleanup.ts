import { getRecordDefinition } from '@daykeep/domain/records';
import type { RecordStore } from '../records';
import { getBlobDirectory, getBlobPath } from './blobFiles';
import type { StorageContext } from './blobTransfers';

/** Deleted records count until their purge, and so does a version that awaits a resend. */
function listReferencedBlobKeys(store: RecordStore): Set<string> {
  const blobKeys = new Set<string>();
  for (const { type, record, pending } of store.listBlobEntries()) {
    const { getBlobKey } = getRecordDefinition(type);
    for (const version of [record, pending?.sentRecord]) {
      const blobKey = version && getBlobKey?.(version);
      if (blobKey) blobKeys.add(blobKey);
    }
  }
  return blobKeys;
}

/** Every record must be loaded. */
export async function removeBlobIfUnreferenced(
  context: StorageContext,
  blobKey: string,
): Promise<void> {
  if (!listReferencedBlobKeys(context.database.store).has(blobKey)) {
    await removeBlob(context, blobKey);
  }
}

/** For use at start only: later, a new blob exists briefly before its record does. */
export async function removeUnreferencedBlobs(context: StorageContext): Promise<void> {
  const { fileSystem } = context.services;
  const directory = getBlobDirectory(fileSystem);
  await fileSystem.createDirectory(directory);
  const fileNames = await fileSystem.listFileNames(directory);
  if (fileNames.length === 0) return;
  const referencedKeys = listReferencedBlobKeys(context.database.store);
  for (const fileName of fileNames) {
    if (!referencedKeys.has(fileName)) await fileSystem.remove(`${directory}/${fileName}`);
  }
}

export async function removeBlob(
  { services: { fileSystem }, database: { blobUploads } }: StorageContext,
  blobKey: string,
): Promise<void> {
  await fileSystem.remove(getBlobPath(fileSystem, blobKey));
  if (blobUploads.has(blobKey)) blobUploads.remove(blobKey);
}
