import { getSyncCondition } from './getSyncCondition';

const account = { ownerId: 'owner', email: 'owner@example.com', serverUrl: 'https://daykeep.test' };

test.each([
  ['offlineOnly', { account: null }, 'failed', 0, true],
  ['turnedOff', { syncEnabled: false }, 'failed', 0, false],
  ['offline', {}, 'synced', 0, false],
  ['failed', {}, 'failed', 0, true],
  ['firstSync', { lastSyncAt: null }, 'failed', 500, true],
  ['working', {}, 'offline', 0, true],
] as const)(
  'the condition is %s for %j after %s',
  (expected, changes, lastOutcome, pulledRecordCount, isConnected) => {
    const settings = { account, syncEnabled: true, lastSyncAt: 1, ...changes };

    expect(getSyncCondition(settings, { lastOutcome, pulledRecordCount }, isConnected, null)).toBe(
      expected,
    );
  },
);

test('a refused file is a problem although the records are synced', () => {
  const settings = { account, syncEnabled: true, lastSyncAt: 1 };
  const sync = { lastOutcome: 'synced', pulledRecordCount: 0 } as const;

  expect(getSyncCondition(settings, sync, true, 'storageFull')).toBe('storageFull');
});
