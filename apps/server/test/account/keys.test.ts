import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import {
  createAccount,
  describeFailure,
  requestCode,
  signIn,
  type Device,
} from '../support/device';
import { KEY_BUNDLE } from '../support/fixtures';
import { setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const { database } = setUpTestDatabase();
let server: TestServer;
let device: Device;

beforeEach(async () => {
  server = await startTestServer(database);
  device = await createAccount(server);
});

function putKeys(overrides: object): Test {
  return device.request('put', '/keys').send({ ...KEY_BUNDLE, revision: 2, ...overrides });
}

it('answers 404 before a bundle is stored', async () => {
  const newDevice = await signIn(server);

  expect(describeFailure(await newDevice.request('get', '/keys'))).toBe('404 keys_not_found');
});

it('refuses to sync before a bundle is stored', async () => {
  const newDevice = await signIn(server);

  expect(describeFailure(await newDevice.request('get', '/sync/pull?since=0'))).toBe(
    '409 sync_key_mismatch',
  );
});

it('gives the bundle to a second device', async () => {
  const secondDevice = await signIn(server, device.email);

  expect((await secondDevice.request('get', '/keys')).body).toEqual(KEY_BUNDLE);
});

it('announces a new revision in pulls', async () => {
  await putKeys({ wrappedSyncKey: 'bmV3' }).expect(204);

  expect((await device.pull()).keyRevision).toBe(2);
});

it.each([1, 3])('refuses revision %d after revision 1', async (revision) => {
  expect(describeFailure(await putKeys({ revision }))).toBe('409 key_revision_conflict');
});

it('accepts one of several simultaneous revisions', async () => {
  const responses = await Promise.all(['YQ==', 'Yg==', 'Yw=='].map((mac) => putKeys({ mac })));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
});

it('refuses another sync key', async () => {
  expect(describeFailure(await putKeys({ syncKeyId: 'sync-key-2' }))).toBe('409 sync_key_mismatch');
});

it.each([undefined, '000000'])('refuses a new vault key with code %s', async (code) => {
  expect(describeFailure(await putKeys({ vaultKeyId: 'vault-key-2', code }))).toBe(
    '403 invalid_code',
  );
});

it('accepts a new vault key with a fresh code, and does not store the code', async () => {
  const code = await requestCode(server, device.email);

  await putKeys({ vaultKeyId: 'vault-key-2', code }).expect(204);

  expect((await device.request('get', '/keys')).body).toEqual({
    ...KEY_BUNDLE,
    revision: 2,
    vaultKeyId: 'vault-key-2',
  });
});

it('limits wrong confirmation codes', async () => {
  const wrongRequest = { vaultKeyId: 'vault-key-2', code: '000000' };
  for (let index = 0; index < 5; index += 1) await putKeys(wrongRequest).expect(403);

  expect(describeFailure(await putKeys(wrongRequest))).toBe('429 rate_limited');
});

it.each([
  ['post', '/sync/push'],
  ['get', '/sync/pull?since=0'],
  ['put', `/media/${randomUUID()}`],
  ['get', `/media/${randomUUID()}`],
] as const)('refuses another sync key id on %s (%#)', async (method, path) => {
  const response = await device.request(method, path).set('X-Sync-Key-Id', 'sync-key-2');

  expect(describeFailure(response)).toBe('409 sync_key_mismatch');
});
