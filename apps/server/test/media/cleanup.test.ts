import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { insertUpload } from '../../src/database/blobs';
import { prepareOwnerQuery } from '../../src/database/owners';
import { runMaintenance } from '../../src/services/maintenance';
import { DAY_MS } from '../../src/sync/limits';
import { setUpBlobBackends } from '../support/blobBackends';
import { createAccount, type Device } from '../support/device';
import { createEdit, createEnvelope, LATER } from '../support/fixtures';
import { setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const { database } = setUpTestDatabase();

describe.each(setUpBlobBackends(database))(
  'cleanup on $name storage',
  ({ blobStorage, hasContent }) => {
    const blobKey = randomUUID();
    const document = createEnvelope({ type: 'document', blobKey });
    let server: TestServer;
    let device: Device;

    beforeEach(async () => {
      server = await startTestServer(database, { blobStorage });
      device = await createAccount(server);
      await device.upload(blobKey, 'content').expect(204);
    });

    async function runMaintenanceAfter(dayCount: number): Promise<void> {
      server.clock.advance(dayCount * DAY_MS);
      await runMaintenance(server.dependencies);
      await device.refresh();
    }

    async function getDownloadStatus(): Promise<number> {
      return (await device.download(blobKey)).status;
    }

    it("keeps a live record's blob", async () => {
      await device.push(document);

      await runMaintenanceAfter(100);

      expect(await getDownloadStatus()).toBe(200);
    });

    it("keeps a deleted record's blob until the purge", async () => {
      await device.push({ ...document, deletedAt: LATER });

      await runMaintenanceAfter(29);

      expect(await getDownloadStatus()).toBe(200);
    });

    it("removes a purged record's blob and frees its storage", async () => {
      await device.push({ ...document, deletedAt: LATER });
      await runMaintenanceAfter(29);

      await runMaintenanceAfter(1);

      expect(await hasContent(device.session.ownerId)).toBe(false);
      const getOwner = prepareOwnerQuery(database);
      expect(await getOwner(device.session.ownerId)).toMatchObject({ storageBytes: 256 });
    });

    it("keeps a purged record's blob while a conflict copy refers to it", async () => {
      await device.push(
        createEdit(document, { baseVersionId: null, updatedAt: LATER, deletedAt: LATER }),
      );
      await device.push(document);

      await runMaintenanceAfter(31);

      expect(await getDownloadStatus()).toBe(200);
    });

    it.each([
      [6, 200],
      [7, 404],
    ])('after %d days without a record answers %d', async (dayCount, expectedStatus) => {
      await runMaintenanceAfter(dayCount);

      expect(await getDownloadStatus()).toBe(expectedStatus);
    });

    it("counts a replaced blob's grace period from its last reference", async () => {
      await device.push(document);
      await runMaintenanceAfter(100);
      await device.push(createEdit(document, { blobKey: null }));

      await runMaintenanceAfter(1);
      expect(await getDownloadStatus()).toBe(200);
      await runMaintenanceAfter(7);
      expect(await getDownloadStatus()).toBe(404);
    });

    it('removes the partial upload of an instance that stopped', async () => {
      const { ownerId } = (await createAccount(server)).session;
      const location = { ownerId, blobKey, uploadId: randomUUID() };
      await insertUpload(database, location, new Date(server.clock.now()));
      await blobStorage.write(location, Readable.from([Buffer.from('partial')]));

      await runMaintenanceAfter(1);

      expect(await hasContent(ownerId)).toBe(false);
    });
  },
);
