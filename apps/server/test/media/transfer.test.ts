import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { KIB, MIB } from '../../src/sync/limits';
import { setUpBlobBackends } from '../support/blobBackends';
import { createAccount, describeFailure, type Device } from '../support/device';
import { createEnvelope } from '../support/fixtures';
import { openRequest, waitForStatus } from '../support/streamedRequest';
import { setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const { database } = setUpTestDatabase();
const LIMIT_BYTES = 25 * MIB + 64 * KIB;

describe.each(setUpBlobBackends(database))(
  'media on $name storage',
  ({ blobStorage, hasContent }) => {
    const blobKey = randomUUID();
    let server: TestServer;
    let device: Device;
    let blobUrl: string;

    beforeEach(async () => {
      server = await startTestServer(database, { blobStorage });
      device = await createAccount(server);
      blobUrl = `${server.url}/media/${blobKey}`;
    });

    it('returns a blob of the maximum size byte for byte', async () => {
      const content = randomBytes(LIMIT_BYTES);

      await device.upload(blobKey, content).expect(204);

      expect(content.equals((await device.download(blobKey)).body)).toBe(true);
    });

    it('sends a blob uncompressed, with its length', async () => {
      await device.upload(blobKey, Buffer.alloc(4096)).expect(204);

      const { headers } = await device.download(blobKey).set('Accept-Encoding', 'gzip');

      expect(headers['content-length']).toBe('4096');
    });

    it('refuses a declared length over the limit before the body arrives', async () => {
      expect(await waitForStatus(openRequest(device, 'PUT', blobUrl, LIMIT_BYTES + 1))).toBe(413);
    });

    it('refuses a chunked body over the limit and keeps none of it', async () => {
      const upload = openRequest(device, 'PUT', blobUrl).end(Buffer.alloc(LIMIT_BYTES + 1));

      expect(await waitForStatus(upload)).toBe(413);
      expect(await hasContent(device.session.ownerId)).toBe(false);
    });

    it('refuses an empty blob', async () => {
      expect(describeFailure(await device.upload(blobKey, ''))).toBe('400 invalid_request');
    });

    it('leaves an existing blob unchanged', async () => {
      await device.upload(blobKey, 'first').expect(204);

      await device.upload(blobKey, Buffer.alloc(8 * MIB)).expect(204);

      expect(String((await device.download(blobKey)).body)).toBe('first');
    });

    it('keeps the first of two overlapping uploads to finish', async () => {
      const slowUpload = openRequest(device, 'PUT', blobUrl);
      slowUpload.write(Buffer.alloc(MIB));
      await waitUntil(() => hasContent(device.session.ownerId));
      await device.upload(blobKey, 'fast').expect(204);

      expect(await waitForStatus(slowUpload.end())).toBe(204);
      expect(String((await device.download(blobKey)).body)).toBe('fast');
    });

    it('keeps nothing of an interrupted upload', async () => {
      const upload = openRequest(device, 'PUT', blobUrl, 2 * MIB);
      upload.write(Buffer.alloc(MIB));
      await waitUntil(() => hasContent(device.session.ownerId));

      upload.destroy();

      await waitUntil(async () => !(await hasContent(device.session.ownerId)));
      expect(describeFailure(await device.request('get', `/media/${blobKey}`))).toBe(
        '404 blob_not_found',
      );
    });

    it("keeps two owners' blobs with one key apart", async () => {
      const otherOwner = await createAccount(server);
      await device.upload(blobKey, 'first').expect(204);

      await otherOwner.upload(blobKey, 'second').expect(204);

      expect(String((await device.download(blobKey)).body)).toBe('first');
      expect(String((await otherOwner.download(blobKey)).body)).toBe('second');
    });

    it('counts blobs and records against one storage limit', async () => {
      const owner = await createAccount(
        await startTestServer(database, { blobStorage, syncLimits: { ownerStorageBytes: 1256 } }),
      );

      await owner.upload(blobKey, Buffer.alloc(1000)).expect(204);

      expect(describeFailure(await owner.upload(randomUUID(), 'x'))).toBe('413 storage_limit');
      expect((await owner.push(createEnvelope())).results).toMatchObject([
        { reason: 'storage_limit' },
      ]);
    });

    it('aborts a download whose content is incomplete', async () => {
      const truncatingStorage = { ...blobStorage, read: () => Readable.from([Buffer.from('con')]) };
      const owner = await createAccount(
        await startTestServer(database, { blobStorage: truncatingStorage }),
      );
      await owner.upload(blobKey, 'content').expect(204);

      await expect(owner.download(blobKey)).rejects.toThrow(/aborted|socket hang up/);
    });

    it.each(['..%2Fblob', 'blob', '%E0%A4%A'])('refuses the blobKey %s', async (invalidKey) => {
      expect(describeFailure(await device.upload(invalidKey, 'content'))).toBe(
        '400 invalid_request',
      );
    });
  },
);
