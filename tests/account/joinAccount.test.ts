import { detachAccount, joinAccount, planJoin, type JoinOptions } from '@daykeep/core/account';
import { storeSignIn } from '@daykeep/core/database';
import { enrollBiometrics } from '@daykeep/core/device';
import { decryptVaultText, encryptVaultText } from '@daykeep/core/keys';
import { runSyncCycle } from '@daykeep/core/sync';
import { nodeCryptoService } from '../../dev/fakes/nodeCryptoService';
import { TEST_KEYS } from '../../dev/testLogins';
import { FakeAccountServer, SIGN_IN } from './FakeAccountServer';
import {
  createAccountPhone,
  createOfflinePhone,
  listRecords,
  OTHER_KEYS,
  restartPhone,
  type Phone,
} from './phones';

const PARENT_ID = '55555555-5555-4555-8555-555555555555';
const BLOB_KEY = '66666666-6666-4666-8666-666666666666';

async function joinAndRestart(phone: Phone, options: JoinOptions = {}): Promise<Phone> {
  const plan = await planJoin(phone, SIGN_IN);
  const keys = plan.hasOtherKeys ? { device: OTHER_KEYS, account: TEST_KEYS } : undefined;
  await joinAccount(phone, plan, { keys, ...options });
  return restartPhone(phone);
}

async function synchronizePhones(...phones: Phone[]): Promise<void> {
  for (const { database } of [...phones, ...phones]) await runSyncCycle(database);
}

function listNoteTitles(phone: Phone): string[] {
  return listRecords(phone, 'note')
    .map(({ title }) => title)
    .sort();
}

describe('an empty account', () => {
  test('takes the device’s bundle as revision 1', async () => {
    const server = new FakeAccountServer();

    const { database } = await joinAndRestart(await createOfflinePhone(server));

    expect(server.keyBundle).toMatchObject({ syncKeyId: OTHER_KEYS.syncKey.id, revision: 1 });
    expect(database.keys.get()).toEqual({ bundle: server.keyBundle, replacedBundles: [] });
  });

  test('is joined without passwords after the reply to the bundle upload was lost', async () => {
    const server = new FakeAccountServer();
    const phone = await createOfflinePhone(server);
    server.getFault = (request) => (request === 'PUT /keys' ? 'replyLost' : null);
    await expect(planJoin(phone, SIGN_IN)).rejects.toThrow('unreachable');

    const plan = await planJoin(phone, SIGN_IN);

    expect(plan.hasOtherKeys).toBe(false);
  });

  test('receives every record of a copy that was kept from a deleted account', async () => {
    const phone = await createAccountPhone(new FakeAccountServer());
    phone.database.records.create('note', { title: 'Kept' });
    await synchronizePhones(phone);
    await detachAccount(phone.services, phone.database);
    const newServer = new FakeAccountServer();
    phone.services.httpClient = newServer.httpClient;

    const joinedPhone = await joinAndRestart(phone);
    const otherPhone = await createAccountPhone(newServer);
    await synchronizePhones(joinedPhone, otherPhone);

    expect(listNoteTitles(otherPhone)).toEqual(['Kept']);
  });
});

describe('an account with other keys', () => {
  let accountPhone: Phone;
  let phone: Phone;

  beforeEach(async () => {
    const server = new FakeAccountServer();
    accountPhone = await createAccountPhone(server);
    phone = await createOfflinePhone(server);
  });

  test('ends with the records of both sides on both phones', async () => {
    accountPhone.database.records.create('note', { title: 'From the account' });
    phone.database.records.create('note', { title: 'From the phone' });

    const joinedPhone = await joinAndRestart(phone);
    await synchronizePhones(accountPhone, joinedPhone);

    expect(listNoteTitles(accountPhone)).toEqual(['From the account', 'From the phone']);
    expect(listNoteTitles(joinedPhone)).toEqual(['From the account', 'From the phone']);
  });

  test('keeps its currency over a later choice on the device', async () => {
    accountPhone.database.records.create('profile', { currency: 'EUR' });
    await synchronizePhones(accountPhone);
    phone.services.clock.advance(60_000);
    phone.database.records.create('profile', { currency: 'JPY' });

    const joinedPhone = await joinAndRestart(phone);
    await synchronizePhones(joinedPhone);

    expect(listRecords(joinedPhone, 'profile')).toMatchObject([{ currency: 'EUR' }]);
  });

  test('has one check for a habit that both sides ticked', async () => {
    const check = { habitId: PARENT_ID, date: '2027-01-12' };
    phone.database.records.create('habitCheck', check);
    accountPhone.database.records.create('habitCheck', check);

    const joinedPhone = await joinAndRestart(phone);
    await synchronizePhones(accountPhone, joinedPhone);

    expect(listRecords(joinedPhone, 'habitCheck')).toHaveLength(1);
  });

  test('has one next occurrence for a repeating task that both sides completed', async () => {
    const nextTask = { title: 'Bins', occurrence: { seriesId: PARENT_ID, date: '2027-01-19' } };
    phone.database.records.generate('task', nextTask);
    accountPhone.database.records.generate('task', nextTask);

    const joinedPhone = await joinAndRestart(phone);
    await synchronizePhones(accountPhone, joinedPhone);

    expect(listRecords(accountPhone, 'task')).toHaveLength(1);
  });

  test('can open the device’s password entries with its own vault key', async () => {
    const passwordCipher = encryptVaultText(nodeCryptoService, OTHER_KEYS.vaultKey, 'secret');
    phone.database.records.create('passwordEntry', { passwordCipher });

    await synchronizePhones(await joinAndRestart(phone), accountPhone);

    const texts = listRecords(accountPhone, 'passwordEntry').map((entry) =>
      decryptVaultText(nodeCryptoService, TEST_KEYS.vaultKey, entry.passwordCipher),
    );
    expect(texts).toEqual(['secret']);
  });

  test('is due the file of every document', async () => {
    const fields = { title: 'Lease', kind: 'file', sizeBytes: 9, locked: false } as const;
    phone.database.records.create('document', { ...fields, blobKey: BLOB_KEY });

    const { database } = await joinAndRestart(phone);

    expect(database.blobUploads.list()).toEqual([BLOB_KEY]);
  });

  test('gets deleted records as restorable ones', async () => {
    const { id } = phone.database.records.create('note', { title: 'Deleted' });
    phone.database.records.remove('note', id);

    const joinedPhone = await joinAndRestart(phone);
    joinedPhone.database.records.restore('note', id);

    expect(listNoteTitles(joinedPhone)).toEqual(['Deleted']);
  });

  test('leaves the device its feature settings', async () => {
    phone.database.storage.set('featureSetting', 'on');

    const { database } = await joinAndRestart(phone);

    expect(database.storage.getString('featureSetting')).toBe('on');
  });

  test('has its vault key put behind biometrics', async () => {
    await enrollBiometrics(phone.services, phone.device, OTHER_KEYS.vaultKey);

    await joinAndRestart(phone);

    const result = await phone.services.biometrics.readProtectedKey('Unlock');
    expect(result).toEqual({ outcome: 'succeeded', key: TEST_KEYS.vaultKey.bytes });
  });

  test('includes the edits made during the copy', async () => {
    const { records } = phone.database;
    const edited = records.create('note', { title: 'Before' });
    const deleted = records.create('note', { title: 'Deleted' });
    function editAtEnd(fraction: number): void {
      if (fraction < 1) return;
      records.update('note', edited.id, { title: 'After' });
      records.remove('note', deleted.id);
      records.create('note', { title: 'New' });
    }

    const joinedPhone = await joinAndRestart(phone, { onProgress: editAtEnd });

    expect(listNoteTitles(joinedPhone)).toEqual(['After', 'New']);
  });

  test('refuses a write to the replaced database', async () => {
    await joinAndRestart(phone);

    expect(() => phone.database.records.create('note', { title: 'Late' })).toThrow('closed');
  });

  test('changes nothing when the join is cancelled', async () => {
    phone.database.records.create('note', { title: 'Local' });
    const { keyValueStore, secureStore } = phone.services;
    const expectedState = [keyValueStore.dumpInstances(), new Map(secureStore.items)];
    const controller = new AbortController();

    const join = joinAndRestart(phone, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(join).rejects.toThrow('aborted');
    expect([keyValueStore.dumpInstances(), new Map(secureStore.items)]).toEqual(expectedState);
  });

  test.each([0, 1])('changes nothing when writes fail after record %i', async (lastIndex) => {
    phone.database.records.create('note', { title: 'Local' });
    const { keyValueStore } = phone.services;
    let index = 0;
    const onProgress = () => void (keyValueStore.areWritesFailing = index++ >= lastIndex);

    await expect(joinAndRestart(phone, { onProgress })).rejects.toThrow('failed');
    keyValueStore.areWritesFailing = false;
    const restartedPhone = await restartPhone(phone);

    expect(restartedPhone.database.syncSettings.get().account).toBeNull();
    expect(listNoteTitles(restartedPhone)).toEqual(['Local']);
  });
});

test('a signed-in database refuses the session of another owner', async () => {
  const { database } = await createAccountPhone(new FakeAccountServer());
  const session = { ownerId: 'other', accessToken: 'other', refreshToken: 'other' };

  await expect(storeSignIn(database, { ...SIGN_IN, session })).rejects.toThrow('another ownerId');
  expect(await database.tokenStore.getToken('refreshToken')).toBe('refresh');
});
