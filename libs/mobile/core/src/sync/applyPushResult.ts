import type { PushEnvelope, PushResponse } from '@daykeep/api-client';
import type { AnyRecord } from '@daykeep/domain/records';
import type { PendingState } from '../records';
import { reconcileBackupVersion, storeEnvelope } from './applyEnvelope';
import type { SyncContext } from './SyncContext';

export type PushResult = PushResponse['results'][number];

/** Updates a record with the server's answer to `envelope`. The user may have edited it since. */
export function applyPushResult(
  context: SyncContext,
  envelope: PushEnvelope,
  result: PushResult,
  serverTime: string,
): void {
  const { store } = context;
  const entry = store.getEntry(envelope.id);
  if (!entry?.pending) return;
  const { type, record } = entry;
  const isCurrentVersion = record.versionId === envelope.versionId;
  const unsentState: PendingState = {
    baseVersionId: entry.pending.baseVersionId,
    baseUpdatedAt: entry.pending.baseUpdatedAt,
  };

  if (result.status === 'accepted') {
    const nextState = { baseVersionId: envelope.versionId, baseUpdatedAt: envelope.updatedAt };
    store.writeEntry({ type, record, pending: isCurrentVersion ? undefined : nextState });
  } else if (result.status === 'superseded') {
    if (!isCurrentVersion) store.writeEntry({ type, record, pending: unsentState });
    else if (entry.pending.isFromBackup && result.storedRecord.deletedAt)
      reconcileBackupVersion(context, entry, result.storedRecord);
    else if (!storeEnvelope(context, result.storedRecord)) store.writeEntry({ type, record });
  } else if (result.reason === 'clock_ahead') {
    const restampedRecord = restampRecord(context, record, unsentState, serverTime);
    store.writeEntry({ type, record: restampedRecord, pending: unsentState });
  } else {
    if (result.reason === 'blob_missing' && envelope.blobKey) {
      context.blobUploads.add(envelope.blobKey);
    }
    store.writeEntry({ type, record, pending: unsentState });
  }
}

function restampRecord(
  { crypto }: SyncContext,
  record: AnyRecord,
  { baseUpdatedAt }: PendingState,
  serverTime: string,
): AnyRecord {
  const earliestTime = baseUpdatedAt ? Date.parse(baseUpdatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(Date.parse(serverTime), earliestTime)).toISOString();
  return {
    ...record,
    createdAt: record.createdAt < updatedAt ? record.createdAt : updatedAt,
    updatedAt,
    deletedAt: record.deletedAt && updatedAt,
    versionId: crypto.createUuid(),
  };
}
