import { findStoredBlobs } from '../database/blobs';
import { runTransaction, type Database, type Executor } from '../database/connection';
import { lockActiveOwner } from '../database/owners';
import { findRecords, readRecordPage } from '../database/recordReads';
import { writePushPlan } from '../database/recordWrites';
import type { Clock, SyncStorage } from '../dependencies';
import type { PushEnvelope, StoredEnvelope } from '../schemas/sync';
import { resolveVersions } from '../sync/conflictRules';
import type { SyncLimits } from '../sync/limits';
import { planPush } from '../sync/planPush';
import { getRecordKey } from '../sync/recordTypes';

/** Loads the rows that the envelopes replace, then any rows at the ids of their conflict copies. */
async function loadAffectedRecords(
  transaction: Executor,
  ownerId: string,
  envelopes: PushEnvelope[],
): Promise<Map<string, StoredEnvelope>> {
  const storedRecords = await findRecords(transaction, ownerId, envelopes);
  const recordsByKey = new Map(storedRecords.map((record) => [getRecordKey(record), record]));

  const copyReferences = envelopes.flatMap((envelope) => {
    const resolution = resolveVersions(envelope, recordsByKey.get(getRecordKey(envelope)));
    if (resolution.kind === 'retry' || !resolution.versionToCopy) return [];
    return [{ type: envelope.type, id: resolution.versionToCopy.versionId }];
  });
  for (const copy of await findRecords(transaction, ownerId, copyReferences)) {
    recordsByKey.set(getRecordKey(copy), copy);
  }
  return recordsByKey;
}

export function createPostgresSyncStorage(
  database: Database,
  clock: Clock,
  limits: SyncLimits,
): SyncStorage {
  return {
    // The owner's lock makes pushes commit in `serverUpdatedAt` order, so a pull skips nothing.
    push: ({ id: ownerId, syncEpoch }, envelopes) =>
      runTransaction(database, async (transaction) => {
        const { lastServerUpdatedAt, storageBytes } = await lockActiveOwner(transaction, ownerId);
        const recordsByKey = await loadAffectedRecords(transaction, ownerId, envelopes);
        const blobKeys = envelopes.flatMap(({ blobKey }) => blobKey ?? []);
        const storedBlobs = await findStoredBlobs(transaction, ownerId, blobKeys);
        const storedBlobKeys = new Set(storedBlobs.map(({ blobKey }) => blobKey));
        const nowMs = clock.now();

        const plan = planPush(envelopes, {
          ownerId,
          nowMs,
          lastServerUpdatedAt,
          storageBytes,
          storageLimitBytes: limits.ownerStorageBytes,
          findRecord: (reference) => recordsByKey.get(getRecordKey(reference)),
          hasBlob: (blobKey) => storedBlobKeys.has(blobKey),
        });
        await writePushPlan(transaction, ownerId, plan);

        return {
          results: plan.results,
          conflictCopies: plan.conflictCopies,
          previousCursor: lastServerUpdatedAt,
          nextCursor: plan.lastServerUpdatedAt,
          serverTime: new Date(nowMs).toISOString(),
          syncEpoch,
        };
      }),

    async pull(owner, since) {
      const { records, hasMore } =
        since < owner.lastServerUpdatedAt
          ? await readRecordPage(database, owner.id, since, limits)
          : { records: [], hasMore: false };
      return {
        records,
        hasMore,
        nextCursor: records.at(-1)?.serverUpdatedAt ?? since,
        serverTime: new Date(clock.now()).toISOString(),
        syncEpoch: owner.syncEpoch,
      };
    },
  };
}
