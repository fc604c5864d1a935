import type { PullResponse, PushEnvelope, PushResponse, StoredEnvelope } from '../src/schemas/sync';
import {
  DEFAULT_SYNC_LIMITS,
  DELETED_RECORD_RETENTION_MS,
  getDecodedByteCount,
  type SyncLimits,
} from '../src/sync/limits';
import { planPush } from '../src/sync/planPush';
import { getRecordKey } from '../src/sync/recordTypes';

export interface InMemorySyncOptions extends Partial<SyncLimits> {
  clock: { now(): number };
  /** By default every blob counts as uploaded. */
  hasBlob?(ownerId: string, blobKey: string): boolean;
}

interface OwnerState {
  records: Map<string, StoredEnvelope>;
  lastServerUpdatedAt: number;
  storageBytes: number;
}

export type SyncBackup = ReadonlyMap<string, OwnerState>;

export interface InMemorySyncServer {
  push(ownerId: string, envelopes: readonly PushEnvelope[]): PushResponse;
  /** `keyRevision` is always 1: this server holds no key bundles. */
  pull(ownerId: string, since: number): PullResponse;
  /** Erases the ciphertext of records that were deleted 30 days ago or earlier. */
  purge(): void;
  changeEpoch(): void;
  createBackup(): SyncBackup;
  /** Returns to the backup's records and changes the epoch, as a database restore does. */
  restoreBackup(backup: SyncBackup): void;
}

function copyOwners(owners: SyncBackup): Map<string, OwnerState> {
  return new Map(
    [...owners].map(([ownerId, state]) => [ownerId, { ...state, records: new Map(state.records) }]),
  );
}

/** Gives the caller what it would get over HTTP, sharing no object with the stored state. */
function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

function takePage(records: StoredEnvelope[], limits: SyncLimits): StoredEnvelope[] {
  const page: StoredEnvelope[] = [];
  let byteCount = 0;
  for (const record of records) {
    if (page.length >= limits.pageRecordCount || byteCount >= limits.pageBytes) break;
    page.push(record);
    byteCount += getDecodedByteCount(record.ciphertext);
  }
  return page;
}

function purgeOwner(state: OwnerState, cutoffMs: number): void {
  for (const [key, record] of state.records) {
    if (record.deletedAt === null || record.serverUpdatedAt > cutoffMs) continue;
    state.storageBytes -= getDecodedByteCount(record.ciphertext);
    state.records.set(key, { ...record, ciphertext: null, blobKey: undefined });
  }
}

/** The production sync rules over maps. It imports no package, so any test runner can load it. */
export function createInMemorySyncServer({
  clock,
  hasBlob = () => true,
  ...limitOverrides
}: InMemorySyncOptions): InMemorySyncServer {
  const limits = { ...DEFAULT_SYNC_LIMITS, ...limitOverrides };
  let owners = new Map<string, OwnerState>();
  let epochNumber = 1;

  function getOwnerState(ownerId: string): OwnerState {
    const state = owners.get(ownerId) ?? {
      records: new Map(),
      lastServerUpdatedAt: 0,
      storageBytes: 0,
    };
    owners.set(ownerId, state);
    return state;
  }

  function getServerStatus(): { serverTime: string; syncEpoch: string } {
    return { serverTime: new Date(clock.now()).toISOString(), syncEpoch: `epoch-${epochNumber}` };
  }

  return {
    push(ownerId, envelopes) {
      const state = getOwnerState(ownerId);
      const { results, conflictCopies, writes, ...counters } = planPush(envelopes, {
        ownerId,
        nowMs: clock.now(),
        lastServerUpdatedAt: state.lastServerUpdatedAt,
        storageBytes: state.storageBytes,
        storageLimitBytes: limits.ownerStorageBytes,
        findRecord: (reference) => state.records.get(getRecordKey(reference)),
        hasBlob: (blobKey) => hasBlob(ownerId, blobKey),
      });
      const cursors = {
        previousCursor: state.lastServerUpdatedAt,
        nextCursor: counters.lastServerUpdatedAt,
      };
      for (const [key, record] of writes) state.records.set(key, record);
      Object.assign(state, counters);
      return cloneJson({ results, conflictCopies, ...cursors, ...getServerStatus() });
    },

    pull(ownerId, since) {
      const changedRecords = [...getOwnerState(ownerId).records.values()]
        .filter((record) => record.serverUpdatedAt > since)
        .sort((first, second) => first.serverUpdatedAt - second.serverUpdatedAt);
      const records = takePage(changedRecords, limits);
      return cloneJson({
        records,
        nextCursor: records[records.length - 1]?.serverUpdatedAt ?? since,
        hasMore: records.length < changedRecords.length,
        keyRevision: 1,
        ...getServerStatus(),
      });
    },

    purge() {
      for (const state of owners.values())
        purgeOwner(state, clock.now() - DELETED_RECORD_RETENTION_MS);
    },

    changeEpoch() {
      epochNumber += 1;
    },

    createBackup: () => copyOwners(owners),

    restoreBackup(backup) {
      owners = copyOwners(backup);
      epochNumber += 1;
    },
  };
}
