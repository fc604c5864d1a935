import { getRecordDefinition, type RecordType } from '@daykeep/domain/records';
import { getBlobPath, storeBlob, type StorageContext } from '../files';
import { keepConflictCopy, type RecordEntry } from '../records';
import { throwIfAborted } from '../scheduling';
import type { BackupJobOptions } from './BackupJobOptions';
import type { EntryConverter } from './createEntryConverter';
import { applyMergeAction, chooseMergeAction, type MergeAction } from './mergeEntry';
import type { VerifiedBackup } from './verifyBackup';

/** The app creates these by itself, also while a restore runs. */
const UNCOUNTED_TYPES: RecordType[] = ['profile', 'notification'];

/** The first two count the backup's live records. */
export interface RestoreSummary {
  restoredCount: number;
  keptCount: number;
  /** The device's versions that the backup replaced and that were kept as conflict copies. */
  conflictCopyCount: number;
  /** Records that only a later version of the app can read. They were skipped. */
  unreadableCount: number;
}

function getBlobKey(entry: RecordEntry | undefined): string | null {
  return (entry && getRecordDefinition(entry.type).getBlobKey?.(entry.record)) ?? null;
}

/** Each record is one write and follows its blob, so a repeat completes an interrupted merge. */
export async function mergeBackup(
  context: StorageContext,
  backup: VerifiedBackup,
  convertEntry: EntryConverter,
  { signal, onProgress }: BackupJobOptions,
): Promise<RestoreSummary> {
  const { database } = context;
  const { store, blobUploads } = database;
  const summary = { restoredCount: 0, keptCount: 0, conflictCopyCount: 0, unreadableCount: 0 };
  const hasOnlyProfile = store.listLoadedEntries().every(({ type }) => type === 'profile');
  const stepCount = backup.recordFrames.length + backup.framesByBlobKey.size;
  let completedStepCount = 0;
  const reportStep = (): void =>
    onProgress?.('restoring', Math.min(1, ++completedStepCount / stepCount));

  function chooseAction(entry: RecordEntry): MergeAction {
    const localEntry = store.getEntry(entry.record.id);
    // A profile that setup has just created is newer, but holds only the locale's currency.
    const isSetupProfile =
      hasOnlyProfile &&
      localEntry?.type === 'profile' &&
      localEntry.record.createdAt === localEntry.record.updatedAt &&
      localEntry.record.currency !== entry.record.currency;
    return isSetupProfile ? 'supersede' : chooseMergeAction(entry, localEntry);
  }

  function mergeEntry(entry: RecordEntry): void {
    throwIfAborted(signal);
    const action = chooseAction(entry);
    const isLive = !entry.record.deletedAt;
    const blobKey = getBlobKey(entry);
    // Queued first, so that sync never pushes the record ahead of its blob.
    if (blobKey && isLive && action !== 'keep') blobUploads.add(blobKey);
    if (action === 'copy' && keepConflictCopy(store, store.getEntry(entry.record.id), entry.record))
      summary.conflictCopyCount++;
    applyMergeAction(database, entry, action);
    if (isLive && !UNCOUNTED_TYPES.includes(entry.type))
      summary[action === 'keep' ? 'keptCount' : 'restoredCount']++;
  }

  const entriesWithBlobs: { entry: RecordEntry; blobKey: string }[] = [];
  for (const frame of backup.recordFrames) {
    await store.forEachInBatches(await backup.readEntries(frame), (backupEntry) => {
      const entry = convertEntry(backupEntry);
      const blobKey = entry && getBlobKey(entry);
      if (!entry) summary.unreadableCount++;
      else if (blobKey) entriesWithBlobs.push({ entry, blobKey });
      else mergeEntry(entry);
    });
    reportStep();
  }
  for (const { entry, blobKey } of entriesWithBlobs) {
    const isBlobNeeded =
      chooseAction(entry) !== 'keep' || getBlobKey(store.getEntry(entry.record.id)) === blobKey;
    if (isBlobNeeded) await restoreBlob(context, backup, blobKey);
    mergeEntry(entry);
    reportStep();
  }
  return summary;
}

async function restoreBlob(
  { services }: StorageContext,
  backup: VerifiedBackup,
  blobKey: string,
): Promise<void> {
  const { fileSystem } = services;
  const frames = backup.framesByBlobKey.get(blobKey);
  if (!frames || (await fileSystem.exists(getBlobPath(fileSystem, blobKey)))) return;
  await storeBlob(services, blobKey, async (path) => {
    for (const frame of frames) await fileSystem.append(path, await backup.readFrame(frame));
  });
}
