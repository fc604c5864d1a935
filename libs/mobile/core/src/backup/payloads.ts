import type { AnyRecord } from '@daykeep/domain/records';
import { z } from 'zod';
import type { KeyBundle } from '../keys';
import type { CryptoService } from '../platform';
import { BackupError } from './BackupError';

const CHECKSUM_BYTES = 32;

const headerSchema = z.object({
  /** Random, so that no two backups share a key. */
  id: z.string(),
  createdAt: z.iso.datetime(),
  bundle: z.object({
    syncKeyId: z.string(),
    vaultKeyId: z.string(),
    revision: z.int(),
    kdf: z.object({ salt: z.string(), memoryKib: z.int(), passes: z.int(), parallelism: z.int() }),
    wrappedSyncKey: z.string(),
    wrappedVaultKey: z.string(),
    mac: z.string(),
  }),
});

/** The only part of a backup that is not encrypted. */
export type BackupHeader = z.output<typeof headerSchema>;

export interface BackupManifest {
  replacedBundles: KeyBundle[];
  /** In the order of their chunk frames. */
  blobs: { blobKey: string; chunkCount: number }[];
}

/** A later version of the app may have written a `type` that this one lacks. */
export interface BackupEntry {
  type: string;
  record: AnyRecord;
  isPurged?: true;
}

/** Needs no secret: it tells a damaged header from a wrong password. */
function computeChecksum(crypto: CryptoService, jsonBytes: Uint8Array): Uint8Array {
  return crypto.computeHmac(crypto.toBytes('daykeep/backup-header', 'utf8'), jsonBytes);
}

export function encodeHeader(
  crypto: CryptoService,
  header: BackupHeader,
): { payload: Uint8Array; checksum: Uint8Array } {
  const jsonBytes = crypto.toBytes(JSON.stringify(header), 'utf8');
  const checksum = computeChecksum(crypto, jsonBytes);
  return { payload: Uint8Array.from([...checksum, ...jsonBytes]), checksum };
}

export function decodeHeader(
  crypto: CryptoService,
  payload: Uint8Array,
): { header: BackupHeader; checksum: Uint8Array } {
  const jsonBytes = payload.subarray(CHECKSUM_BYTES);
  const checksum = computeChecksum(crypto, jsonBytes);
  if (!crypto.areBytesEqual(checksum, payload.subarray(0, CHECKSUM_BYTES))) {
    throw new BackupError('damaged');
  }
  try {
    return { header: headerSchema.parse(JSON.parse(crypto.toText(jsonBytes, 'utf8'))), checksum };
  } catch {
    throw new BackupError('damaged');
  }
}
