import { randomBytes } from 'node:crypto';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { decryptBlob, encryptFile, getBlobPath } from './blobFiles';
import { getEncryptedSize } from './fileCipher';

const MIB = 1024 * 1024;
const ENCRYPTED_CHUNK_BYTES = MIB + 28;

async function encryptRandomFile(byteCount: number) {
  const services = createFakeServices();
  const plaintext = randomBytes(byteCount);
  await services.fileSystem.append('/temporary/picked', plaintext);
  const blob = await encryptFile(services, '/temporary/picked');
  await services.fileSystem.remove('/temporary/picked');
  const blobPath = getBlobPath(services.fileSystem, blob.blobKey);
  return { services, files: services.fileSystem.files, plaintext, blob, blobPath };
}

function getChunk(bytes: Buffer, index: number): Buffer {
  return bytes.subarray(1 + index * ENCRYPTED_CHUNK_BYTES, 1 + (index + 1) * ENCRYPTED_CHUNK_BYTES);
}

test.each([0, 1, MIB, MIB + 1, 2 * MIB])(
  'a file of %d bytes decrypts unchanged',
  async (byteCount) => {
    const { services, files, plaintext, blob, blobPath } = await encryptRandomFile(byteCount);

    const { path } = await decryptBlob(services, blob, 'copy');

    expect(plaintext.equals(files.get(path))).toBe(true);
    expect(files.get(blobPath).length).toBe(getEncryptedSize(byteCount));
  },
);

test.each<[string, (bytes: Buffer) => Buffer]>([
  ['emptied', (bytes) => bytes.subarray(0, 0)],
  ['cut to its header', (bytes) => bytes.subarray(0, 1)],
  ['cut after a whole chunk', (bytes) => bytes.subarray(0, 1 + 2 * ENCRYPTED_CHUNK_BYTES)],
  ['cut by one byte', (bytes) => bytes.subarray(0, -1)],
  ['extended', (bytes) => Buffer.concat([bytes, Buffer.of(0)])],
  [
    'reordered',
    (bytes) =>
      Buffer.concat([bytes.subarray(0, 1), ...[1, 0, 2].map((index) => getChunk(bytes, index))]),
  ],
])('a blob that was %s fails and leaves no plaintext', async (_change, changeBlob) => {
  const { services, files, blob, blobPath } = await encryptRandomFile(2 * MIB + 5);
  files.set(blobPath, new Uint8Array(changeBlob(Buffer.from(files.get(blobPath)))));

  await expect(decryptBlob(services, blob, 'copy')).rejects.toMatchObject({ reason: 'damaged' });
  expect([...files.keys()]).toEqual([blobPath]);
});

test.each(['', '../keys', '44444444-4444-4444-8444-444444444444/..'])(
  'the blobKey "%s" is no path',
  (blobKey) => {
    expect(() => getBlobPath(createFakeServices().fileSystem, blobKey)).toThrow('not a UUID');
  },
);
