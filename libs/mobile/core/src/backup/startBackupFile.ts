import type { SecretKey } from '../keys';
import type { PlatformServices } from '../platform';
import { throwIfAborted, yieldToEventLoop } from '../scheduling';
import { createFrameCipher, encodeFrame, FORMAT_VERSION, FRAME_KINDS, SIGNATURE } from './frames';
import { encodeHeader, type BackupHeader } from './payloads';

/** Encrypts and appends one frame, then lets the event loop run. A string is written as UTF-8. */
export type FrameWriter = (kind: number, plaintext: Uint8Array | string) => Promise<void>;

/** Writes everything up to the first encrypted frame. */
export async function startBackupFile(
  { crypto, fileSystem }: PlatformServices,
  path: string,
  { header, vaultKey }: { header: BackupHeader; vaultKey: SecretKey },
  signal: AbortSignal | undefined,
): Promise<FrameWriter> {
  const { payload, checksum } = encodeHeader(crypto, header);
  const cipher = createFrameCipher(crypto, vaultKey, checksum);
  await fileSystem.append(
    path,
    Uint8Array.of(...crypto.toBytes(SIGNATURE, 'utf8'), FORMAT_VERSION),
  );
  await fileSystem.append(path, encodeFrame(FRAME_KINDS.header, payload));

  let index = 0;
  return async (kind, plaintext) => {
    throwIfAborted(signal);
    index++;
    const bytes = typeof plaintext === 'string' ? crypto.toBytes(plaintext, 'utf8') : plaintext;
    await fileSystem.append(path, encodeFrame(kind, cipher.encrypt({ index, kind }, bytes)));
    await yieldToEventLoop();
  };
}
