import supertest from 'supertest';
import { signInCodes } from '../../src/database/tables';
import { MINUTE_MS } from '../../src/sync/limits';
import { describeFailure, requestCode, signIn, verifyCode } from '../support/device';
import { createEmail } from '../support/fixtures';
import { dumpRows, setUpTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const { database } = setUpTestDatabase();
let server: TestServer;
let email: string;

beforeEach(async () => {
  server = await startTestServer(database);
  email = createEmail();
});

it('ignores case and surrounding spaces in the address', async () => {
  const { session } = await signIn(server, email);
  await supertest(server.url)
    .post('/auth/request-code')
    .send({ email: ` ${email.toUpperCase()}` });

  const response = await verifyCode(server, `${email.toUpperCase()} `, server.getLatestCode(email));

  expect(response.body.ownerId).toBe(session.ownerId);
});

it('accepts a code once, also under simultaneous requests', async () => {
  const code = await requestCode(server, email);

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(server, email, code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

it("refuses another address's code", async () => {
  const code = await requestCode(server, createEmail());

  expect(describeFailure(await verifyCode(server, email, code))).toBe('401 invalid_code');
});

it('accepts a code until 10 minutes have passed', async () => {
  const code = await requestCode(server, email);
  server.clock.advance(10 * MINUTE_MS - 1);

  expect((await verifyCode(server, email, code)).status).toBe(200);
});

it('reports expiry for the right code only', async () => {
  const code = await requestCode(server, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  server.clock.advance(10 * MINUTE_MS);

  expect(describeFailure(await verifyCode(server, email, code))).toBe('401 expired_code');
  expect(describeFailure(await verifyCode(server, email, wrongCode))).toBe('401 invalid_code');
});

it('keeps one code for each address', async () => {
  await requestCode(server, email);
  const rowCount = await database.$count(signInCodes);

  await requestCode(server, email);

  expect(await database.$count(signInCodes)).toBe(rowCount);
});

it('stores neither the code nor the address before sign-in', async () => {
  const code = await requestCode(server, email);

  const dump = (await dumpRows(database)).join('\n');

  expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(dump).not.toContain(email);
});

it('answers 503 and logs no address when the mail fails', async () => {
  const mailer = { send: () => Promise.reject(new Error(`550 ${email} unknown`)) };
  const { url, logLines } = await startTestServer(database, { mailer });

  const response = await supertest(url).post('/auth/request-code').send({ email });

  expect(describeFailure(response)).toBe('503 mail_unavailable');
  expect(logLines).toEqual([expect.not.stringContaining(email)]);
});
