import type { StoredEnvelope } from '@daykeep/api-client';
import { keepConflictCopy, type RecordEntry } from '../records';
import type { SyncContext } from './SyncContext';

const UNREADABLE_KEY_PREFIX = 'unreadable/';
/** Present once an envelope was kept aside. It spares other devices a scan of every key. */
const HAS_UNREADABLE_KEY = 'hasUnreadableEnvelopes';

/** Stores a version from the server, unless the record has edits that still await a push. */
export function applyEnvelope(context: SyncContext, envelope: StoredEnvelope): void {
  const localEntry = context.store.getEntry(envelope.id);
  if (localEntry?.pending?.isFromBackup)
    return reconcileBackupVersion(context, localEntry, envelope);
  if (localEntry?.pending) return;
  const isKnownVersion = localEntry?.record.versionId === envelope.versionId;
  if (isKnownVersion && (envelope.ciphertext !== null || localEntry.isPurged)) return;
  storeEnvelope(context, envelope);
}

/** Applies a backup's merge rules to a server version that the device lacked during the restore. */
export function reconcileBackupVersion(
  context: SyncContext,
  { type, record }: RecordEntry,
  envelope: StoredEnvelope,
): void {
  const { store, crypto } = context;
  const pending = { baseVersionId: envelope.versionId, baseUpdatedAt: envelope.updatedAt };
  if (envelope.updatedAt < record.updatedAt) {
    keepConflictCopy(store, context.codec.decryptEnvelope(envelope), record);
    store.writeEntry({ type, record, pending: { ...pending, isFromBackup: true } });
  } else if (envelope.deletedAt) {
    const updatedAt = new Date(Date.parse(envelope.updatedAt) + 1).toISOString();
    const revivedRecord = { ...record, updatedAt, versionId: crypto.createUuid() };
    store.writeEntry({ type, record: revivedRecord, pending });
  } else if (!storeEnvelope(context, envelope)) {
    store.writeEntry({ type, record });
  }
}

/** Replaces the local record. An unreadable envelope is kept aside and false is returned. */
export function storeEnvelope(
  { codec, store, storage }: SyncContext,
  envelope: StoredEnvelope,
): boolean {
  const entry = codec.decryptEnvelope(envelope);
  if (entry) {
    store.writeEntry(entry);
  } else {
    storage.set(HAS_UNREADABLE_KEY, 'true');
    storage.set(UNREADABLE_KEY_PREFIX + envelope.id, JSON.stringify(envelope));
  }
  return entry !== null;
}

/** Reads the envelopes that an earlier version of the app had to keep aside. */
export function retryUnreadableEnvelopes({
  codec,
  store,
  storage,
}: Pick<SyncContext, 'codec' | 'store' | 'storage'>): void {
  if (storage.getString(HAS_UNREADABLE_KEY) === undefined) return;
  for (const key of storage.getAllKeys()) {
    if (!key.startsWith(UNREADABLE_KEY_PREFIX)) continue;
    const entry = codec.decryptEnvelope(JSON.parse(storage.getString(key) ?? '{}'));
    if (!entry) continue;
    const localEntry = store.getEntry(entry.record.id);
    const isLocalOlder = !localEntry || localEntry.record.updatedAt < entry.record.updatedAt;
    if (isLocalOlder && !localEntry?.pending) store.writeEntry(entry);
    storage.remove(key);
  }
}
