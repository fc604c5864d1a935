import { findReplacedKeyRecords, type ReplacedKeyRecord } from '@daykeep/core/vault';
import type { VaultDocument } from '@daykeep/domain/vault';
import { useMemo, useSyncExternalStore } from 'react';
import { useAppSelector, useRecord, useRecords, useRuntime } from '../app/hooks';
import { useStoredValue } from '../device';

export type UploadStatus = { stage: 'waiting' } | { stage: 'uploading'; percent: number };

/** Returns null when there is nothing to upload, or no account to upload to. */
export function useUploadStatus(blobKey: string | null): UploadStatus | null {
  const { blobUploads, syncSettings } = useRuntime().database;
  const hasAccount = useSyncExternalStore(
    syncSettings.subscribe,
    () => syncSettings.get().account !== null,
  );
  const isQueued = useSyncExternalStore(
    blobUploads.subscribe,
    () => blobKey !== null && blobUploads.has(blobKey),
  );
  const percent = useAppSelector(({ uploads: { activeUpload } }) =>
    activeUpload?.blobKey === blobKey ? activeUpload.percent : null,
  );
  if (!hasAccount || !isQueued) return null;
  return percent === null ? { stage: 'waiting' } : { stage: 'uploading', percent };
}

/** A conflict copy can arrive unlocked after its original was locked. It counts as locked. */
export function useIsDocumentLocked(document: VaultDocument | undefined): boolean {
  const originalDocument = useRecord('document', document?.conflictOfId);
  return Boolean(document?.locked || originalDocument?.locked);
}

export function useVaultKeyId(): string {
  return useStoredValue(useRuntime().database.keys).bundle.vaultKeyId;
}

export function useReplacedKeyRecords(): ReplacedKeyRecord[] {
  const passwordEntries = useRecords('passwordEntry');
  const documents = useRecords('document');
  const vaultKeyId = useVaultKeyId();
  return useMemo(
    () => findReplacedKeyRecords(passwordEntries, documents, vaultKeyId),
    [passwordEntries, documents, vaultKeyId],
  );
}
