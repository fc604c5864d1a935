import { decryptBlob, storeBlob } from '@daykeep/core/files';
import { decryptVaultText } from '@daykeep/core/keys';
import { EnvelopeCodec } from '@daykeep/core/sync';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { nodeCryptoService as crypto } from '../dev/fakes/nodeCryptoService';
import { TEST_KEYS } from '../dev/testLogins';

// These ciphertexts stand for data on users' phones and servers. Never regenerate them.

const OTHER_ID = '99999999-9999-4999-8999-999999999999';

function replaceByte(base64: string, index: number): string {
  const bytes = Buffer.from(base64, 'base64');
  bytes[index] ^= 3;
  return bytes.toString('base64');
}

describe('a record envelope', () => {
  const codec = new EnvelopeCodec(crypto, TEST_KEYS.syncKey);
  // Its fields are also those of a valid project, so only authentication can refuse that type.
  const envelope = {
    type: 'folder',
    id: 'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa',
    versionId: 'bbbbbbbb-bbbb-4bbb-8bbb-bbbbbbbbbbbb',
    createdAt: '2027-01-12T09:41:00.000Z',
    updatedAt: '2027-01-12T09:41:00.000Z',
    deletedAt: null,
    ciphertext:
      'AR9AeiwkjmRglUavWDyz29LpbI+6f9o/AI9PjZ3lt9yHKf2l92MKsb/2UjduHr1fSZCErTJ6hRZB8kyxifWt',
  };

  test('decrypts', () => {
    expect(codec.decryptEnvelope(envelope)?.record.name).toBe('Identity');
  });

  test.each([
    ['type', { type: 'project' }],
    ['id', { id: OTHER_ID }],
    ['versionId', { versionId: OTHER_ID }],
    ['updatedAt', { updatedAt: '2027-01-12T09:41:00.001Z' }],
    ['deletedAt', { deletedAt: '2027-01-12T09:41:00.000Z' }],
    ['originalRecordId', { originalRecordId: OTHER_ID }],
    ['format version', { ciphertext: replaceByte(envelope.ciphertext, 0) }],
    ['ciphertext', { ciphertext: replaceByte(envelope.ciphertext, 20) }],
  ])('fails with a changed %s', (_fieldName, changes) => {
    expect(codec.decryptEnvelope({ ...envelope, ...changes })).toBeNull();
  });

  test('fails with a changed key id', () => {
    const otherCodec = new EnvelopeCodec(crypto, { ...TEST_KEYS.syncKey, id: OTHER_ID });

    expect(otherCodec.decryptEnvelope(envelope)).toBeNull();
  });
});

describe('vault text', () => {
  const { vaultKey } = TEST_KEYS;
  const body = '/36VnYMtzDfjHkSPTgFEspTfO9a8Qi9gABtpWUVnjrC7kt9owrX9Sm7nvcya';

  test('decrypts', () => {
    expect(decryptVaultText(crypto, vaultKey, `1.${vaultKey.id}.${body}`)).toBe('Safe: 12-34-56 ü');
  });

  test.each([
    ['format version', vaultKey.id, `2.${vaultKey.id}.${body}`],
    ['key id', OTHER_ID, `1.${OTHER_ID}.${body}`],
    ['ciphertext', vaultKey.id, `1.${vaultKey.id}.${replaceByte(body, 14)}`],
    ['tag length', vaultKey.id, `1.${vaultKey.id}.${body.slice(0, -8)}`],
  ])('fails with a changed %s', (_fieldName, id, ciphertext) => {
    expect(() => decryptVaultText(crypto, { ...vaultKey, id }, ciphertext)).toThrow();
  });
});

describe('a file', () => {
  const file = 'AUljW1LUvk02+Pv4mDC0JzF79bm/JoUPIDO/4nE2+L2Qq4z6HsQzYw==';
  // The same key and plaintext, encrypted as chunk 1 and as a chunk that is not the last.
  const fileWithOtherIndex = 'AcfKiiJPVGVCZOAcP965YpxnZ+0EOl9Ga8FFAzXrzIXr5G9BWmLpgw==';
  const fileWithoutFinalFlag = 'Afxd090hgdHvZzDo3ZX5dzjxIYKwKk6z4iM9jSm7uN6yjuNoVjX9qA==';

  async function decryptFile(base64: string): Promise<string> {
    const services = createFakeServices();
    const blob = { blobKey: OTHER_ID, fileKey: Buffer.alloc(32, 3).toString('base64') };
    await storeBlob(services, blob.blobKey, (path) =>
      services.fileSystem.append(path, Buffer.from(base64, 'base64')),
    );
    const { path } = await decryptBlob(services, blob, 'file');
    return crypto.toText(services.fileSystem.readFile(path), 'utf8');
  }

  test('decrypts', async () => {
    expect(await decryptFile(file)).toBe('frozen file');
  });

  test.each([
    ['format version', replaceByte(file, 0)],
    ['chunk index', fileWithOtherIndex],
    ['final-chunk flag', fileWithoutFinalFlag],
    ['ciphertext', replaceByte(file, 15)],
  ])('fails with a changed %s', async (_fieldName, changedFile) => {
    await expect(decryptFile(changedFile)).rejects.toMatchObject({ reason: 'damaged' });
  });
});
