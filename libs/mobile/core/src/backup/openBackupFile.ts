import type { FileSystem, PlatformServices } from '../platform';
import { BackupError } from './BackupError';
import {
  decodeFramePrefix,
  FORMAT_VERSION,
  FRAME_KINDS,
  FRAME_PREFIX_BYTES,
  SIGNATURE,
  type Frame,
} from './frames';
import { decodeHeader, type BackupHeader } from './payloads';

const FIRST_FRAME_OFFSET = SIGNATURE.length + 1;

/** A file with a complete structure. Nothing in it is authenticated yet. */
export interface BackupFile {
  path: string;
  sizeBytes: number;
  header: BackupHeader;
  headerChecksum: Uint8Array;
  encryptedFrames: Frame[];
}

/** Makes the checks that need no password. Rejects with `BackupError`. */
export async function openBackupFile(
  services: PlatformServices,
  path: string,
): Promise<BackupFile> {
  const { crypto, fileSystem } = services;
  const sizeBytes = await fileSystem.getSize(path);
  if (sizeBytes === 0) throw new BackupError('notBackup');
  await checkSignatureAndVersion(services, path);
  const [headerFrame, ...encryptedFrames] = await listFrames(fileSystem, path, sizeBytes);
  if (headerFrame?.kind !== FRAME_KINDS.header) throw new BackupError('damaged');
  const payload = await fileSystem.readRange(
    path,
    headerFrame.payloadOffset,
    headerFrame.payloadBytes,
  );
  const { header, checksum } = decodeHeader(crypto, payload);
  return { path, sizeBytes, header, headerChecksum: checksum, encryptedFrames };
}

async function checkSignatureAndVersion(
  { crypto, fileSystem }: PlatformServices,
  path: string,
): Promise<void> {
  const bytes = await fileSystem.readRange(path, 0, FIRST_FRAME_OFFSET);
  const signature = crypto.toText(bytes.subarray(0, SIGNATURE.length), 'utf8');
  if (!SIGNATURE.startsWith(signature)) throw new BackupError('notBackup');
  const formatVersion = bytes[SIGNATURE.length];
  if (formatVersion === undefined) throw new BackupError('truncated');
  if (formatVersion > FORMAT_VERSION) throw new BackupError('newerVersion');
  if (formatVersion !== FORMAT_VERSION) throw new BackupError('damaged');
}

/** Reads only the prefixes. A complete file stops exactly where its end frame does. */
async function listFrames(
  fileSystem: FileSystem,
  path: string,
  sizeBytes: number,
): Promise<Frame[]> {
  const frames: Frame[] = [];
  let offset = FIRST_FRAME_OFFSET;
  while (offset < sizeBytes) {
    if (frames[frames.length - 1]?.kind === FRAME_KINDS.end) throw new BackupError('damaged');
    const prefix = decodeFramePrefix(await fileSystem.readRange(path, offset, FRAME_PREFIX_BYTES));
    const payloadOffset = offset + FRAME_PREFIX_BYTES;
    frames.push({ ...prefix, index: frames.length, payloadOffset });
    offset = payloadOffset + prefix.payloadBytes;
  }
  if (offset > sizeBytes || frames[frames.length - 1]?.kind !== FRAME_KINDS.end) {
    throw new BackupError('truncated');
  }
  return frames;
}
