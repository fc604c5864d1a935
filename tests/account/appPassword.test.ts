import { changeAppPassword, resetAppPassword } from '@daykeep/core/account';
import { refreshKeyBundle } from '@daykeep/core/database';
import { signKeyBundle, unwrapKeys, type KeyBundle } from '@daykeep/core/keys';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { nodeCryptoService } from '../../dev/fakes/nodeCryptoService';
import { setUpTestDevice } from '../../dev/setUpTestDevice';
import { TEST_KEY_BUNDLE, TEST_KEYS } from '../../dev/testLogins';
import { FakeAccountServer, VALID_CODE } from './FakeAccountServer';
import { createAccountPhone, OTHER_KEYS, type Phone } from './phones';

const NEW_PASSWORD = 'a new long password';

function createBundle(changes: Partial<KeyBundle>): KeyBundle {
  return signKeyBundle(nodeCryptoService, TEST_KEYS.syncKey, { ...TEST_KEY_BUNDLE, ...changes });
}

describe('offline only', () => {
  test('a changed password opens the same keys', async () => {
    const { database } = await setUpTestDevice(createFakeServices());

    await changeAppPassword(database, TEST_KEYS, NEW_PASSWORD);

    const keys = await unwrapKeys(nodeCryptoService, database.keys.get().bundle, NEW_PASSWORD);
    expect(Array.from(keys?.vaultKey.bytes ?? [])).toEqual(Array(32).fill(2));
  });

  test('a reset keeps the sync key and the old bundle, and replaces the vault key', async () => {
    const { database } = await setUpTestDevice(createFakeServices());

    await resetAppPassword(database, NEW_PASSWORD);

    const { bundle, replacedBundles } = database.keys.get();
    expect(bundle.syncKeyId).toBe(TEST_KEYS.syncKey.id);
    expect(bundle.vaultKeyId).not.toBe(TEST_KEYS.vaultKey.id);
    expect(replacedBundles).toEqual([TEST_KEY_BUNDLE]);
  });
});

describe('signed in', () => {
  let server: FakeAccountServer;
  let database: Phone['database'];

  beforeEach(async () => {
    server = new FakeAccountServer();
    ({ database } = await createAccountPhone(server));
  });

  const changePassword = () => changeAppPassword(database, TEST_KEYS, NEW_PASSWORD);

  function loseConnectionAfterUpload(): void {
    server.requests.length = 0;
    server.getFault = () => (server.requests.includes('PUT /keys') ? 'replyLost' : null);
  }

  test('a change stores the next revision on both sides', async () => {
    expect(await changePassword()).toBe('saved');

    expect(server.keyBundle?.revision).toBe(2);
    expect(database.keys.get()).toEqual({ bundle: server.keyBundle, replacedBundles: [] });
  });

  test('a change without a connection keeps the old password', async () => {
    server.getFault = () => 'requestLost';

    await expect(changePassword()).rejects.toThrow('unreachable');
    expect(database.keys.get().bundle).toEqual(TEST_KEY_BUNDLE);
  });

  test('a change whose reply is lost is recognized on the server', async () => {
    server.getFault = (request) => (request === 'PUT /keys' ? 'replyLost' : null);

    expect(await changePassword()).toBe('saved');
    expect(database.keys.get().bundle).toEqual(server.keyBundle);
  });

  test('a change is unconfirmed when the connection stays lost after the upload', async () => {
    loseConnectionAfterUpload();

    expect(await changePassword()).toBe('unconfirmed');
  });

  test('repeating an unconfirmed reset succeeds although its code is used up', async () => {
    loseConnectionAfterUpload();
    await resetAppPassword(database, NEW_PASSWORD, VALID_CODE);
    server.getFault = () => null;

    expect(await resetAppPassword(database, NEW_PASSWORD, '000000')).toBe('saved');
    expect(database.keys.get().replacedBundles).toEqual([TEST_KEY_BUNDLE]);
  });

  test('a change that loses the race to another device takes that device’s bundle', async () => {
    const otherBundle = createBundle({ revision: 2 });
    server.getFault = (request) => {
      if (request === 'PUT /keys') server.keyBundle = otherBundle;
      return null;
    };

    expect(await changePassword()).toBe('changedElsewhere');
    expect(database.keys.get().bundle).toEqual(otherBundle);
  });

  test('a change never brings back a vault key that was replaced meanwhile', async () => {
    server.keyBundle = createBundle({ revision: 2, vaultKeyId: OTHER_KEYS.vaultKey.id });
    await refreshKeyBundle(database);

    expect(await changePassword()).toBe('changedElsewhere');
  });

  test('a reset with a wrong code changes nothing', async () => {
    await expect(resetAppPassword(database, NEW_PASSWORD, '000000')).rejects.toThrow(
      'invalid_code',
    );

    expect(database.keys.get()).toEqual({ bundle: TEST_KEY_BUNDLE, replacedBundles: [] });
  });

  test('a change brings a restored server past the device’s revision', async () => {
    database.keys.update({ bundle: createBundle({ revision: 3 }) });

    expect(await changePassword()).toBe('saved');
    expect(server.keyBundle?.revision).toBe(4);
  });

  test('a refresh brings a restored server up to the device’s bundle', async () => {
    const bundle = createBundle({ revision: 3 });
    database.keys.update({ bundle });

    expect(await refreshKeyBundle(database)).toBe('current');
    expect(server.keyBundle).toEqual(bundle);
  });

  test('a server restored to before a reset takes the bundle only with a code', async () => {
    const bundle = createBundle({ revision: 2, vaultKeyId: OTHER_KEYS.vaultKey.id });
    database.keys.update({ bundle });

    expect(await refreshKeyBundle(database)).toBe('codeRequired');
    expect(await refreshKeyBundle(database, VALID_CODE)).toBe('current');
    expect(server.keyBundle).toEqual(bundle);
  });

  test('a refresh ignores a bundle with an invalid MAC', async () => {
    server.keyBundle = { ...TEST_KEY_BUNDLE, revision: 2, mac: createBundle({ revision: 9 }).mac };

    await refreshKeyBundle(database);

    expect(database.keys.get().bundle).toEqual(TEST_KEY_BUNDLE);
  });
});
