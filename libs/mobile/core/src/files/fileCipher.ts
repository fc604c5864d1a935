import type { PlatformServices } from '../platform';
import { FileError } from './FileError';

// An encrypted file is one format version byte, then its chunks. A chunk is a nonce, up to 1 MiB
// of ciphertext and a tag. An empty file has one empty chunk.
const FORMAT_VERSION = 1;
const HEADER_BYTES = 1;
const CHUNK_BYTES = 1024 * 1024;
const CHUNK_OVERHEAD_BYTES = 28;
const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + CHUNK_OVERHEAD_BYTES;

export type FileServices = Pick<PlatformServices, 'crypto' | 'fileSystem'>;

/** Plaintext that is read one chunk at a time, so that a file is never whole in memory. */
export interface ChunkSource {
  chunkCount: number;
  readChunk(index: number): Promise<Uint8Array>;
}

function countChunks(byteCount: number, chunkBytes: number): number {
  return Math.max(1, Math.ceil(byteCount / chunkBytes));
}

export function getEncryptedSize(plaintextBytes: number): number {
  const overheadBytes = countChunks(plaintextBytes, CHUNK_BYTES) * CHUNK_OVERHEAD_BYTES;
  return HEADER_BYTES + plaintextBytes + overheadBytes;
}

export async function openPlainFile(
  { fileSystem }: FileServices,
  path: string,
): Promise<ChunkSource> {
  return {
    chunkCount: countChunks(await fileSystem.getSize(path), CHUNK_BYTES),
    readChunk: (index) => fileSystem.readRange(path, index * CHUNK_BYTES, CHUNK_BYTES),
  };
}

/** This and `readChunk` reject with the reason `damaged` when authentication fails. */
export async function openEncryptedFile(
  services: FileServices,
  path: string,
  fileKey: Uint8Array,
): Promise<ChunkSource> {
  const { crypto, fileSystem } = services;
  const [formatVersion] = await fileSystem.readRange(path, 0, HEADER_BYTES);
  if (formatVersion !== FORMAT_VERSION) throw new FileError('damaged');
  const bodyBytes = (await fileSystem.getSize(path)) - HEADER_BYTES;
  const chunkCount = countChunks(bodyBytes, ENCRYPTED_CHUNK_BYTES);

  async function readChunk(index: number): Promise<Uint8Array> {
    const offset = HEADER_BYTES + index * ENCRYPTED_CHUNK_BYTES;
    const ciphertext = await fileSystem.readRange(path, offset, ENCRYPTED_CHUNK_BYTES);
    try {
      return crypto.decrypt(fileKey, ciphertext, getAssociatedData(services, index, chunkCount));
    } catch {
      throw new FileError('damaged');
    }
  }

  return { chunkCount, readChunk };
}

export async function writePlainFile(
  { fileSystem }: FileServices,
  source: ChunkSource,
  path: string,
): Promise<void> {
  for (let index = 0; index < source.chunkCount; index++) {
    await fileSystem.append(path, await source.readChunk(index));
  }
}

export async function writeEncryptedFile(
  services: FileServices,
  source: ChunkSource,
  path: string,
  fileKey: Uint8Array,
): Promise<void> {
  const { crypto, fileSystem } = services;
  await fileSystem.append(path, Uint8Array.of(FORMAT_VERSION));
  for (let index = 0; index < source.chunkCount; index++) {
    const plaintext = await source.readChunk(index);
    const associatedData = getAssociatedData(services, index, source.chunkCount);
    await fileSystem.append(path, crypto.encrypt(fileKey, plaintext, associatedData));
  }
}

/** The index detects reordering, and the final-chunk flag detects truncation. */
function getAssociatedData(
  { crypto }: FileServices,
  index: number,
  chunkCount: number,
): Uint8Array {
  const isFinal = index === chunkCount - 1;
  return crypto.toBytes(`daykeep/file/${FORMAT_VERSION}/${index}/${isFinal}`, 'utf8');
}
