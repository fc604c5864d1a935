import type { PushEnvelope, PushResult, RejectionReason, StoredEnvelope } from '../schemas/sync';
import { resolveVersions, type RecordVersion } from './conflictRules';
import {
  getDecodedByteCount,
  KIB,
  MAX_CIPHERTEXT_BYTES,
  MAX_CLOCK_LEAD_MS,
  ROW_OVERHEAD_BYTES,
} from './limits';
import { getRecordKey, RECORD_TYPES, type RecordReference } from './recordTypes';

/** A delete re-encrypts its record and may grow a little; a full account must still accept it. */
const DELETE_GROWTH_ALLOWANCE_BYTES = KIB;

/** One owner's state, read under that owner's lock. */
export interface PushContext {
  ownerId: string;
  nowMs: number;
  lastServerUpdatedAt: number;
  storageBytes: number;
  storageLimitBytes: number;
  findRecord(reference: RecordReference): StoredEnvelope | undefined;
  hasBlob(blobKey: string): boolean;
}

/** What a storage must write atomically, and what it then answers. */
export interface PushPlan {
  results: PushResult[];
  conflictCopies: StoredEnvelope[];
  /** Rows to insert or replace, by record key. */
  writes: Map<string, StoredEnvelope>;
  lastServerUpdatedAt: number;
  storageBytes: number;
}

export function rejectRecord(id: string, reason: RejectionReason): PushResult {
  return { id, status: 'rejected', reason };
}

function getStorageBytes(version: RecordVersion | undefined): number {
  return version ? ROW_OVERHEAD_BYTES + getDecodedByteCount(version.ciphertext) : 0;
}

function isStorable({ type, ciphertext }: PushEnvelope): boolean {
  return RECORD_TYPES.includes(type) && getDecodedByteCount(ciphertext) <= MAX_CIPHERTEXT_BYTES;
}

function addWrite(
  plan: PushPlan,
  context: PushContext,
  version: RecordVersion,
  isCopy: boolean,
): StoredEnvelope {
  plan.lastServerUpdatedAt = Math.max(context.nowMs, plan.lastServerUpdatedAt + 1);
  const record: StoredEnvelope = {
    id: isCopy ? version.versionId : version.id,
    type: version.type,
    createdAt: version.createdAt,
    updatedAt: version.updatedAt,
    deletedAt: version.deletedAt,
    versionId: version.versionId,
    baseVersionId: version.baseVersionId,
    ciphertext: version.ciphertext,
    ownerId: context.ownerId,
    serverUpdatedAt: plan.lastServerUpdatedAt,
  };
  if (version.blobKey) record.blobKey = version.blobKey;
  if (isCopy) record.originalRecordId = version.id;
  plan.writes.set(getRecordKey(record), record);
  return record;
}

function planRecord(plan: PushPlan, context: PushContext, pushed: PushEnvelope): PushResult {
  const { id, type } = pushed;
  const findRecord = (recordId: string): StoredEnvelope | undefined =>
    plan.writes.get(getRecordKey({ type, id: recordId })) ??
    context.findRecord({ type, id: recordId });

  const stored = findRecord(id);
  const resolution = resolveVersions(pushed, stored);
  if (resolution.kind === 'retry') return { id, status: 'accepted' };
  if (Date.parse(pushed.updatedAt) > context.nowMs + MAX_CLOCK_LEAD_MS) {
    return rejectRecord(id, 'clock_ahead');
  }

  const isWinner = resolution.kind === 'pushedWins';
  const { versionToCopy } = resolution;
  const existingCopy = versionToCopy && findRecord(versionToCopy.versionId);
  const copy = existingCopy ? undefined : versionToCopy;

  const isStoredLive = pushed.deletedAt === null && (isWinner || copy !== undefined);
  if (isStoredLive && pushed.blobKey && !context.hasBlob(pushed.blobKey)) {
    return rejectRecord(id, 'blob_missing');
  }

  const replacementBytes = isWinner ? getStorageBytes(pushed) - getStorageBytes(stored) : 0;
  const addedBytes = replacementBytes + getStorageBytes(copy);
  const isDelete = pushed.deletedAt !== null && stored?.deletedAt === null;
  const allowanceBytes = isDelete ? DELETE_GROWTH_ALLOWANCE_BYTES : 0;
  if (addedBytes > allowanceBytes && plan.storageBytes + addedBytes > context.storageLimitBytes) {
    return rejectRecord(id, 'storage_limit');
  }

  plan.storageBytes += addedBytes;
  if (copy) plan.conflictCopies.push(addWrite(plan, context, copy, true));
  // After a lost reply, the device must receive the copy before it gives up its own version.
  if (existingCopy && !isWinner) plan.conflictCopies.push(existingCopy);
  if (!isWinner) return { id, status: 'superseded', storedRecord: resolution.storedRecord };
  addWrite(plan, context, pushed, false);
  return { id, status: 'accepted' };
}

/** Applies the sync rules to a batch without side effects. Results are in request order. */
export function planPush(envelopes: readonly PushEnvelope[], context: PushContext): PushPlan {
  const plan: PushPlan = {
    results: [],
    conflictCopies: [],
    writes: new Map(),
    lastServerUpdatedAt: context.lastServerUpdatedAt,
    storageBytes: context.storageBytes,
  };
  const seenIds = new Set<string>();
  for (const envelope of envelopes) {
    const isValid = !seenIds.has(envelope.id) && isStorable(envelope);
    seenIds.add(envelope.id);
    plan.results.push(
      isValid ? planRecord(plan, context, envelope) : rejectRecord(envelope.id, 'invalid_record'),
    );
  }
  return plan;
}
