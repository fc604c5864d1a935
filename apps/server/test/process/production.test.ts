import supertest from 'supertest';
import { startSmtpCatcher, type SmtpCatcher } from '../../dev/smtpCatcher';
import type { PushEnvelope } from '../../src/schemas/sync';
import { createAccount, createDevice, describeFailure, type ApiServer } from '../support/device';
import { createEnvelope } from '../support/fixtures';
import { spawnEntryPoint, type ServerProcess } from '../support/serverProcess';
import { startDatabaseProxy } from '../support/tcpProxy';
import { blockNoteWrites, setUpTestDatabase } from '../support/testDatabase';

const { database, url: testDatabaseUrl } = setUpTestDatabase();
let smtpCatcher: SmtpCatcher;

beforeAll(async () => {
  smtpCatcher = await startSmtpCatcher();
});

afterAll(() => smtpCatcher.close());

async function startProductionServer(
  databaseUrl = testDatabaseUrl,
): Promise<ApiServer & ServerProcess> {
  const serverProcess = spawnEntryPoint('src/main.ts', {
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: 's'.repeat(32),
    SMTP_URL: smtpCatcher.url,
    MAIL_FROM: 'hello@example.com',
  });
  return {
    ...serverProcess,
    url: `http://127.0.0.1:${await serverProcess.waitForOutput(/"port":(\d+)/)}`,
    getLatestCode: (email) => smtpCatcher.getMails(email)[0]?.text.match(/\d{6}/)?.[0] ?? '',
  };
}

/** Dated in the past, since these servers run on the system clock. */
function createBatch(): PushEnvelope[] {
  return (['task', 'note', 'goal'] as const).map((type) =>
    createEnvelope({ type, updatedAt: '2020-01-01T00:00:00.000Z' }),
  );
}

it('refuses to start without a secret', async () => {
  const { exitCode, getOutput } = spawnEntryPoint('src/main.ts', {
    AUTH_SECRET: '',
    DATABASE_URL: testDatabaseUrl,
  });

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('AUTH_SECRET');
});

it('serves no dev route and no CORS header', async () => {
  const { url } = await startProductionServer();

  const response = await supertest(url).get('/dev/mail').set('Origin', 'http://localhost:4200');

  expect(response.status).toBe(404);
  expect(response.headers['access-control-allow-origin']).toBeUndefined();
});

it('finishes a push in flight on SIGTERM and exits with 0', async () => {
  const server = await startProductionServer();
  const device = await createAccount(server);
  const block = await blockNoteWrites(database);
  const push = device.push(...createBatch());
  await block.waitForBlockedWrites(1);

  server.child.kill('SIGTERM');
  await server.waitForOutput(/Shutting down/);
  await block.release();

  expect((await push).results.map(({ status }) => status)).toEqual([
    'accepted',
    'accepted',
    'accepted',
  ]);
  expect(await server.exitCode).toBe(0);
});

it('loses and duplicates nothing when killed in the middle of a push', async () => {
  const [server, secondServer] = await Promise.all([
    startProductionServer(),
    startProductionServer(),
  ]);
  const device = await createAccount(server);
  const retryingDevice = createDevice(secondServer.url, device.email, device.session);
  const batch = createBatch();
  const block = await blockNoteWrites(database);
  const push = device.push(...batch).catch(() => 'disconnected');
  await block.waitForBlockedWrites(1);

  server.child.kill('SIGKILL');
  expect(await push).toBe('disconnected');
  await block.release();

  expect(await retryingDevice.pullAll()).toEqual([]);
  await retryingDevice.push(...batch);
  expect(await retryingDevice.pullAll()).toMatchObject(batch);
});

it('survives a database restart in the middle of a push, and logs no ciphertext', async () => {
  const proxy = await startDatabaseProxy(testDatabaseUrl);
  try {
    const server = await startProductionServer(proxy.url);
    const device = await createAccount(server);
    const batch = createBatch();
    const block = await blockNoteWrites(database);
    const pushFailure = device.request('post', '/sync/push').send(batch).then(describeFailure);
    await block.waitForBlockedWrites(1);

    proxy.setOnline(false);
    await block.release();
    expect(await pushFailure).toBe('500 internal_error');
    expect(describeFailure(await supertest(server.url).get('/health'))).toBe(
      '503 database_unavailable',
    );
    proxy.setOnline(true);

    await device.push(...batch);
    expect(await device.pullAll()).toMatchObject(batch);
    expect(server.getOutput()).not.toContain(batch[0]?.ciphertext);
  } finally {
    proxy.close();
  }
});

it('changes the epoch of a running server on command', async () => {
  const device = await createAccount(await startProductionServer());
  const { syncEpoch } = await device.pull();

  const { exitCode } = spawnEntryPoint('src/commands/resetSyncEpoch.ts', {
    DATABASE_URL: testDatabaseUrl,
  });

  expect(await exitCode).toBe(0);
  expect((await device.pull()).syncEpoch).not.toBe(syncEpoch);
});
