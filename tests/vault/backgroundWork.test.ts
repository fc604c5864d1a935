import { getBlobPath } from '@daykeep/core/files';
import type { FileTransfer } from '@daykeep/core/platform';
import { startRuntime, type Runtime } from '@daykeep/state/app';
import { addPasswordEntry, decryptPasswordEntry, secretCopied } from '@daykeep/state/passwords';
import { createFileDocument, createTextDocument } from '@daykeep/state/vault';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../dev/setUpTestDevice';
import {
  createFormValues,
  createPickedFile,
  listFilePaths,
  readDocumentText,
  vaultKey,
} from './vaultFixtures';

const ABSENT_BLOB_KEY = '44444444-4444-4444-8444-444444444444';

let services: FakeServices;
let runtime: Runtime & { services: FakeServices };
let upload: jest.SpyInstance<Promise<number>, [FileTransfer]>;

beforeEach(async () => {
  services = createFakeServices();
  upload = jest.spyOn(services.fileSystem, 'upload').mockResolvedValue(204);
  const { device, database } = await setUpTestDevice(services);
  const account = { ownerId: 'owner', email: 'sam@example.com', serverUrl: 'https://daykeep.test' };
  database.syncSettings.update({ account });
  await database.tokenStore.setToken('accessToken', 'token');
  await createPickedFile({ services });
  jest.useFakeTimers();
  const runtimeStart = startRuntime(services, device, database.instanceId);
  await jest.advanceTimersByTimeAsync(100);
  runtime = { ...(await runtimeStart), services };
});

afterEach(() => {
  runtime.stop();
  jest.useRealTimers();
});

async function addFile() {
  const document = await createFileDocument(runtime, await createPickedFile(runtime));
  await jest.advanceTimersByTimeAsync(0);
  return document;
}

test('a plaintext copy from an earlier run is removed at start', () => {
  expect(listFilePaths(runtime)).toEqual([]);
});

test('a copied secret is cleared after 30 s even if the system does not clear it', async () => {
  await services.clipboard.copySecret('secret', Infinity);
  runtime.store.dispatch(secretCopied());

  await jest.advanceTimersByTimeAsync(29_999);
  expect(services.clipboard.getText()).toBe('secret');
  await jest.advanceTimersByTimeAsync(1);
  expect(services.clipboard.getText()).toBe('');
});

test('Redux holds neither the vault key nor anything that it encrypts', async () => {
  const secret = 'planted-secret';
  const fields = { title: secret, username: secret, password: secret, site: secret, note: secret };
  const record = addPasswordEntry(runtime.database, vaultKey, fields);
  createTextDocument(runtime, createFormValues({ text: secret, locked: true }), vaultKey);
  await createFileDocument(
    runtime,
    await createPickedFile(runtime, secret),
    { locked: true },
    vaultKey,
  );
  decryptPasswordEntry(services.crypto, vaultKey, record);

  const stateJson = JSON.stringify(runtime.store.getState());

  expect(stateJson).toContain(record.passwordCipher);
  expect(stateJson).not.toContain(secret);
  expect(stateJson).not.toContain(JSON.stringify(vaultKey.bytes));
  expect(stateJson).not.toContain(services.crypto.toText(vaultKey.bytes, 'base64'));
});

describe('the uploader', () => {
  test('reports progress', async () => {
    upload.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.4)));

    const { blobKey } = await addFile();

    expect(runtime.store.getState().uploads.activeUpload).toEqual({ blobKey, percent: 40 });
  });

  test('keeps a failed upload queued and retries it', async () => {
    upload.mockResolvedValueOnce(500);
    const { blobKey } = await addFile();
    expect(runtime.database.blobUploads.list()).toEqual([blobKey]);

    await jest.advanceTimersByTimeAsync(2000);

    expect(runtime.database.blobUploads.list()).toEqual([]);
  });

  test('backs off while the server keeps failing', async () => {
    upload.mockRejectedValue(new Error('Network request failed'));
    await addFile();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(upload.mock.calls.length).toBeLessThanOrEqual(8);
  });

  test('reports a full account', async () => {
    upload.mockResolvedValue(413);

    await addFile();

    expect(runtime.store.getState().uploads.failure).toBe('storageFull');
  });

  test('waits while sync is off, and starts when it is turned on', async () => {
    runtime.database.syncSettings.update({ syncEnabled: false });
    await addFile();
    expect(upload).not.toHaveBeenCalled();

    runtime.database.syncSettings.update({ syncEnabled: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(upload).toHaveBeenCalledTimes(1);
  });

  test('drops a key whose blob this phone does not hold', async () => {
    runtime.database.blobUploads.add(ABSENT_BLOB_KEY);

    await jest.advanceTimersByTimeAsync(0);

    expect(runtime.database.blobUploads.list()).toEqual([]);
    expect(upload).not.toHaveBeenCalled();
  });
});

describe('a download', () => {
  type ServeBlob = (path: string, blob: Uint8Array) => Promise<number>;

  async function serveBytes(path: string, bytes: Uint8Array): Promise<number> {
    await services.fileSystem.append(path, bytes);
    return 200;
  }

  test.each<[string, ServeBlob, string]>([
    [
      'is interrupted',
      (path, blob) =>
        serveBytes(path, blob.slice(0, 9)).then(() => Promise.reject(new Error('reset'))),
      'downloadFailed',
    ],
    ['is truncated', (path, blob) => serveBytes(path, blob.slice(0, -1)), 'damaged'],
    ['was altered', (path, blob) => serveBytes(path, blob.slice().fill(0, 14)), 'damaged'],
    ['is not on the server', async () => 404, 'missing'],
  ])('that %s fails and leaves no file', async (_fault, serveBlob, reason) => {
    const document = await addFile();
    const blobPath = getBlobPath(services.fileSystem, document.blobKey);
    const blob = services.fileSystem.readFile(blobPath);
    await services.fileSystem.remove(blobPath);
    jest
      .spyOn(services.fileSystem, 'download')
      .mockImplementation(({ path }) => serveBlob(path, blob));

    await expect(readDocumentText(runtime, document)).rejects.toMatchObject({ reason });
    expect(listFilePaths(runtime)).toEqual([]);
  });
});
