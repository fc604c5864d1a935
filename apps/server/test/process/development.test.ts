import supertest from 'supertest';
import { dropDatabase } from '../../dev/databaseAdministration';
import { spawnEntryPoint } from '../support/serverProcess';
import { startDatabaseProxy } from '../support/tcpProxy';
import { createTestDatabaseUrl } from '../support/testDatabase';

const databaseUrl = createTestDatabaseUrl();

afterAll(() => dropDatabase(databaseUrl));

it('creates its database and lists sign-in mail, for one address or for all', async () => {
  const server = spawnEntryPoint('dev/main.ts', { DATABASE_URL: databaseUrl });
  const client = supertest(await server.waitForOutput(/listening on (\S+)/));

  for (const email of ['ada@example.com', 'alan@example.com']) {
    await client.post('/auth/request-code').send({ email }).expect(204);
  }

  expect((await client.get('/dev/mail?to=ada@example.com')).body).toEqual([
    {
      subject: expect.stringMatching(/^\d{6} is your Daykeep code$/),
      text: expect.stringContaining('10 minutes'),
    },
  ]);
  expect((await client.get('/dev/mail')).body).toHaveLength(2);
});

it('says what to set when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.setOnline(false);

  const server = spawnEntryPoint('dev/main.ts', { DATABASE_URL: proxy.url });
  const exitCode = await server.exitCode;
  proxy.close();

  expect(exitCode).toBe(1);
  expect(server.getOutput()).toContain('set DATABASE_URL');
});
