import { DAY_MS, HOUR_MS } from '../../src/sync/limits';
import {
  createCiphertext,
  createEdit,
  createEnvelope,
  LATER,
  START_TIME,
} from '../support/fixtures';
import { SYNC_BACKENDS } from '../support/syncBackends';
import { setUpTestDatabase } from '../support/testDatabase';

const { database } = setUpTestDatabase();

describe.each(SYNC_BACKENDS)('pull on %s storage', (_name, startBackend) => {
  it('answers a new account with an empty page', async () => {
    const { device } = await startBackend(database);

    expect(await device.pull()).toEqual({
      records: [],
      nextCursor: 0,
      hasMore: false,
      serverTime: START_TIME,
      keyRevision: 1,
      syncEpoch: expect.any(String),
    });
  });

  it('returns an old edit that was pushed after the cursor', async () => {
    const { device } = await startBackend(database);
    await device.push(createEnvelope({ updatedAt: LATER }));
    const { nextCursor } = await device.pull();
    const oldEdit = createEnvelope({ updatedAt: '2020-01-01T00:00:00.000Z' });

    await device.push(oldEdit);

    expect((await device.pull(nextCursor)).records).toMatchObject([oldEdit]);
  });

  it('skips nothing after the server clock goes backwards', async () => {
    const { device, server } = await startBackend(database);
    await device.push(createEnvelope());
    const { nextCursor } = await device.pull();
    server.clock.advance(-HOUR_MS);

    await device.push(createEnvelope());

    expect((await device.pull(nextCursor)).records).toHaveLength(1);
  });

  it('bounds pages by record count', async () => {
    const { device } = await startBackend(database, { pageRecordCount: 2 });
    const envelopes = (['task', 'task', 'task', 'habit'] as const).map((type) =>
      createEnvelope({ type }),
    );
    await device.push(...envelopes);

    const firstPage = await device.pull();
    const secondPage = await device.pull(firstPage.nextCursor);

    expect(firstPage).toMatchObject({ records: envelopes.slice(0, 2), hasMore: true });
    expect(secondPage).toMatchObject({ records: envelopes.slice(2), hasMore: false });
  });

  it('ends a page with the record that reaches the byte limit', async () => {
    const { device } = await startBackend(database, { pageBytes: 100 });
    const envelopes = [60, 500, 10].map((byteCount) =>
      createEnvelope({ ciphertext: createCiphertext(byteCount) }),
    );
    await device.push(...envelopes);

    expect(await device.pull()).toMatchObject({ records: envelopes.slice(0, 2), hasMore: true });
  });

  it('compresses a page', async () => {
    const { device } = await startBackend(database);
    await device.push(...Array.from({ length: 10 }, () => createEnvelope()));

    const response = await device
      .request('get', '/sync/pull?since=0')
      .set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('reports a new epoch to push and pull alike', async () => {
    const { device, changeEpoch } = await startBackend(database);
    const previousEpoch = (await device.pull()).syncEpoch;

    await changeEpoch();

    const { syncEpoch } = await device.pull();
    expect(syncEpoch).not.toBe(previousEpoch);
    expect(await device.push()).toMatchObject({ syncEpoch });
  });
});

describe.each(SYNC_BACKENDS)('purge on %s storage', (_name, startBackend) => {
  it.each([
    [30 * DAY_MS - 1, 'AAAA'],
    [30 * DAY_MS, null],
  ])(
    '%d ms after receiving a delete leaves the ciphertext %s',
    async (elapsedMs, expectedCiphertext) => {
      const { device, server, purge } = await startBackend(database);
      const deleted = createEnvelope({ deletedAt: '2020-01-01T00:00:00.000Z', ciphertext: 'AAAA' });
      const live = createEnvelope();
      await device.push(deleted, live);
      server.clock.advance(elapsedMs);

      await purge();

      await device.refresh();
      expect(await device.pullAll()).toMatchObject([
        { ...deleted, ciphertext: expectedCiphertext },
        live,
      ]);
    },
  );

  it('lets a later edit replace a marker and use the freed storage', async () => {
    const { device, server, purge } = await startBackend(database, { ownerStorageBytes: 1256 });
    const deleted = createEnvelope({ deletedAt: LATER, ciphertext: createCiphertext(1000) });
    const edit = createEdit(deleted, {
      deletedAt: null,
      baseVersionId: null,
      ciphertext: createCiphertext(1000),
    });
    await device.push(deleted);
    server.clock.advance(31 * DAY_MS);
    await purge();
    await device.refresh();

    await device.push(edit);

    expect(await device.pullAll()).toMatchObject([edit]);
  });
});
