import { toLocalDate } from '@daykeep/domain/dates';
import {
  createTemporaryFile,
  getBlobPath,
  type StorageContext,
  type TemporaryFile,
} from '../files';
import type { KeyBundle, SecretKey } from '../keys';
import type { RecordEntry } from '../records';
import type { BackupJobOptions } from './BackupJobOptions';
import { collectBlobs } from './collectBlobs';
import { FRAME_KINDS } from './frames';
import type { BackupEntry, BackupManifest } from './payloads';
import { startBackupFile, type FrameWriter } from './startBackupFile';

const BLOB_CHUNK_BYTES = 1024 * 1024;
/** A frame closes after the record that passes this length, so it parses in a few milliseconds. */
const TARGET_RECORDS_JSON_LENGTH = 128 * 1024;
/** For progress only: about this many records take as long to write as one blob chunk. */
const RECORDS_PER_CHUNK = 1000;

export interface BackupKeys {
  bundle: KeyBundle;
  /** Unwrapped from `bundle`, which proves that the user can open the backup. */
  vaultKey: SecretKey;
}

export interface CreatedBackup extends TemporaryFile {
  name: string;
  /** Epoch milliseconds. */
  createdAt: number;
  sizeBytes: number;
}

/** Writes the records as they are at the call, which must all be loaded. Failure leaves no file. */
export async function createBackup(
  context: StorageContext,
  { bundle, vaultKey }: BackupKeys,
  options: BackupJobOptions = {},
): Promise<CreatedBackup> {
  const { services, database } = context;
  const { crypto, clock, fileSystem } = services;
  const createdAt = clock.now();
  const entries = database.store.listLoadedEntries();
  const blobs = [...(await collectBlobs(context, entries, options))].map(
    ([blobKey, byteCount]) => ({
      blobKey,
      chunkCount: Math.ceil(byteCount / BLOB_CHUNK_BYTES),
    }),
  );
  const manifest: BackupManifest = { replacedBundles: database.keys.get().replacedBundles, blobs };
  const header = { id: crypto.createUuid(), createdAt: new Date(createdAt).toISOString(), bundle };

  const totalWork = blobs.reduce(
    (sum, { chunkCount }) => sum + chunkCount * RECORDS_PER_CHUNK,
    entries.length,
  );
  let completedWork = 0;
  function reportWork(recordCount: number): void {
    completedWork += recordCount;
    options.onProgress?.('writing', completedWork / totalWork);
  }

  const name = `Daykeep-${toLocalDate(createdAt)}.daykeep`;
  const file = await createTemporaryFile(services, name, async (path) => {
    const writeFrame = await startBackupFile(services, path, { header, vaultKey }, options.signal);
    await writeFrame(FRAME_KINDS.manifest, JSON.stringify(manifest));
    await writeRecordFrames(writeFrame, entries, reportWork);
    for (const { blobKey, chunkCount } of blobs) {
      const blobPath = getBlobPath(fileSystem, blobKey);
      for (let index = 0; index < chunkCount; index++) {
        const chunk = await fileSystem.readRange(
          blobPath,
          index * BLOB_CHUNK_BYTES,
          BLOB_CHUNK_BYTES,
        );
        await writeFrame(FRAME_KINDS.blobChunk, chunk);
        reportWork(RECORDS_PER_CHUNK);
      }
    }
    await writeFrame(FRAME_KINDS.end, '{}');
  });
  return { ...file, name, createdAt, sizeBytes: await fileSystem.getSize(file.path) };
}

async function writeRecordFrames(
  writeFrame: FrameWriter,
  entries: readonly RecordEntry[],
  onFrameWritten: (recordCount: number) => void,
): Promise<void> {
  let jsonTexts: string[] = [];
  let jsonLength = 0;
  for (const [index, { type, record, isPurged }] of entries.entries()) {
    const json = JSON.stringify({ type, record, isPurged } satisfies BackupEntry);
    jsonTexts.push(json);
    jsonLength += json.length;
    if (jsonLength < TARGET_RECORDS_JSON_LENGTH && index < entries.length - 1) continue;
    await writeFrame(FRAME_KINDS.records, `[${jsonTexts.join(',')}]`);
    onFrameWritten(jsonTexts.length);
    jsonTexts = [];
    jsonLength = 0;
  }
}
