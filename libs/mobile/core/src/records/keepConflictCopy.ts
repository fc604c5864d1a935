import {
  getRecordDefinition,
  getRecordFields,
  type AnyRecord,
  type RecordFields,
} from '@daykeep/domain/records';
import areDeeplyEqual from 'fast-deep-equal';
import type { RecordEntry } from './recordEntry';
import { getPendingStateAfterEdit } from './RecordRepository';
import type { RecordStore } from './RecordStore';

/** Leaves out the fields that only organize a record. */
function getContentFields(record: AnyRecord): RecordFields {
  const { pinned, folderId, conflictOfId, ...contentFields } = getRecordFields(record);
  return contentFields;
}

/** Versions have no ancestry, so any edit of `entry` may be one that `backupRecord` lacks. */
function mayHoldOtherEdits({ record, pending }: RecordEntry, backupRecord: AnyRecord): boolean {
  const isFirstVersion = record.updatedAt === backupRecord.createdAt;
  if (record.deletedAt || isFirstVersion || pending?.isFromBackup) return false;
  return !areDeeplyEqual(getContentFields(record), getContentFields(backupRecord));
}

/**
 * Call it before `backupRecord` replaces `entry`. Returns whether it wrote a copy. As on the
 * server, the copy's id is the replaced `versionId`, so no version is copied twice.
 */
export function keepConflictCopy(
  store: RecordStore,
  entry: RecordEntry | null | undefined,
  backupRecord: AnyRecord,
): boolean {
  if (!entry || !getRecordDefinition(entry.type).keepsConflictCopies) return false;
  const { type, record } = entry;
  if (!mayHoldOtherEdits(entry, backupRecord) || store.getEntry(record.versionId)) return false;
  const copy = { ...record, id: record.versionId, conflictOfId: record.id };
  store.writeEntry({ type, record: copy, pending: getPendingStateAfterEdit(undefined) });
  return true;
}
