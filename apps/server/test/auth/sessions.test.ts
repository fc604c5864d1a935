import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { signAccessToken } from '../../src/services/tokens';
import { DAY_MS, MINUTE_MS } from '../../src/sync/limits';
import { createAccount, describeFailure, signIn, type Device } from '../support/device';
import { dumpRows, setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const { database } = setUpTestDatabase();
let server: TestServer;
let device: Device;

beforeEach(async () => {
  server = await startTestServer(database);
  device = await createAccount(server);
});

it('expires an access token after 15 minutes', async () => {
  server.clock.advance(15 * MINUTE_MS);

  expect(describeFailure(await device.request('get', '/keys'))).toBe('401 unauthorized');
});

it('issues a working access token on refresh', async () => {
  server.clock.advance(DAY_MS);

  await device.refresh();

  expect((await device.request('get', '/keys')).status).toBe(200);
});

it('accepts the same refresh token again after a lost reply', async () => {
  const { refreshToken, ownerId } = device.session;
  await device.refresh();

  expect((await device.refresh()).body).toMatchObject({ refreshToken, ownerId });
});

it('extends the session on each refresh', async () => {
  server.clock.advance(179 * DAY_MS);
  await device.refresh();
  server.clock.advance(179 * DAY_MS);

  expect((await device.refresh()).status).toBe(200);
});

it('expires a session that is unused for 180 days', async () => {
  server.clock.advance(180 * DAY_MS);

  expect(describeFailure(await device.refresh())).toBe('401 unauthorized');
});

it('signs out only the device that asks', async () => {
  const otherDevice = await signIn(server, device.email);

  await supertest(server.url)
    .post('/auth/logout')
    .send({ refreshToken: device.session.refreshToken })
    .expect(204);

  expect((await device.refresh()).status).toBe(401);
  expect((await otherDevice.refresh()).status).toBe(200);
});

it('stores no refresh token', async () => {
  expect((await dumpRows(database)).join()).not.toContain(device.session.refreshToken);
});

it('refuses an access token signed with another secret', async () => {
  const otherServer = await startTestServer(database);
  device.session.accessToken = await signAccessToken(
    otherServer.dependencies,
    device.session.ownerId,
  );

  expect(describeFailure(await device.request('get', '/keys'))).toBe('401 unauthorized');
});

it('does not report an account that a restore lost as deleted', async () => {
  device.session.accessToken = await signAccessToken(server.dependencies, randomUUID());

  expect(describeFailure(await device.request('get', '/keys'))).toBe('401 unauthorized');
});
