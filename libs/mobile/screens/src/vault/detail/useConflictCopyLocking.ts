import type { SecretKey } from '@daykeep/core/keys';
import type { VaultDocument } from '@daykeep/domain/vault';
import { useRecords, useRuntime } from '@daykeep/state/app';
import { lockDocument } from '@daykeep/state/vault';
import { useEffect } from 'react';

/** Locks the copies that arrived unlocked after their original was locked, now that it can. */
export function useConflictCopyLocking(document: VaultDocument, vaultKey: SecretKey | null): void {
  const runtime = useRuntime();
  const documents = useRecords('document');
  const originalId = document.conflictOfId ?? document.id;
  const isLockDue =
    documents.some(({ id, locked }) => id === originalId && locked) &&
    documents.some(({ conflictOfId, locked }) => conflictOfId === originalId && !locked);

  useEffect(() => {
    // After a failure the copies stay behind the gate, and the next visit tries again.
    if (isLockDue && vaultKey) lockDocument(runtime, originalId, vaultKey).catch(() => undefined);
  }, [runtime, originalId, isLockDue, vaultKey]);
}
