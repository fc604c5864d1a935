import { randomUUID } from 'node:crypto';
import { runMaintenance } from '../../src/services/maintenance';
import { DAY_MS, MINUTE_MS } from '../../src/sync/limits';
import { RECORD_TYPES } from '../../src/sync/recordTypes';
import {
  createAccount,
  describeFailure,
  requestCode,
  signIn,
  type Device,
} from '../support/device';
import { createEnvelope } from '../support/fixtures';
import { dumpRows, setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const { database } = setUpTestDatabase();
let server: TestServer;
let device: Device;

beforeEach(async () => {
  server = await startTestServer(database);
  device = await createAccount(server);
});

async function deleteAccount(): Promise<void> {
  const code = await requestCode(server, device.email);
  await device.request('delete', '/account').send({ code }).expect(204);
}

it.each([undefined, {}, { code: '000000' }])('refuses the body %j', async (body) => {
  expect(describeFailure(await device.request('delete', '/account').send(body))).toBe(
    '403 invalid_code',
  );
});

it('refuses an expired code', async () => {
  const code = await requestCode(server, device.email);
  server.clock.advance(10 * MINUTE_MS);

  expect(describeFailure(await device.request('delete', '/account').send({ code }))).toBe(
    '403 invalid_code',
  );
});

it('leaves only the owner id and hashed refresh token', async () => {
  const { ownerId } = device.session;
  await device.push(...RECORD_TYPES.map((type) => createEnvelope({ type })));
  await device.upload(randomUUID(), 'content').expect(204);
  await device.request('post', '/assistant').send({ intent: 'plan', summary: '' }).expect(200);

  await deleteAccount();

  const remainingRows = (await dumpRows(database)).filter(
    (row) => row.includes(ownerId) || row.includes(device.email),
  );
  expect(remainingRows.sort()).toEqual([
    `owners (${ownerId},,,0,0)`,
    expect.stringMatching(/^sessions /),
  ]);
});

it("answers another device's request with 410", async () => {
  const otherDevice = await signIn(server, device.email);

  await deleteAccount();

  expect(describeFailure(await otherDevice.request('post', '/sync/push').send([]))).toBe(
    '410 account_deleted',
  );
});

it('answers a refresh with 410 a year later', async () => {
  await deleteAccount();
  server.clock.advance(365 * DAY_MS);
  await runMaintenance(server.dependencies);

  expect(describeFailure(await device.refresh())).toBe('410 account_deleted');
});

it('gives the address a new owner id, which old devices cannot reach', async () => {
  await deleteAccount();

  const newDevice = await signIn(server, device.email);

  expect(newDevice.session.ownerId).not.toBe(device.session.ownerId);
  expect((await device.refresh()).status).toBe(410);
});
