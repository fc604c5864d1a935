import {
  discardAbandonedUploads,
  discardUnreferencedBlobs,
  findOwnersToSweep,
  sweepOwnerBlobs,
} from '../database/blobReferences';
import { runTransaction } from '../database/connection';
import { deleteExpiredRows } from '../database/expiredRows';
import { lockOwner } from '../database/owners';
import { findOwnersToPurge, purgeOwnerRecords } from '../database/recordPurge';
import type { Dependencies } from '../dependencies';
import { describeError } from '../logger';
import { DAY_MS, DELETED_RECORD_RETENTION_MS, HOUR_MS } from '../sync/limits';
import { removeDiscardedBlobs } from './media';

/** Time for a device to push the record of a blob that it has uploaded or still refers to. */
const UNREFERENCED_BLOB_GRACE_MS = 7 * DAY_MS;

async function purgeDeletedRecords({ database, clock }: Dependencies): Promise<void> {
  const cutoffMs = clock.now() - DELETED_RECORD_RETENTION_MS;
  for (const ownerId of await findOwnersToPurge(database, cutoffMs)) {
    await runTransaction(database, async (transaction) => {
      await lockOwner(transaction, ownerId);
      const blobKeys = await purgeOwnerRecords(transaction, ownerId, cutoffMs);
      await discardUnreferencedBlobs(transaction, ownerId, blobKeys);
    });
  }
}

async function sweepBlobs({ database, clock }: Dependencies): Promise<void> {
  const now = new Date(clock.now());
  const cutoff = new Date(now.getTime() - UNREFERENCED_BLOB_GRACE_MS);
  for (const ownerId of await findOwnersToSweep(database, cutoff)) {
    await runTransaction(database, async (transaction) => {
      await lockOwner(transaction, ownerId);
      await sweepOwnerBlobs(transaction, ownerId, now, cutoff);
    });
  }
  await discardAbandonedUploads(database, new Date(now.getTime() - DAY_MS));
}

/** Every step can be repeated, so any number of instances may run this at once. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  await purgeDeletedRecords(dependencies);
  await sweepBlobs(dependencies);
  await removeDiscardedBlobs(dependencies);
  await deleteExpiredRows(dependencies.database, new Date(dependencies.clock.now()));
}

/** Runs maintenance now and every hour. `stop` resolves when the current run has finished. */
export function scheduleMaintenance(dependencies: Dependencies): { stop(): Promise<void> } {
  let currentRun = Promise.resolve();
  const queueRun = (): void => {
    currentRun = currentRun
      .then(() => runMaintenance(dependencies))
      .catch((error: unknown) =>
        dependencies.logger.error('Maintenance failed', { error: describeError(error) }),
      );
  };
  queueRun();
  const timer = setInterval(queueRun, HOUR_MS);
  return {
    stop() {
      clearInterval(timer);
      return currentRun;
    },
  };
}
