import type { PushEnvelope, StoredEnvelope } from '@daykeep/api-client';
import {
  getRecordDefinition,
  getRecordFields,
  isRecordType,
  parseRecordFields,
  type AnyRecord,
  type RecordType,
} from '@daykeep/domain/records';
import type { SecretKey } from '../keys';
import type { CryptoService } from '../platform';
import { createPurgedEntry, type RecordEntry } from '../records';

/** The first byte of every record ciphertext. */
const FORMAT_VERSION = 1;

type AuthenticatedFields = Pick<AnyRecord, 'id' | 'versionId' | 'updatedAt' | 'deletedAt'>;

export type ReadableEnvelope = AuthenticatedFields &
  Pick<StoredEnvelope, 'createdAt' | 'ciphertext' | 'originalRecordId'> & { type: string };

/** Converts between records and the encrypted envelopes that the server stores. */
export class EnvelopeCodec {
  constructor(
    private readonly crypto: CryptoService,
    private readonly syncKey: SecretKey,
  ) {}

  encryptRecord(type: RecordType, record: AnyRecord, baseVersionId: string | null): PushEnvelope {
    const { id, createdAt, updatedAt, deletedAt, versionId } = record;
    const plaintext = this.crypto.toBytes(JSON.stringify(getRecordFields(record)), 'utf8');
    const associatedData = this.getAssociatedData(type, id, record);
    const ciphertext = this.crypto.encrypt(this.syncKey.bytes, plaintext, associatedData);
    const versionedCiphertext = new Uint8Array(ciphertext.length + 1);
    versionedCiphertext[0] = FORMAT_VERSION;
    versionedCiphertext.set(ciphertext, 1);
    return {
      id,
      type,
      createdAt,
      updatedAt,
      deletedAt,
      versionId,
      baseVersionId,
      ciphertext: this.crypto.toText(versionedCiphertext, 'base64'),
      blobKey: getRecordDefinition(type).getBlobKey?.(record) ?? undefined,
    };
  }

  /** Returns null when the envelope was altered or this version of the app cannot read it. */
  decryptEnvelope(envelope: ReadableEnvelope): RecordEntry | null {
    const { type, id, createdAt, updatedAt, deletedAt, versionId, originalRecordId } = envelope;
    if (!isRecordType(type)) return null;
    const metadata = { id, createdAt, updatedAt, deletedAt, versionId };
    if (envelope.ciphertext === null) return deletedAt ? createPurgedEntry(type, metadata) : null;

    const plainFields = this.decryptFields(envelope.ciphertext, envelope);
    const { success, data: fields } = parseRecordFields(type, plainFields);
    if (!success) return null;
    const record: AnyRecord = Object.assign(fields, metadata);
    if (originalRecordId) record.conflictOfId = originalRecordId;
    return { type, record };
  }

  private decryptFields(base64Ciphertext: string, envelope: ReadableEnvelope): unknown {
    const bytes = this.crypto.toBytes(base64Ciphertext, 'base64');
    if (bytes[0] !== FORMAT_VERSION) return null;
    // A conflict copy is the losing version unchanged, stored under that version's id.
    const { type, id, versionId, originalRecordId } = envelope;
    if (originalRecordId && id !== versionId) return null;
    const associatedData = this.getAssociatedData(type, originalRecordId ?? id, envelope);
    try {
      const plaintext = this.crypto.decrypt(this.syncKey.bytes, bytes.subarray(1), associatedData);
      return JSON.parse(this.crypto.toText(plaintext, 'utf8'));
    } catch {
      return null;
    }
  }

  private getAssociatedData(
    type: string,
    id: string,
    { versionId, updatedAt, deletedAt }: AuthenticatedFields,
  ): Uint8Array {
    const fields = [FORMAT_VERSION, this.syncKey.id, type, id, versionId, updatedAt, deletedAt];
    return this.crypto.toBytes(JSON.stringify(fields), 'utf8');
  }
}
