import supertest, { type Test } from 'supertest';
import { DEFAULT_SETTINGS, type ClientLimits } from '../../src/settings';
import { MINUTE_MS } from '../../src/sync/limits';
import { createAccount, describeFailure, requestCode, verifyCode } from '../support/device';
import { createEmail } from '../support/fixtures';
import { setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const { database } = setUpTestDatabase();

function startBehindProxy(clientLimits: Partial<ClientLimits> = {}): Promise<TestServer> {
  return startTestServer(database, {
    settings: {
      trustedProxyCount: 1,
      clientLimits: { ...DEFAULT_SETTINGS.clientLimits, ...clientLimits },
    },
  });
}

/** Tests guess before any code is requested, so that no guess can be right. */
function guessCode(server: TestServer, email: string, clientAddress = '127.0.0.1'): Test {
  return verifyCode(server, email, '000000').set('X-Forwarded-For', clientAddress);
}

async function failSignIn(
  server: TestServer,
  email: string,
  count: number,
  clientAddress?: string,
): Promise<void> {
  for (let index = 0; index < count; index += 1)
    await guessCode(server, email, clientAddress).expect(401);
}

function requestMail(server: TestServer, email: string, clientAddress: string): Test {
  return supertest(server.url)
    .post('/auth/request-code')
    .set('X-Forwarded-For', clientAddress)
    .send({ email });
}

it('refuses even a new, right code after 5 failures, with Retry-After', async () => {
  const [server, email] = [await startBehindProxy(), createEmail()];
  await failSignIn(server, email, 5);
  server.clock.advance(MINUTE_MS);

  const response = await verifyCode(server, email, await requestCode(server, email));

  expect(describeFailure(response)).toBe('429 rate_limited');
  expect(response.headers['retry-after']).toBe('840');
});

it('allows sign-in again after 15 minutes', async () => {
  const [server, email] = [await startBehindProxy(), createEmail()];
  await failSignIn(server, email, 5);
  server.clock.advance(15 * MINUTE_MS);

  expect((await verifyCode(server, email, await requestCode(server, email))).status).toBe(200);
});

it('counts simultaneous failures', async () => {
  const [server, email] = [await startBehindProxy(), createEmail()];

  const responses = await Promise.all(Array.from({ length: 12 }, () => guessCode(server, email)));

  expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
});

it("does not block a client for another client's 5 failures", async () => {
  const [server, email] = [await startBehindProxy(), createEmail()];
  await failSignIn(server, email, 5, '192.0.2.1');

  expect((await verifyCode(server, email, await requestCode(server, email))).status).toBe(200);
});

it('ignores X-Forwarded-For unless a proxy is trusted', async () => {
  const [server, email] = [await startTestServer(database), createEmail()];
  await failSignIn(server, email, 5, '192.0.2.1');

  expect((await guessCode(server, email, '192.0.2.2')).status).toBe(429);
});

it('blocks an address for a day after 20 failures', async () => {
  const [server, email] = [await startBehindProxy(), createEmail()];
  for (const host of [1, 2, 3, 4]) await failSignIn(server, email, 5, `192.0.2.${host}`);

  expect((await guessCode(server, email)).headers['retry-after']).toBe('86400');
});

it('lets a signed-in device confirm an action while its address is blocked', async () => {
  const server = await startBehindProxy();
  const device = await createAccount(server);
  for (const host of [1, 2, 3, 4]) await failSignIn(server, device.email, 5, `192.0.2.${host}`);
  const code = await requestCode(server, device.email);

  expect((await device.request('delete', '/account').send({ code })).status).toBe(204);
});

it("limits one client's failures across addresses", async () => {
  const server = await startBehindProxy({ signInFailuresPerHour: 2 });
  await failSignIn(server, createEmail(), 2);

  expect((await guessCode(server, createEmail())).status).toBe(429);
});

it('limits mail to one address across clients', async () => {
  const [server, email] = [await startBehindProxy(), createEmail()];
  for (let host = 1; host <= 10; host += 1)
    await requestMail(server, email, `192.0.2.${host}`).expect(204);

  expect(describeFailure(await requestMail(server, email, '192.0.2.11'))).toBe('429 rate_limited');
});

it('limits mail from one IPv6 subnet across addresses', async () => {
  const server = await startBehindProxy({ mailsPerHour: 1 });
  await requestMail(server, createEmail(), '2001:db8::1').expect(204);

  expect((await requestMail(server, createEmail(), '2001:db8::2')).status).toBe(429);
});

it('limits the request rate of one client', async () => {
  const server = await startBehindProxy({ requestsPerMinute: 1 });
  await supertest(server.url).get('/health').expect(200);

  const response = await supertest(server.url).get('/health');

  expect(describeFailure(response)).toBe('429 rate_limited');
  expect(response.headers['retry-after']).toMatch(/^\d+$/);
});
