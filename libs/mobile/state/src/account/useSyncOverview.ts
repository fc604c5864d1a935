import { useSyncExternalStore } from 'react';
import { useAppSelector, useRuntime } from '../app';
import { useStoredValue } from '../device';
import { selectIsConnected } from '../environment';
import { selectSync } from '../sync';
import { getSyncCondition, type SyncCondition } from './getSyncCondition';

export interface SyncOverview {
  condition: SyncCondition;
  lastSyncAt: number | null;
  pendingRecordCount: number;
  pendingFileCount: number;
  pulledRecordCount: number;
}

export function useSyncOverview(): SyncOverview {
  const { syncSettings, blobUploads } = useRuntime().database;
  const settings = useStoredValue(syncSettings);
  const sync = useAppSelector(selectSync);
  const isConnected = useAppSelector(selectIsConnected);
  const uploadFailure = useAppSelector((state) => state.uploads.failure);
  const pendingBlobKeys = useSyncExternalStore(blobUploads.subscribe, blobUploads.list);
  return {
    condition: getSyncCondition(settings, sync, isConnected, uploadFailure),
    lastSyncAt: settings.lastSyncAt,
    pendingRecordCount: sync.pendingRecordCount,
    pendingFileCount: pendingBlobKeys.length,
    pulledRecordCount: sync.pulledRecordCount,
  };
}
