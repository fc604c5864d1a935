import type { RecordType } from '@daykeep/domain/records';
import type { CryptoService } from '../platform';

export type RecordIdDeriver = (type: RecordType, identity: string[]) => string;

/** Derived ids are version 8 UUIDs. They are keyed, so the server learns nothing from them. */
export function createRecordIdDeriver(crypto: CryptoService, syncKey: Uint8Array): RecordIdDeriver {
  const idKey = crypto.deriveSubkey(syncKey, 'daykeep/record-id');
  return (type, identity) => {
    const message = crypto.toBytes(JSON.stringify([type, ...identity]), 'utf8');
    const hex = crypto.toText(crypto.computeHmac(idKey, message), 'hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
  };
}

/** Checks the length and the version digit only. Random ids have version 4. */
export function isDerivedRecordId(text: string): boolean {
  return text.length === 36 && text.startsWith('-8', 13);
}
