import { startRuntime, type Runtime } from '@daykeep/state/app';
import { syncRequested } from '@daykeep/state/sync';
import { FakeAccountServer } from './FakeAccountServer';
import { createAccountPhone, type Phone } from './phones';

const DAY_MS = 24 * 60 * 60 * 1000;

let server: FakeAccountServer;
let services: Phone['services'];
let runtime: Runtime;

beforeEach(async () => {
  server = new FakeAccountServer();
  const phone = await createAccountPhone(server);
  services = phone.services;
  jest.useFakeTimers();
  runtime = await startRuntime(services, phone.device, phone.database.instanceId);
  await listRequestsWithin(1000);
});

afterEach(() => {
  runtime.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function listRequestsWithin(durationMs: number): Promise<string[]> {
  server.requests.length = 0;
  await jest.advanceTimersByTimeAsync(durationMs);
  return [...server.requests];
}

function runSyncNow(): Promise<string[]> {
  runtime.store.dispatch(syncRequested());
  return listRequestsWithin(0);
}

const createNote = () => runtime.database.records.create('note', { title: 'Ideas' });
const getSyncState = () => runtime.store.getState().sync;

describe('sync', () => {
  test('runs at start', () => {
    expect(getSyncState()).toMatchObject({ status: 'synced', pendingRecordCount: 0 });
  });

  test('pushes a burst of edits once, 400 ms after the last', async () => {
    createNote();
    await listRequestsWithin(300);
    createNote();

    expect(await listRequestsWithin(399)).toEqual([]);
    expect(await listRequestsWithin(1)).toEqual(['POST /sync/push', 'GET /sync/pull']);
  });

  test('runs every 30 s in the foreground', async () => {
    await runSyncNow();

    expect(await listRequestsWithin(29_999)).toEqual([]);
    expect(await listRequestsWithin(1)).toEqual(['GET /sync/pull']);
  });

  test('runs once on leaving the foreground and then pauses', async () => {
    services.appLifecycle.setStatus('background');

    expect(await listRequestsWithin(120_000)).toEqual(['GET /sync/pull']);
  });

  test('runs on returning to the foreground', async () => {
    services.appLifecycle.setStatus('background');
    await listRequestsWithin(0);

    services.appLifecycle.setStatus('active');

    expect(await listRequestsWithin(0)).toEqual(['GET /sync/pull']);
  });

  test('holds an edit while offline and pushes it on reconnecting', async () => {
    services.networkMonitor.setConnected(false);
    createNote();
    expect(await listRequestsWithin(60_000)).toEqual([]);

    services.networkMonitor.setConnected(true);

    expect(await listRequestsWithin(0)).toEqual(['POST /sync/push', 'GET /sync/pull']);
  });

  test('holds an edit while turned off and pushes it when turned on', async () => {
    runtime.database.syncSettings.update({ syncEnabled: false });
    createNote();
    expect(await listRequestsWithin(60_000)).toEqual([]);

    runtime.database.syncSettings.update({ syncEnabled: true });

    expect(await listRequestsWithin(0)).toEqual(['POST /sync/push', 'GET /sync/pull']);
  });

  test('doubles the wait after each failure', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    server.errorCode = 'internal_error';
    await runSyncNow();

    for (const delayMs of [1000, 2000, 4000, 8000]) {
      expect(await listRequestsWithin(delayMs - 1)).toEqual([]);
      expect(await listRequestsWithin(1)).toEqual(['GET /sync/pull']);
    }
  });

  test('returns to the 30 s interval after a retry succeeds', async () => {
    server.errorCode = 'internal_error';
    await runSyncNow();
    server.errorCode = null;

    expect(await listRequestsWithin(30_000)).toEqual(['GET /sync/pull']);
  });

  test.each([
    ['unauthorized', 'signInRequired'],
    ['account_deleted', 'accountDeleted'],
  ] as const)('stops after %s and keeps the records', async (errorCode, expectedStatus) => {
    server.errorCode = errorCode;
    createNote();
    await listRequestsWithin(400);

    expect(await listRequestsWithin(120_000)).toEqual([]);
    expect(getSyncState()).toMatchObject({ status: expectedStatus, pendingRecordCount: 1 });
  });
});

test('an app that stays open purges a record 30 days after its deletion', async () => {
  const { records, store } = runtime.database;
  const { id } = createNote();
  records.remove('note', id);
  await listRequestsWithin(400);

  services.clock.advance(29 * DAY_MS);
  await listRequestsWithin(1000);
  expect(store.getEntry(id)?.isPurged).toBeUndefined();
  services.clock.advance(DAY_MS + 1000);
  await listRequestsWithin(1000);

  expect(store.getEntry(id)?.isPurged).toBe(true);
});

test.each([
  [29, true],
  [31, false],
])('%i days after a habit is deleted, its checks exist: %s', async (dayCount, isExpectedLive) => {
  const { records } = runtime.database;
  const habit = records.create('habit', {
    title: 'Read',
    frequency: 'daily',
    icon: 'star',
    color: 'blue',
  });
  const check = records.create('habitCheck', { habitId: habit.id, date: '2027-01-12' });
  records.remove('habit', habit.id);
  await listRequestsWithin(400);

  services.clock.advance(dayCount * DAY_MS);
  await listRequestsWithin(2000);

  expect(records.get('habitCheck', check.id) !== undefined).toBe(isExpectedLive);
});

describe('compaction', () => {
  const hasPage = () =>
    runtime.database.storage.getAllKeys().some((key) => key.startsWith('page/'));

  test('runs 5 s after the last of many edits', async () => {
    runtime.database.syncSettings.update({ syncEnabled: false });
    for (let index = 0; index < 1000; index++)
      runtime.database.records.create('task', { title: 'Call' });

    await jest.advanceTimersByTimeAsync(4999);
    expect(hasPage()).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(hasPage()).toBe(true);
  });
});
