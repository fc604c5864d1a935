import {
  getRecordDefinition,
  getRecordFields,
  type AnyRecord,
  type RecordFields,
  type RecordInput,
  type RecordOf,
  type RecordType,
} from '@daykeep/domain/records';
import areDeeplyEqual from 'fast-deep-equal';
import type { CryptoService } from '../platform';
import type { RecordIdDeriver } from './deriveRecordId';
import { getLiveRecord, type PendingState, type RecordEntry } from './recordEntry';
import type { RecordStore } from './RecordStore';
import { validateRecordFields } from './validateRecordFields';

/** The `updatedAt` of a generated record, so that any edit by the user wins over it. */
export const EARLIEST_TIME = new Date(0).toISOString();
/** The `updatedAt` of a withdrawal, so that even a generated version wins over it. */
const WITHDRAWAL_TIME = new Date(-1).toISOString();

interface RecordRepositoryDependencies {
  store: RecordStore;
  crypto: CryptoService;
  deriveId: RecordIdDeriver;
  /** Epoch milliseconds, corrected by the last known offset from the server's clock. */
  getServerTime: () => number;
}

/**
 * The one path by which the app edits records. Each write is persisted before it returns, and
 * throws `RecordValidationError` or the storage's error.
 */
export class RecordRepository {
  readonly store: RecordStore;
  readonly deriveId: RecordIdDeriver;
  private readonly crypto: CryptoService;
  private readonly getServerTime: () => number;

  constructor({ store, crypto, deriveId, getServerTime }: RecordRepositoryDependencies) {
    this.store = store;
    this.crypto = crypto;
    this.deriveId = deriveId;
    this.getServerTime = getServerTime;
  }

  /** Returns undefined for a deleted record. */
  get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    const entry = this.store.getEntry(id);
    return entry?.type === type ? (getLiveRecord(entry) as RecordOf<Type> | undefined) : undefined;
  }

  /** A record with a derived id replaces the live or deleted record that has the same identity. */
  create<Type extends RecordType>(type: Type, input: RecordInput<Type>): RecordOf<Type> {
    const fields = validateRecordFields(this.crypto, type, input);
    return this.writeVersion(type, this.createId(type, fields), fields) as RecordOf<Type>;
  }

  /** Creates a record on the app's initiative, unless one with its identity has ever existed. */
  generate<Type extends RecordType>(type: Type, input: RecordInput<Type>): RecordOf<Type> | null {
    const fields = validateRecordFields(this.crypto, type, input);
    const id = this.createId(type, fields);
    if (this.store.getEntry(id)) return null;
    return this.writeVersion(type, id, fields, { generatedAt: EARLIEST_TIME }) as RecordOf<Type>;
  }

  /**
   * Creates or replaces a record on the app's initiative, as of the past instant `generatedAt`, so
   * that a user's later edit wins over a device that repeats this call late.
   */
  regenerate<Type extends RecordType>(
    type: Type,
    input: RecordInput<Type>,
    generatedAt: string,
  ): RecordOf<Type> {
    const fields = validateRecordFields(this.crypto, type, input);
    const id = this.createId(type, fields);
    return this.writeVersion(type, id, fields, { generatedAt }) as RecordOf<Type>;
  }

  /** Writes a new live version under a known `id`, whether or not the record exists. */
  put<Type extends RecordType>(type: Type, id: string, input: RecordInput<Type>): RecordOf<Type> {
    const fields = validateRecordFields(this.crypto, type, input);
    return this.writeVersion(type, id, fields) as RecordOf<Type>;
  }

  /** Changes some fields of a live record. An undefined value removes an optional field. */
  update<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<RecordInput<Type>>,
  ): RecordOf<Type> {
    const record = this.get(type, id);
    if (!record) throw new Error(`no live ${type} record has id ${id}`);
    return this.put(type, id, { ...getRecordFields(record), ...changes } as RecordInput<Type>);
  }

  /**
   * Saves an editor. Only the fields that differ from `loadedRecord` are applied, so changes that
   * arrived while the editor was open survive. If both sides changed one field, a type with
   * conflict copies keeps the other version as a copy.
   */
  saveEdits<Type extends RecordType>(
    type: Type,
    loadedRecord: RecordOf<Type>,
    editedFields: Partial<RecordInput<Type>>,
  ): RecordOf<Type> {
    const loadedFields = getRecordFields(loadedRecord);
    const changes = Object.entries(editedFields).filter(
      ([name, value]) => !areDeeplyEqual(value, loadedFields[name]),
    );
    const currentRecord = this.get(type, loadedRecord.id);
    if (currentRecord && changes.length === 0) return currentRecord;

    const currentFields = currentRecord ? getRecordFields(currentRecord) : loadedFields;
    const mergedFields = { ...currentFields, ...Object.fromEntries(changes) };
    const fields = validateRecordFields(this.crypto, type, mergedFields);
    const hasConflict = changes.some(
      ([name, value]) =>
        !areDeeplyEqual(currentFields[name], loadedFields[name]) &&
        !areDeeplyEqual(currentFields[name], value),
    );
    if (hasConflict && getRecordDefinition(type).keepsConflictCopies) {
      const copyFields = { ...currentFields, conflictOfId: loadedRecord.id };
      this.writeVersion(type, this.crypto.createUuid(), copyFields);
    }
    return this.writeVersion(type, loadedRecord.id, fields) as RecordOf<Type>;
  }

  /** A soft delete, which `restore` reverses. Does nothing if the record is not live. */
  remove(type: RecordType, id: string): void {
    const record = this.get(type, id);
    if (record) this.writeVersion(type, id, getRecordFields(record), { isDeleted: true });
  }

  /** Deletes a generated record that is no longer called for, unless another device generates it. */
  withdraw(type: RecordType, id: string): void {
    const record = this.get(type, id);
    const options = { isDeleted: true, generatedAt: WITHDRAWAL_TIME };
    if (record) this.writeVersion(type, id, getRecordFields(record), options);
  }

  /** Does nothing if the record is live or purged. */
  restore(type: RecordType, id: string): void {
    const entry = this.store.getEntry(id);
    if (entry?.type !== type || entry.isPurged || !entry.record.deletedAt) return;
    this.writeVersion(type, id, getRecordFields(entry.record));
  }

  private createId(type: RecordType, fields: RecordFields): string {
    const identity = getRecordDefinition(type).getIdentity?.(fields);
    return identity ? this.deriveId(type, identity) : this.crypto.createUuid();
  }

  private writeVersion(
    type: RecordType,
    id: string,
    fields: RecordFields,
    { isDeleted = false, generatedAt }: { isDeleted?: boolean; generatedAt?: string } = {},
  ): AnyRecord {
    const previousEntry = this.store.getEntry(id);
    const previousTime = previousEntry ? Date.parse(previousEntry.record.updatedAt) : 0;
    const time = new Date(Math.max(this.getServerTime(), previousTime + 1)).toISOString();
    const record: AnyRecord = {
      ...fields,
      id,
      createdAt: previousEntry?.record.createdAt ?? time,
      updatedAt: generatedAt ?? time,
      deletedAt: isDeleted ? time : null,
      versionId: this.crypto.createUuid(),
    };
    this.store.writeEntry({ type, record, pending: getPendingStateAfterEdit(previousEntry) });
    return record;
  }
}

export function getPendingStateAfterEdit(previousEntry: RecordEntry | undefined): PendingState {
  if (!previousEntry) return { baseVersionId: null, baseUpdatedAt: null };
  const { record, pending } = previousEntry;
  if (!pending) return { baseVersionId: record.versionId, baseUpdatedAt: record.updatedAt };
  return {
    baseVersionId: pending.baseVersionId,
    baseUpdatedAt: pending.baseUpdatedAt,
    sentRecord: pending.isSent || pending.isResend ? record : pending.sentRecord,
  };
}
