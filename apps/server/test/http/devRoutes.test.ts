import supertest from 'supertest';
import { describeFailure } from '../support/device';
import { setUpTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

const { database } = setUpTestDatabase();
let client: ReturnType<typeof supertest>;

beforeEach(async () => {
  client = supertest((await startTestServer(database)).url);
});

it('answers 500 while serverError is on', async () => {
  await client.put('/dev/faults').send({ serverError: true }).expect(204);

  expect(describeFailure(await client.get('/health'))).toBe('500 internal_error');
});

it('drops the connection while offline is on', async () => {
  await client.put('/dev/faults').send({ offline: true }).expect(204);

  await expect(client.get('/health')).rejects.toThrow(/socket hang up|ECONNRESET/);
});

it('holds a request while delayMs is set', async () => {
  await client.put('/dev/faults').send({ delayMs: 120_000 }).expect(204);

  await expect(client.get('/health').timeout(50)).rejects.toThrow('Timeout');
});

it('turns an omitted switch off', async () => {
  await client.put('/dev/faults').send({ offline: true }).expect(204);

  await client.put('/dev/faults').send({}).expect(204);

  expect((await client.get('/health')).status).toBe(200);
});

it('lets a loopback origin read Retry-After', async () => {
  const { headers } = await client.get('/health').set('Origin', 'http://localhost:4200');

  expect(headers).toMatchObject({
    'access-control-allow-origin': 'http://localhost:4200',
    'access-control-expose-headers': 'Retry-After',
  });
});

it('allows no other origin', async () => {
  const { headers } = await client.get('/health').set('Origin', 'http://localhost.example.com');

  expect(headers['access-control-allow-origin']).toBeUndefined();
});
