import type { SecretKey } from '../keys';
import type { PlatformServices } from '../platform';
import { throwIfAborted, yieldToEventLoop } from '../scheduling';
import { BackupError } from './BackupError';
import type { BackupJobOptions } from './BackupJobOptions';
import { createFrameCipher, FRAME_KINDS, type Frame } from './frames';
import type { BackupFile } from './openBackupFile';
import type { BackupEntry, BackupManifest } from './payloads';

/** An authenticated backup, which is read one frame at a time. */
export interface VerifiedBackup {
  manifest: BackupManifest;
  recordFrames: Frame[];
  framesByBlobKey: Map<string, Frame[]>;
  readFrame(frame: Frame): Promise<Uint8Array>;
  readEntries(frame: Frame): Promise<BackupEntry[]>;
}

/** Authenticates every frame and writes nothing. Rejects with the reason `damaged`. */
export async function verifyBackup(
  { crypto, fileSystem }: PlatformServices,
  { path, sizeBytes, headerChecksum, encryptedFrames }: BackupFile,
  vaultKey: SecretKey,
  { signal, onProgress }: BackupJobOptions,
): Promise<VerifiedBackup> {
  const cipher = createFrameCipher(crypto, vaultKey, headerChecksum);

  async function readFrame(frame: Frame): Promise<Uint8Array> {
    await yieldToEventLoop();
    throwIfAborted(signal);
    const ciphertext = await fileSystem.readRange(path, frame.payloadOffset, frame.payloadBytes);
    return cipher.decrypt(frame, ciphertext);
  }

  async function readJson<Value>(frame: Frame): Promise<Value> {
    return JSON.parse(crypto.toText(await readFrame(frame), 'utf8'));
  }

  for (const frame of encryptedFrames) {
    await readFrame(frame);
    onProgress?.('verifying', (frame.payloadOffset + frame.payloadBytes) / sizeBytes);
  }

  const filterFrames = (kind: number): Frame[] =>
    encryptedFrames.filter((frame) => frame.kind === kind);
  const [manifestFrame] = filterFrames(FRAME_KINDS.manifest);
  if (!manifestFrame) throw new BackupError('damaged');
  const manifest = await readJson<BackupManifest>(manifestFrame);
  const chunkFrames = filterFrames(FRAME_KINDS.blobChunk);
  return {
    manifest,
    recordFrames: filterFrames(FRAME_KINDS.records),
    framesByBlobKey: new Map(
      manifest.blobs.map(({ blobKey, chunkCount }) => [blobKey, chunkFrames.splice(0, chunkCount)]),
    ),
    readFrame,
    readEntries: readJson<BackupEntry[]>,
  };
}
