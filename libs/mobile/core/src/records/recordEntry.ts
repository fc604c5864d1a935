import type { AnyRecord, RecordType } from '@daykeep/domain/records';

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

/** A record and its sync state, which are always written together. */
export interface RecordEntry {
  type: RecordType;
  record: AnyRecord;
  pending?: PendingState;
  /** The record's fields were erased; only its metadata remains. */
  isPurged?: true;
}

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export function getSyncState(entry: RecordEntry, hasAccount: boolean): SyncState {
  if (entry.record.conflictOfId) return 'conflict';
  if (!hasAccount) return 'local';
  return entry.pending ? 'pending' : 'synced';
}

export function getLiveRecord(entry: RecordEntry | undefined): AnyRecord | undefined {
  return entry?.record.deletedAt === null ? entry.record : undefined;
}

export function createPurgedEntry(
  type: RecordType,
  { id, createdAt, updatedAt, deletedAt, versionId }: AnyRecord,
): RecordEntry {
  return { type, record: { id, createdAt, updatedAt, deletedAt, versionId }, isPurged: true };
}
