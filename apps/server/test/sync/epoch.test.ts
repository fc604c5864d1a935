import { sql } from 'drizzle-orm';
import { createAccount } from '../support/device';
import { setUpTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

const { database } = setUpTestDatabase();

it('keeps the epoch across instances and a vacuum', async () => {
  const firstDevice = await createAccount(await startTestServer(database));
  const { syncEpoch } = await firstDevice.pull();

  await database.execute(sql`vacuum freeze sync_epoch`);

  const secondDevice = await createAccount(await startTestServer(database));
  expect(await secondDevice.pull()).toMatchObject({ syncEpoch });
});

it('keeps the epoch in an unlogged table', async () => {
  const { rows } = await database.execute(
    sql`select relpersistence from pg_class where relname = 'sync_epoch'`,
  );

  expect(rows).toEqual([{ relpersistence: 'u' }]);
});

it.each([
  ['recovery empties its table', 'truncate sync_epoch'],
  [
    'its row is loaded from a dump',
    `create temporary table dumped on commit drop as table sync_epoch;
     truncate sync_epoch;
     insert into sync_epoch table dumped`,
  ],
])('starts exactly one new epoch when %s', async (_description, restoreStatements) => {
  const device = await createAccount(await startTestServer(database));
  const { syncEpoch } = await device.pull();

  await database.$client.query(restoreStatements);

  const pages = await Promise.all([device.pull(), device.pull(), device.pull(), device.pull()]);
  const epochs = new Set([...pages, await device.pull()].map((page) => page.syncEpoch));
  expect(epochs.size).toBe(1);
  expect(epochs).not.toContain(syncEpoch);
});
