import { getRecordPartition, type AnyRecord, type RecordType } from '@daykeep/domain/records';

/** Present until the server acknowledges the entry's current version. */
export interface PendingState {
  /** The server's version that the local edits started from. */
  baseVersionId: string | null;
  baseUpdatedAt: string | null;
  /** The current version may have reached the server. */
  isSent?: true;
  /** An earlier version that may have reached the server. It is resent before the current one. */
  sentRecord?: AnyRecord;
  /** The version was acknowledged before the server's database was restored. */
  isResend?: true;
  /** The version came from a backup. It wins over a delete, and yields to a later live version. */
  isFromBackup?: true;
}

/** A record and its sync state: the unit of one atomic storage write. */
export interface RecordEntry {
  type: RecordType;
  record: AnyRecord;
  pending?: PendingState;
  /** The record's fields were erased; only its metadata remains. */
  isPurged?: true;
}

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export const RECORD_KEY_PREFIX = 'record/';
export const DELETED_PARTITION = 'deleted';
const ID_LENGTH = 36;

export function getSyncState(entry: RecordEntry, hasAccount: boolean): SyncState {
  if (entry.record.conflictOfId) return 'conflict';
  if (!hasAccount) return 'local';
  return entry.pending ? 'pending' : 'synced';
}

export function getLiveRecord(entry: RecordEntry | undefined): AnyRecord | undefined {
  return entry?.record.deletedAt === null ? entry.record : undefined;
}

export function getEntryKey({ type, record }: RecordEntry): string {
  const partition = record.deletedAt ? DELETED_PARTITION : getRecordPartition(type, record);
  return `${RECORD_KEY_PREFIX}${type}/${partition}/${record.id}`;
}

export function getKeyId(key: string): string {
  return key.slice(-ID_LENGTH);
}

/** The part of `key` that the records of one partition share. */
export function getKeyPrefix(key: string): string {
  return key.slice(0, -ID_LENGTH);
}

export function createPurgedEntry(
  type: RecordType,
  { id, createdAt, updatedAt, deletedAt, versionId }: AnyRecord,
): RecordEntry {
  return { type, record: { id, createdAt, updatedAt, deletedAt, versionId }, isPurged: true };
}
