import { getApiErrorCode, type ApiErrorCode } from '@daykeep/api-client';
import { refreshKeyBundle, type LocalDatabase } from '@daykeep/core/database';
import type { PlatformServices } from '@daykeep/core/platform';
import { runSyncCycle } from '@daykeep/core/sync';
import type { Dispatch } from '@reduxjs/toolkit';
import { pullProgressed, syncStatusChanged, type SyncStatus } from './syncSlice';

const STATUSES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, SyncStatus>> = {
  unauthorized: 'signInRequired',
  account_deleted: 'accountDeleted',
  storage_limit: 'storageFull',
};

/** Runs one sync cycle after any that is running, and resolves to its outcome. Never rejects. */
export type Synchronizer = () => Promise<SyncStatus>;

export function createSynchronizer(
  { networkMonitor, clock }: PlatformServices,
  database: LocalDatabase,
  dispatch: Dispatch,
  recordsLoaded: Promise<void>,
): Synchronizer {
  let lastCycle: Promise<unknown> = Promise.resolve();

  async function runCycle(): Promise<SyncStatus> {
    await recordsLoaded;
    const { account, syncEnabled } = database.syncSettings.get();
    if (!account || !syncEnabled) return 'disabled';
    if (!networkMonitor.isConnected()) return 'offline';

    dispatch(syncStatusChanged('syncing'));
    const { keyRevision, rejectionReasons } = await runSyncCycle(database, (pulledRecordCount) =>
      dispatch(pullProgressed(pulledRecordCount)),
    );
    const hasSameRevision = keyRevision === database.keys.get().bundle.revision;
    const keyBundleState = hasSameRevision ? 'current' : await refreshKeyBundle(database);
    if (rejectionReasons.includes('storage_limit')) return 'storageFull';
    if (rejectionReasons.includes('invalid_record')) return 'failed';
    database.syncSettings.update({ lastSyncAt: clock.now() });
    return keyBundleState === 'codeRequired' ? 'codeRequired' : 'synced';
  }

  function getFailureStatus(error: unknown): SyncStatus {
    if (!networkMonitor.isConnected()) return 'offline';
    const errorCode = getApiErrorCode(error);
    return (errorCode && STATUSES_BY_ERROR_CODE[errorCode]) ?? 'failed';
  }

  return () => {
    const cycle = lastCycle
      .then(runCycle)
      .catch(getFailureStatus)
      .then((status) => dispatch(syncStatusChanged(status)).payload);
    lastCycle = cycle;
    return cycle;
  };
}
