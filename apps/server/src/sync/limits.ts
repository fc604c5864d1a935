export const KIB = 1024;
export const MIB = 1024 * KIB;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_PUSH_BODY_BYTES = 16 * MIB;
export const MAX_PUSH_RECORD_COUNT = 1000;
export const MAX_CIPHERTEXT_BYTES = 4 * MIB;
/** A 25 MiB file plus the overhead of its chunked encryption. */
export const MAX_BLOB_BYTES = 25 * MIB + 64 * KIB;
export const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
export const DELETED_RECORD_RETENTION_MS = 30 * DAY_MS;
/** Charged for each row or blob, so that the storage limit also bounds their count. */
export const ROW_OVERHEAD_BYTES = 256;

export interface SyncLimits {
  ownerStorageBytes: number;
  pageRecordCount: number;
  /** A page ends with the record that brings its ciphertext to this size. */
  pageBytes: number;
}

export const DEFAULT_SYNC_LIMITS: SyncLimits = {
  ownerStorageBytes: 2048 * MIB,
  pageRecordCount: 2000,
  pageBytes: 4 * MIB,
};

export function getDecodedByteCount(base64: string | null): number {
  if (base64 === null) return 0;
  const paddingLength = Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  return (base64.length * 3) / 4 - paddingLength;
}
