import { getRecordDefinition, type AnyRecord, type RecordType } from '@daykeep/domain/records';
import {
  decryptVaultText,
  encryptVaultText,
  getVaultKeyId,
  VAULT_CIPHERTEXT_FIELDS,
  type OwnerKeys,
} from '../keys';
import type { CryptoService } from '../platform';
import { createRecordIdDeriver, isDerivedRecordId, type RecordEntry } from '../records';

const ciphertextFieldsByType: Partial<Record<RecordType, string>> = VAULT_CIPHERTEXT_FIELDS;

export type TypedRecord = Pick<RecordEntry, 'type' | 'record'>;

/** Converts one record. It is synchronous: call it in `forEachInSlices` or `forEachInBatches`. */
export type RecordRekeyer = (source: TypedRecord) => AnyRecord;

/**
 * Converts records from `sourceKeys` to `targetKeys`, in any order: derived ids, every reference to
 * them, and vault ciphertext. Times and version ids are kept. `getSourceRecord` finds the records,
 * deleted ones included, that an id depends on.
 */
export function createRecordRekeyer(
  crypto: CryptoService,
  sourceKeys: OwnerKeys,
  targetKeys: OwnerKeys,
  getSourceRecord: (id: string) => TypedRecord | undefined,
): RecordRekeyer {
  const deriveSourceId = createRecordIdDeriver(crypto, sourceKeys.syncKey.bytes);
  const deriveTargetId = createRecordIdDeriver(crypto, targetKeys.syncKey.bytes);
  const targetIdsBySourceId = new Map<string, string>();

  /** Returns `text` unchanged unless it is the derived id of a source record. */
  function convertId(text: string): string {
    if (!isDerivedRecordId(text)) return text;
    const targetId = targetIdsBySourceId.get(text) ?? computeTargetId(text);
    targetIdsBySourceId.set(text, targetId);
    return targetId;
  }

  function computeTargetId(sourceId: string): string {
    const source = getSourceRecord(sourceId);
    const identity = source && getRecordDefinition(source.type).getIdentity?.(source.record);
    // The comparison fails for a purged record, and for one edited away from its identity.
    if (!identity || deriveSourceId(source.type, identity) !== sourceId) return sourceId;
    return deriveTargetId(source.type, identity.map(convertId));
  }

  // References are found by value, so a field that a later version adds is converted too.
  function convertReferences(value: unknown): unknown {
    if (typeof value === 'string') return convertId(value);
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return value.map(convertReferences);
    return Object.fromEntries(
      Object.entries(value).map(([name, fieldValue]) => [name, convertReferences(fieldValue)]),
    );
  }

  /** Ciphertext of a replaced vault key is kept as it is: `replacedBundles` can still open it. */
  function convertVaultCiphertext(ciphertext: unknown): unknown {
    if (typeof ciphertext !== 'string') return ciphertext;
    if (getVaultKeyId(ciphertext) !== sourceKeys.vaultKey.id) return ciphertext;
    const text = decryptVaultText(crypto, sourceKeys.vaultKey, ciphertext);
    return encryptVaultText(crypto, targetKeys.vaultKey, text);
  }

  return ({ type, record }) => {
    const targetRecord = convertReferences(record) as AnyRecord;
    const cipherField = ciphertextFieldsByType[type];
    if (cipherField) targetRecord[cipherField] = convertVaultCiphertext(record[cipherField]);
    return targetRecord;
  };
}
