import { getApiErrorCode, type PushEnvelope } from '@daykeep/api-client';
import { getRecordDefinition } from '@daykeep/domain/records';
import { applyEnvelope } from './applyEnvelope';
import { applyPushResult, type PushResult } from './applyPushResult';
import { beginRestoreRecovery } from './restoreRecovery';
import { updateServerOffset, type SyncContext } from './SyncContext';

const MAX_BATCH_RECORD_COUNT = 1000;
/** A batch closes after the record that passes this length, which keeps it under 16 MiB. */
const TARGET_BATCH_CIPHERTEXT_LENGTH = 2 * 1024 * 1024;
/** A record can need three pushes: a resent version, a later edit, and that edit restamped. */
const MAX_PASS_COUNT = 3;

export type RejectionReason = Extract<PushResult, { status: 'rejected' }>['reason'];

/** Pushes every pending record. Resolves to the reasons for those that the server refused. */
export async function pushChanges(context: SyncContext): Promise<RejectionReason[]> {
  const rejectionsById = new Map<string, RejectionReason>();
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const ids = context.store.listPendingIds().filter((id) => !rejectionsById.has(id));
    let offset = 0;
    // A restored server must be pulled from before anything is resent to it.
    while (offset < ids.length && context.checkpoint.get().cursorBeforeRestore === null) {
      const candidateIds = ids.slice(offset, offset + MAX_BATCH_RECORD_COUNT);
      const { envelopes, consumedCount } = await prepareBatch(context, candidateIds);
      offset += consumedCount;
      if (envelopes.length === 0) continue;
      for (const result of await sendOrSplitBatch(context, envelopes)) {
        if (result.status === 'rejected' && result.reason !== 'clock_ahead') {
          rejectionsById.set(result.id, result.reason);
        }
      }
    }
  }
  return [...rejectionsById.values()];
}

async function prepareBatch(
  context: SyncContext,
  candidateIds: string[],
): Promise<{ envelopes: PushEnvelope[]; consumedCount: number }> {
  const envelopes: PushEnvelope[] = [];
  let consumedCount = 0;
  let ciphertextLength = 0;
  await context.store.forEachInBatches(candidateIds, (id) => {
    if (ciphertextLength > TARGET_BATCH_CIPHERTEXT_LENGTH) return;
    consumedCount++;
    const envelope = prepareEnvelope(context, id);
    if (!envelope) return;
    envelopes.push(envelope);
    ciphertextLength += envelope.ciphertext.length;
  });
  return { envelopes, consumedCount };
}

/** Persists which version is in flight, then encrypts it. */
function prepareEnvelope(
  { store, codec, blobUploads }: SyncContext,
  id: string,
): PushEnvelope | null {
  const entry = store.getEntry(id);
  if (!entry?.pending) return null;
  const { type, record, pending } = entry;
  if (!pending.sentRecord && !pending.isSent) {
    const blobKey = getRecordDefinition(type).getBlobKey?.(record);
    if (blobKey && !record.deletedAt && blobUploads.has(blobKey)) return null;
    store.writeEntry({ type, record, pending: { ...pending, isSent: true } });
  }
  return codec.encryptRecord(type, pending.sentRecord ?? record, pending.baseVersionId);
}

/** The server also limits the size of the stored versions that a batch replaces. */
async function sendOrSplitBatch(
  context: SyncContext,
  envelopes: PushEnvelope[],
): Promise<PushResult[]> {
  try {
    return await sendBatch(context, envelopes);
  } catch (error) {
    if (getApiErrorCode(error) !== 'payload_too_large' || envelopes.length === 1) throw error;
    const middleIndex = Math.ceil(envelopes.length / 2);
    const firstResults = await sendOrSplitBatch(context, envelopes.slice(0, middleIndex));
    return [...firstResults, ...(await sendOrSplitBatch(context, envelopes.slice(middleIndex)))];
  }
}

async function sendBatch(context: SyncContext, envelopes: PushEnvelope[]): Promise<PushResult[]> {
  const { store, transport, checkpoint } = context;
  const { results, conflictCopies, previousCursor, nextCursor, serverTime, syncEpoch } =
    await transport.pushRecords(envelopes);
  updateServerOffset(context, serverTime);
  if (syncEpoch !== checkpoint.get().syncEpoch) await beginRestoreRecovery(context, syncEpoch);
  const { cursor, cursorBeforeRestore } = checkpoint.get();
  const hasPulledEarlierChanges = cursor === previousCursor && cursorBeforeRestore === null;
  if (!hasPulledEarlierChanges) storeBaseVersionIds(context, envelopes, results);
  // Copies are stored first, so that a losing version is on the device at every moment.
  await store.forEachInBatches(conflictCopies, (copy) => applyEnvelope(context, copy));
  await store.forEachInBatches(envelopes, (envelope, index) => {
    const result = results[index];
    if (result?.id !== envelope.id) throw new Error(`push reply has no result for ${envelope.id}`);
    applyPushResult(context, envelope, result, serverTime);
  });
  // The next pull would otherwise return this push's own records.
  if (hasPulledEarlierChanges) checkpoint.update({ cursor: nextCursor });
  return results;
}

function storeBaseVersionIds(
  { checkpoint }: SyncContext,
  envelopes: PushEnvelope[],
  results: PushResult[],
): void {
  const bases = envelopes.flatMap((envelope, index) => {
    const result = results[index];
    const { id, baseVersionId } = result?.status === 'superseded' ? result.storedRecord : envelope;
    const canHaveCopy =
      result?.status !== 'rejected' && getRecordDefinition(envelope.type).keepsConflictCopies;
    return canHaveCopy ? [[id, baseVersionId]] : [];
  });
  if (bases.length === 0) return;
  const { basesAheadOfCursor } = checkpoint.get();
  checkpoint.update({
    basesAheadOfCursor: { ...basesAheadOfCursor, ...Object.fromEntries(bases) },
  });
}
