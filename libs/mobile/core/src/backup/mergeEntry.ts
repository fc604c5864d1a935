import { getRecordFields, type RecordInput, type RecordType } from '@daykeep/domain/records';
import type { LocalDatabase } from '../database';
import { EARLIEST_TIME, getPendingStateAfterEdit, type RecordEntry } from '../records';

export type MergeAction =
  /** The device's entry stays. */
  | 'keep'
  /** The backup's version is stored with its own times, so a newer backup still replaces it. */
  | 'copy'
  /** The backup's fields become a new version, which wins over the device's on every device. */
  | 'supersede';

export function chooseMergeAction(
  { record }: RecordEntry,
  localEntry: RecordEntry | undefined,
): MergeAction {
  if (!localEntry) return 'copy';
  // A restore never deletes.
  if (record.deletedAt) return 'keep';
  const { deletedAt, updatedAt } = localEntry.record;
  if (!deletedAt) return updatedAt < record.updatedAt ? 'copy' : 'keep';
  // The app withdrew this generated record because of an edit, and that edit stays.
  return updatedAt < EARLIEST_TIME ? 'keep' : 'supersede';
}

export function applyMergeAction(
  { store, records }: LocalDatabase,
  entry: RecordEntry,
  action: MergeAction,
): void {
  const { type, record } = entry;
  if (action === 'supersede') {
    records.put(type, record.id, getRecordFields(record) as RecordInput<RecordType>);
  } else if (action === 'copy' && record.deletedAt) {
    // Not pending: a push could delete a version that only the server has.
    store.writeEntry(entry);
  } else if (action === 'copy') {
    const pending = getPendingStateAfterEdit(store.getEntry(record.id));
    store.writeEntry({ type, record, pending: { ...pending, isFromBackup: true } });
  }
}
