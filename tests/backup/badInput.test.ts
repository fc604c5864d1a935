import { BackupError } from '@daykeep/core/backup';
import { createFileDocument } from '@daykeep/state/vault';
import type { Phone } from '../account/phones';
import { createPickedFile } from '../vault/vaultFixtures';
import {
  createBackupBytes,
  createPhone,
  createRestoreRequest,
  listBlobs,
  listEntries,
  restoreBytes,
} from './backupFixtures';

const VERSION_OFFSET = 14;
const FRAME_PREFIX_BYTES = 9;

let source: Phone;
let bytes: Buffer;
let target: Phone;

beforeEach(async () => {
  source = await createPhone();
  source.database.records.create('note', { title: 'Ideas' });
  await createFileDocument(source, await createPickedFile(source, 'first'));
  await createFileDocument(source, await createPickedFile(source, 'other'));
  bytes = await createBackupBytes(source);
  target = await createPhone();
});

function getRefusalReason(fileBytes: Uint8Array): Promise<unknown> {
  return restoreBytes(target, fileBytes).then(
    () => 'accepted',
    (error: unknown) => (error instanceof BackupError ? error.reason : error),
  );
}

function replaceByte(offset: number, value: number): Buffer {
  const alteredBytes = Buffer.from(bytes);
  alteredBytes[offset] = value;
  return alteredBytes;
}

/** Returns the file up to the manifest, then the manifest, records, two chunks and the end. */
async function splitIntoFrames(fileBytes: Buffer): Promise<Buffer[]> {
  const { file } = await createRestoreRequest(target, fileBytes);
  const offsets = file.encryptedFrames.map((frame) => frame.payloadOffset - FRAME_PREFIX_BYTES);
  return [0, ...offsets].map((offset, index) => fileBytes.subarray(offset, offsets[index]));
}

test.each(['', 'date,amount\n2027-01-12,4.50\n', '%PDF'])('%j is not a backup', async (text) => {
  expect(await getRefusalReason(Buffer.from(text))).toBe('notBackup');
});

test('a later format version is reported as newer', async () => {
  expect(await getRefusalReason(replaceByte(VERSION_OFFSET, 2))).toBe('newerVersion');
});

test('a file that is cut at any length is reported as truncated', async () => {
  const reasons = new Set<unknown>();

  for (let length = 1; length < bytes.length; length++) {
    reasons.add(await getRefusalReason(bytes.subarray(0, length)));
  }

  expect([...reasons]).toEqual(['truncated']);
});

test('an altered byte in any frame is reported as damage', async () => {
  const reasons = new Set<unknown>();

  for (let offset = VERSION_OFFSET + 1; offset < bytes.length; offset += 13) {
    reasons.add(await getRefusalReason(replaceByte(offset, bytes.readUInt8(offset) ^ 0x10)));
  }

  expect([...reasons]).toEqual(['damaged']);
}, 30_000);

test('an altered kind of the end frame is reported as damage', async () => {
  const endFrameBytes = (await splitIntoFrames(bytes))[5]?.length ?? 0;

  expect(await getRefusalReason(replaceByte(bytes.length - endFrameBytes, 21))).toBe('damaged');
});

test.each([
  ['swapped', [0, 1, 2, 4, 3, 5]],
  ['dropped', [0, 1, 2, 3, 5]],
  ['repeated', [0, 1, 2, 3, 3, 4, 5]],
  ['appended', [0, 1, 2, 3, 4, 5, 5]],
])('a %s frame is reported as damage', async (_name, order) => {
  const frames = await splitIntoFrames(bytes);

  const reason = await getRefusalReason(
    Buffer.concat(order.map((index) => frames[index] as Buffer)),
  );

  expect(reason).toBe('damaged');
});

test('a frame from another backup with the same keys is reported as damage', async () => {
  const frames = await splitIntoFrames(bytes);
  frames[2] = (await splitIntoFrames(await createBackupBytes(source)))[2] as Buffer;

  expect(await getRefusalReason(Buffer.concat(frames))).toBe('damaged');
});

test('damage in the last byte is found before anything is written', async () => {
  const entries = listEntries(target);

  await getRefusalReason(replaceByte(bytes.length - 1, bytes.readUInt8(bytes.length - 1) ^ 1));

  expect(listEntries(target)).toEqual(entries);
  expect(listBlobs(target)).toEqual({});
});
