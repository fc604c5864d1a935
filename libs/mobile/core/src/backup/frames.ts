import type { SecretKey } from '../keys';
import type { CryptoService } from '../platform';
import { BackupError } from './BackupError';

// A backup is the signature, one format version byte, then frames. docs/backup.md describes them.
export const SIGNATURE = 'DAYKEEP-BACKUP';
export const FORMAT_VERSION = 1;

export const FRAME_KINDS = { header: 1, manifest: 2, records: 3, blobChunk: 4, end: 5 } as const;
export const FRAME_PREFIX_BYTES = 9;
/** Above the largest record, and low enough to read a frame into memory. */
const MAX_PAYLOAD_BYTES = 16 * 1024 * 1024;

export interface Frame {
  /** The header has index 0. */
  index: number;
  kind: number;
  payloadOffset: number;
  payloadBytes: number;
}

/** The length is repeated with its bits inverted, so an altered length is not read as truncation. */
export function encodeFrame(kind: number, payload: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(FRAME_PREFIX_BYTES + payload.length);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, kind);
  view.setInt32(1, payload.length);
  view.setInt32(5, ~payload.length);
  bytes.set(payload, FRAME_PREFIX_BYTES);
  return bytes;
}

export function decodeFramePrefix(prefix: Uint8Array): Pick<Frame, 'kind' | 'payloadBytes'> {
  if (prefix.length < FRAME_PREFIX_BYTES) throw new BackupError('truncated');
  const view = new DataView(prefix.buffer, prefix.byteOffset, prefix.length);
  const kind = view.getUint8(0);
  const payloadBytes = view.getUint32(1);
  const isKindValid = kind >= FRAME_KINDS.header && kind <= FRAME_KINDS.end;
  const isLengthValid = payloadBytes <= MAX_PAYLOAD_BYTES && view.getInt32(5) === ~payloadBytes;
  if (!isKindValid || !isLengthValid) throw new BackupError('damaged');
  return { kind, payloadBytes };
}

export interface FrameCipher {
  encrypt(frame: Pick<Frame, 'index' | 'kind'>, plaintext: Uint8Array): Uint8Array;
  /** Throws with the reason `damaged` when authentication fails. */
  decrypt(frame: Frame, ciphertext: Uint8Array): Uint8Array;
}

/** The key binds each frame to one header, and the associated data binds it to its position. */
export function createFrameCipher(
  crypto: CryptoService,
  vaultKey: SecretKey,
  headerChecksum: Uint8Array,
): FrameCipher {
  const label = `daykeep/backup/${FORMAT_VERSION}/${crypto.toText(headerChecksum, 'hex')}`;
  const key = crypto.deriveSubkey(vaultKey.bytes, label);
  const getAssociatedData = ({ index, kind }: Pick<Frame, 'index' | 'kind'>): Uint8Array =>
    crypto.toBytes(`${index}/${kind}`, 'utf8');
  return {
    encrypt: (frame, plaintext) => crypto.encrypt(key, plaintext, getAssociatedData(frame)),
    decrypt(frame, ciphertext) {
      try {
        return crypto.decrypt(key, ciphertext, getAssociatedData(frame));
      } catch {
        throw new BackupError('damaged');
      }
    },
  };
}
