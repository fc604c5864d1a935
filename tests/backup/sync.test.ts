import { joinAccount, planJoin } from '@daykeep/core/account';
import { runSyncCycle } from '@daykeep/core/sync';
import {
  createInMemorySyncServer,
  type InMemorySyncServer,
} from '../../apps/server/dev/inMemorySyncServer';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { setUpTestDevice } from '../../dev/setUpTestDevice';
import { FakeAccountServer, SIGN_IN } from '../account/FakeAccountServer';
import { createAccountPhone, listRecords, restartPhone } from '../account/phones';
import { SimulatedPhone } from '../sync/SimulatedPhone';
import { createBackupBytes, restoreBytes } from './backupFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

let clock: FakeClock;
let server: InMemorySyncServer;
let phone: SimulatedPhone;
let otherPhone: SimulatedPhone;
let noteId: string;
let bytes: Buffer;

beforeEach(async () => {
  clock = new FakeClock();
  server = createInMemorySyncServer({ clock });
  phone = await SimulatedPhone.create(server, { clock });
  otherPhone = await SimulatedPhone.create(server, { clock });
  noteId = phone.records.create('note', { title: 'Ideas' }).id;
  await phone.synchronize();
  bytes = await createBackupBytes(phone);
  clock.advance(DAY_MS);
});

async function listSyncedTitles(...phones: SimulatedPhone[]): Promise<string[][]> {
  for (const eachPhone of phones) await eachPhone.synchronize();
  return phones.map((eachPhone) => eachPhone.listRecords('note').map(({ title }) => title));
}

test('a deleted record that is restored survives the next sync', async () => {
  phone.records.remove('note', noteId);
  await phone.synchronize();

  await restoreBytes(phone, bytes);

  expect(await listSyncedTitles(phone, otherPhone)).toEqual([['Ideas'], ['Ideas']]);
});

test('a purged record that is restored survives the next sync', async () => {
  phone.records.remove('note', noteId);
  await phone.synchronize();
  clock.advance(31 * DAY_MS);
  server.purge();
  await otherPhone.synchronize();
  expect(otherPhone.database.store.getEntry(noteId)?.isPurged).toBe(true);

  await restoreBytes(otherPhone, bytes);

  expect(await listSyncedTitles(otherPhone, phone)).toEqual([['Ideas'], ['Ideas']]);
});

test('a restored record survives a delete that the phone had not pulled', async () => {
  phone.records.remove('note', noteId);
  await phone.synchronize();

  await restoreBytes(otherPhone, bytes);

  expect(await listSyncedTitles(otherPhone, phone)).toEqual([['Ideas'], ['Ideas']]);
});

test('a restored record survives a delete that its push runs into', async () => {
  await otherPhone.synchronize();
  const { id } = phone.records.create('task', { title: 'Call Sam' });
  const laterBytes = await createBackupBytes(phone);
  phone.records.remove('task', id);
  await phone.synchronize();
  await restoreBytes(otherPhone, laterBytes);

  await otherPhone.synchronize();
  await phone.synchronize();

  expect(phone.listRecords('task')).toMatchObject([{ title: 'Call Sam' }]);
});

test('a newer version that the phone had not pulled wins without a conflict copy', async () => {
  phone.records.update('note', noteId, { title: 'Better ideas' });
  await phone.synchronize();

  await restoreBytes(otherPhone, bytes);

  expect(await listSyncedTitles(otherPhone, phone)).toEqual([['Better ideas'], ['Better ideas']]);
});

test('a delete in the backup is not pushed', async () => {
  phone.records.remove('note', noteId);

  await restoreBytes(otherPhone, await createBackupBytes(phone));

  expect(await listSyncedTitles(otherPhone)).toEqual([['Ideas']]);
});

test('a record restored offline survives signing in to the account that deleted it', async () => {
  const accountServer = new FakeAccountServer();
  const lostPhone = await createAccountPhone(accountServer);
  const { id } = lostPhone.database.records.create('note', { title: 'Recipes' });
  const lostPhoneBytes = await createBackupBytes(lostPhone);
  lostPhone.database.records.remove('note', id);
  await runSyncCycle(lostPhone.database);
  const services = createFakeServices({ httpClient: accountServer.httpClient });
  const offlinePhone = { services, ...(await setUpTestDevice(services)) };
  await restoreBytes(offlinePhone, lostPhoneBytes);

  await joinAccount(offlinePhone, await planJoin(offlinePhone, SIGN_IN));
  const newPhone = await restartPhone(offlinePhone);
  await runSyncCycle(newPhone.database);

  expect(listRecords(newPhone, 'note')).toMatchObject([{ id, title: 'Recipes' }]);
});
