import { parseRecordFields, isRecordType, type AnyRecord } from '@daykeep/domain/records';
import { createRecordRekeyer } from '../account';
import type { OwnerKeys } from '../keys';
import type { CryptoService } from '../platform';
import { createPurgedEntry, isDerivedRecordId, type RecordEntry } from '../records';
import { forEachInSlices } from '../scheduling';
import type { BackupEntry } from './payloads';
import type { VerifiedBackup } from './verifyBackup';

/** Returns null for an entry that this version of the app cannot read. */
export type EntryConverter = (entry: BackupEntry) => RecordEntry | null;

/** Validates the entries of `backup`, and re-keys them when `deviceKeys` is given. */
export async function createEntryConverter(
  crypto: CryptoService,
  backup: VerifiedBackup,
  backupKeys: OwnerKeys,
  deviceKeys: OwnerKeys | undefined,
): Promise<EntryConverter> {
  if (!deviceKeys) return parseEntry;
  const derivedEntries =
    deviceKeys.syncKey.id === backupKeys.syncKey.id ? null : await loadDerivedEntries(backup);
  const rekeyRecord = createRecordRekeyer(crypto, backupKeys, deviceKeys, (id) =>
    derivedEntries?.get(id),
  );
  return (backupEntry) => {
    const entry = parseEntry(backupEntry);
    return entry && !entry.isPurged ? { type: entry.type, record: rekeyRecord(entry) } : entry;
  };
}

function parseEntry({ type, record, isPurged }: BackupEntry): RecordEntry | null {
  if (!isRecordType(type)) return null;
  if (isPurged) return createPurgedEntry(type, record);
  // Record schemas keep unknown fields, so the metadata passes through.
  const { success, data } = parseRecordFields(type, record);
  return success ? { type, record: data as AnyRecord } : null;
}

/** A reference can precede its target in the file, so the targets are read first. */
async function loadDerivedEntries(backup: VerifiedBackup): Promise<Map<string, RecordEntry>> {
  const entriesById = new Map<string, RecordEntry>();
  for (const frame of backup.recordFrames) {
    await forEachInSlices(await backup.readEntries(frame), (backupEntry) => {
      const entry = isDerivedRecordId(backupEntry.record.id) && parseEntry(backupEntry);
      if (entry && !entry.isPurged) entriesById.set(entry.record.id, entry);
    });
  }
  return entriesById;
}
