import type { Test } from 'supertest';
import type { AssistantModel, ModelOutcome } from '../../src/dependencies';
import { HOUR_MS } from '../../src/sync/limits';
import { createAccount, createDevice, describeFailure, type Device } from '../support/device';
import { dumpRows, setUpTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

const { database } = setUpTestDatabase();
const SUMMARY = 'Now: Monday 2027-03-01 13:00\nTask: Renew the zeppelin licence';

function askAssistant(device: Device, overrides: object = {}): Test {
  return device
    .request('post', '/assistant')
    .send({ intent: 'plan', summary: SUMMARY, ...overrides });
}

/** Gives `firstOutcome` once, and then replies. */
function createModel(firstOutcome: ModelOutcome): AssistantModel {
  const outcomes = [firstOutcome];
  return {
    generateReply: async () =>
      outcomes.pop() ?? { kind: 'reply', text: 'Rest.', suggestedTasks: [] },
  };
}

it('returns the reply with the remaining quota', async () => {
  const device = await createAccount(await startTestServer(database));

  expect((await askAssistant(device)).body).toEqual({
    text: expect.stringContaining('overdue'),
    suggestedTasks: [
      { title: 'Take a 15-minute walk', dueDate: '2027-03-01', dueTime: null },
      { title: "Review tomorrow's schedule", dueDate: '2027-03-01', dueTime: '17:30' },
    ],
    remainingRequestCount: 29,
    resetsAt: '2027-03-02T00:00:00.000Z',
  });
});

it('allows exactly 30 of 40 simultaneous requests across two instances', async () => {
  const server = await startTestServer(database);
  const secondServer = await startTestServer(database, { settings: server.dependencies.settings });
  const device = await createAccount(server);
  const devices = [device, createDevice(secondServer.url, device.email, device.session)];

  const responses = await Promise.all(
    devices.flatMap((sender) => Array.from({ length: 20 }, () => askAssistant(sender))),
  );

  expect(responses.filter(({ ok }) => !ok).map(describeFailure)).toEqual(
    Array(10).fill('429 assistant_limit'),
  );
});

it('resets the quota at midnight UTC', async () => {
  const server = await startTestServer(database);
  const device = await createAccount(server);
  await askAssistant(device);
  server.clock.advance(12 * HOUR_MS);
  await device.refresh();

  expect((await askAssistant(device)).body.remainingRequestCount).toBe(29);
});

it.each<[ModelOutcome, string, number]>([
  [{ kind: 'failed', reason: 'HTTP 429' }, '502 assistant_failed', 29],
  [{ kind: 'timeout' }, '504 assistant_timeout', 29],
  [{ kind: 'refused' }, '422 assistant_refused', 28],
])(
  'answers %j with %s, and the next reply leaves %d',
  async (outcome, expectedFailure, expectedCount) => {
    const device = await createAccount(
      await startTestServer(database, { assistantModel: createModel(outcome) }),
    );

    expect(describeFailure(await askAssistant(device))).toBe(expectedFailure);
    expect((await askAssistant(device)).body.remainingRequestCount).toBe(expectedCount);
  },
);

it('answers 503 without a model', async () => {
  const device = await createAccount(await startTestServer(database, { assistantModel: null }));

  expect(describeFailure(await askAssistant(device))).toBe('503 assistant_unavailable');
});

it('has the canned model refuse a message that contains "refuse"', async () => {
  const device = await createAccount(await startTestServer(database));

  expect((await askAssistant(device, { intent: 'free', message: 'Please refuse' })).status).toBe(
    422,
  );
});

it.each([
  ['summary', 6000, 200],
  ['summary', 6001, 400],
  ['message', 1000, 200],
  ['message', 1001, 400],
])('answers a %s of %d characters with %d', async (field, length, expectedStatus) => {
  const device = await createAccount(await startTestServer(database));

  expect((await askAssistant(device, { [field]: '語'.repeat(length) })).status).toBe(
    expectedStatus,
  );
});

it('neither stores nor logs the summary, also when the model throws', async () => {
  const assistantModel: AssistantModel = {
    generateReply: ({ summary }) => Promise.reject(new Error(summary)),
  };
  const server = await startTestServer(database, { assistantModel });

  await askAssistant(await createAccount(server)).expect(502);

  expect([...server.logLines, ...(await dumpRows(database))].join()).not.toContain('zeppelin');
});
