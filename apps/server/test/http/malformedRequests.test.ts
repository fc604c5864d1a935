import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { routes } from '../../src/routes';
import { MIB } from '../../src/sync/limits';
import { createAccount, describeFailure, type Device } from '../support/device';
import { KEY_BUNDLE } from '../support/fixtures';
import { openRequest, waitForStatus } from '../support/streamedRequest';
import { setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const { database } = setUpTestDatabase();
let server: TestServer;
let device: Device;

beforeEach(async () => {
  server = await startTestServer(database);
  device = await createAccount(server);
});

const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '"text"',
  '{"email":{},"code":7,"refreshToken":[],"intent":"plan","summary":null}',
  '{"email":"a\\u0000@example.com","code":"\\ud800"}',
  `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
  JSON.stringify({ ...KEY_BUNDLE, revision: 2, mac: '\u0000' }),
  JSON.stringify({ ...KEY_BUNDLE, revision: 2 ** 40 }),
];

it.each(routes.map(({ contract }) => contract).filter(({ body }) => body))(
  '$method $path answers every malformed body with a 4xx',
  async ({ method, path }) => {
    for (const body of MALFORMED_BODIES) {
      const response = await device.request(method, path).type('json').send(body);

      expect(describeFailure(response)).toMatch(/^(400 invalid_request|403 invalid_code)$/);
    }
  },
);

it.each([
  ['Content-Type', 'application/json; charset=latin1'],
  ['Content-Type', 'text/plain'],
  ['Content-Encoding', 'gzip'],
  ['Content-Encoding', 'unknown'],
])('refuses a push with %s: %s', async (header, value) => {
  const response = await device
    .request('post', '/sync/push')
    .type('json')
    .set(header, value)
    .send('[]');

  expect(describeFailure(response)).toBe('400 invalid_request');
});

it('rejects pushed items that are not objects', async () => {
  const { results } = await device.push(null, 7, []);

  expect(results).toEqual(Array(3).fill({ id: '', status: 'rejected', reason: 'invalid_record' }));
});

it.each([
  '',
  '?since=',
  '?since=-1',
  '?since=1.5',
  '?since=abc',
  '?since=1&since=2',
  `?since=${'9'.repeat(30)}`,
])('refuses the pull query "%s"', async (query) => {
  expect(describeFailure(await device.request('get', `/sync/pull${query}`))).toBe(
    '400 invalid_request',
  );
});

it('refuses a push over 16 MiB before the body arrives', async () => {
  expect(
    await waitForStatus(openRequest(device, 'POST', `${server.url}/sync/push`, 16 * MIB + 1)),
  ).toBe(413);
});

it('delivers the refusal to a client that sends the whole oversized body', async () => {
  const response = await device.request('post', '/sync/push').send([' '.repeat(17 * MIB)]);

  expect(describeFailure(response)).toBe('413 payload_too_large');
});

it('applies the body limit after decompression', async () => {
  const body = gzipSync(JSON.stringify({ email: ' '.repeat(MIB) }));

  const response = await fetch(`${server.url}/auth/request-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body,
  });

  expect(response.status).toBe(413);
});

it('answers an unknown route in the common error shape', async () => {
  expect((await supertest(server.url).get('/unknown')).body).toEqual({
    error: { code: 'not_found', message: 'No such route.' },
  });
});
