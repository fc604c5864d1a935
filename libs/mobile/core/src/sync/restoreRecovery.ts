import type { StoredEnvelope } from '@daykeep/api-client';
import { applyEnvelope, storeEnvelope } from './applyEnvelope';
import type { SyncContext } from './SyncContext';

/**
 * The server's database was restored, so it may lack versions that it had acknowledged. Marks all
 * of them for a resend and rewinds the cursor; `reconcileEnvelope` unmarks those the server has.
 */
export async function beginRestoreRecovery(
  { store, checkpoint }: SyncContext,
  syncEpoch: string,
): Promise<void> {
  await store.forEachInBatches(store.listLoadedEntries(), ({ record: { id } }) => {
    const entry = store.getEntry(id);
    if (!entry || entry.pending || entry.isPurged) return;
    const pending = { baseVersionId: null, baseUpdatedAt: null, isResend: true } as const;
    store.writeEntry({ ...entry, pending });
  });
  const { cursor, cursorBeforeRestore } = checkpoint.get();
  checkpoint.update({ syncEpoch, cursor: 0, cursorBeforeRestore: cursorBeforeRestore ?? cursor });
}

export function reconcileEnvelope(
  context: SyncContext,
  envelope: StoredEnvelope,
  cursorBeforeRestore: number,
): void {
  const { store } = context;
  const entry = store.getEntry(envelope.id);
  if (!entry?.pending?.isResend) {
    applyEnvelope(context, envelope);
    return;
  }
  const { type, record } = entry;
  if (envelope.versionId === record.versionId) {
    store.writeEntry({ type, record });
  } else if (envelope.baseVersionId === record.versionId) {
    storeEnvelope(context, envelope);
  } else if (
    envelope.serverUpdatedAt <= cursorBeforeRestore &&
    envelope.updatedAt < record.updatedAt &&
    !mayLackConflictCopy(context, envelope)
  ) {
    // The device has seen past this version, so its own replaces it without a conflict.
    const base = { baseVersionId: envelope.versionId, baseUpdatedAt: envelope.updatedAt };
    store.writeEntry({ type, record, pending: { ...base, isResend: true } });
  }
  // Any other pair is a conflict, which the server resolves on the resend.
}

function mayLackConflictCopy(
  { checkpoint }: SyncContext,
  { id, versionId }: StoredEnvelope,
): boolean {
  const baseVersionId = checkpoint.get().basesAheadOfCursor?.[id];
  return baseVersionId !== undefined && baseVersionId !== versionId;
}
