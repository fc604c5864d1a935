import { ApiError } from '@daykeep/api-client';
import { purgeDeletedRecords } from '@daykeep/core/records';
import { pullChanges, retryUnreadableEnvelopes } from '@daykeep/core/sync';
import { createInMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { OWNER_ID, SimulatedPhone } from './SimulatedPhone';

const DAY_MS = 86_400_000;
const BLOB_KEY = '44444444-4444-4444-8444-444444444444';

async function setUpPhones(skewsMs = [0, 0]) {
  const clock = new FakeClock();
  const server = createInMemorySyncServer({ clock });
  const phones = [];
  for (const skewMs of skewsMs) {
    const phoneClock = skewMs ? new FakeClock(clock.now() + skewMs) : clock;
    phones.push(await SimulatedPhone.create(server, { clock: phoneClock }));
  }
  return { clock, server, phones };
}

async function synchronizeInOrder(...phones) {
  for (const phone of phones) await phone.synchronize();
}

const listValues = (phone, type, field) =>
  phone
    .listRecords(type)
    .map((record) => record[field])
    .sort();

function synchronizeAndLoseReply(phone) {
  const pushRecords = async (envelopes) => {
    await phone.transport.pushRecords(envelopes);
    throw new Error('reply lost');
  };
  return phone.synchronize({ pushRecords }).catch(() => {});
}

describe.each([
  ['the earlier edit syncs first', 0, 1],
  ['the later edit syncs first', 1, 0],
])('two offline edits of one note, when %s', (_, firstIndex, secondIndex) => {
  let phones;

  beforeEach(async () => {
    const setup = await setUpPhones();
    phones = setup.phones;
    const { id } = phones[0].records.create('note', { title: 'Trip', body: 'Pack' });
    await synchronizeInOrder(...phones);
    phones[0].records.update('note', id, { body: 'Pack boots' });
    setup.clock.advance(1000);
    phones[1].records.update('note', id, { body: 'Pack maps' });
    await synchronizeInOrder(phones[firstIndex], phones[secondIndex], phones[firstIndex]);
  });

  test('both texts survive on both phones', () => {
    expect(phones.map((phone) => listValues(phone, 'note', 'body'))).toEqual([
      ['Pack boots', 'Pack maps'],
      ['Pack boots', 'Pack maps'],
    ]);
  });

  test('only the earlier edit is marked as a conflict copy', () => {
    const copies = phones[0].listRecords('note').filter((note) => note.conflictOfId);

    expect(copies.map((note) => note.body)).toEqual(['Pack boots']);
  });
});

test('clocks that are a day wrong lose no edit', async () => {
  const { phones } = await setUpPhones([DAY_MS, 0, -DAY_MS]);
  const [fastPhone, phone, slowPhone] = phones;
  const { id } = fastPhone.records.create('task', { title: 'From A' });
  await synchronizeInOrder(fastPhone, phone);

  phone.records.update('task', id, { title: 'From B' });
  slowPhone.records.create('task', { title: 'From C' });
  await synchronizeInOrder(phone, slowPhone, fastPhone, phone);

  expect(phones.map((each) => listValues(each, 'task', 'title'))).toEqual(
    Array(3).fill(['From B', 'From C']),
  );
});

test('a phone that was offline for 35 days learns of a purged delete', async () => {
  const { phones, clock, server } = await setUpPhones();
  const { id } = phones[0].records.create('note', { title: 'First' });
  await synchronizeInOrder(...phones);
  phones[0].records.remove('note', id);
  await phones[0].synchronize();
  clock.advance(35 * DAY_MS);
  server.purge();

  phones[1].records.create('note', { title: 'Second' });
  await synchronizeInOrder(phones[1], phones[0]);

  expect(phones.map((phone) => listValues(phone, 'note', 'title'))).toEqual([
    ['Second'],
    ['Second'],
  ]);
});

test('an edit after a lost reply wins without a conflict copy', async () => {
  const { phones } = await setUpPhones();
  const { id } = phones[0].records.create('note', { title: 'Trip', body: 'one' });
  await synchronizeAndLoseReply(phones[0]);

  phones[0].records.update('note', id, { body: 'two' });
  await synchronizeInOrder(...phones);

  expect(listValues(phones[1], 'note', 'body')).toEqual(['two']);
});

test('two offline ticks of one habit make one check', async () => {
  const { phones } = await setUpPhones();
  const check = { habitId: BLOB_KEY, date: '2027-01-12' };

  phones.forEach((phone) => phone.records.create('habitCheck', check));
  await synchronizeInOrder(...phones, phones[0]);

  expect(phones.map((phone) => phone.listRecords('habitCheck').length)).toEqual([1, 1]);
});

test('a record that a late phone generates does not undo an edit', async () => {
  const { phones, clock } = await setUpPhones();
  const firedAt = '2027-01-12T08:00:00.000Z';
  const alert = { title: 'Dentist', body: '', sourceType: 'event', sourceId: null, firedAt };
  const { id } = phones[0].records.generate('notification', alert);
  phones[0].records.update('notification', id, { read: true });
  clock.advance(DAY_MS);

  phones[1].records.generate('notification', alert);
  await synchronizeInOrder(...phones, phones[0]);

  expect(phones.map((phone) => listValues(phone, 'notification', 'read'))).toEqual([
    [true],
    [true],
  ]);
});

test('a document waits for its blob while other records sync', async () => {
  const { phones, server } = await setUpPhones([0]);
  const [phone] = phones;
  phone.database.blobUploads.add(BLOB_KEY);
  const file = { title: 'Lease', kind: 'file', sizeBytes: 1, locked: false, blobKey: BLOB_KEY };
  phone.records.create('document', file);
  phone.records.create('task', { title: 'Sign' });

  await phone.synchronize();

  expect(server.pull(OWNER_ID, 0).records.map(({ type }) => type)).toEqual(['task']);
});

test('a delete is not purged on the phone before it is acknowledged', async () => {
  const { phones, clock } = await setUpPhones([0]);
  const { records, database } = phones[0];
  const { id } = records.create('task', { title: 'Sign' });
  records.remove('task', id);

  await purgeDeletedRecords(database.store, { now: clock.now() + 40 * DAY_MS, hasAccount: true });

  expect(database.store.listPendingIds()).toEqual([id]);
});

describe('an envelope that cannot be decrypted', () => {
  async function pullWithFailingDecryption() {
    const { phones } = await setUpPhones();
    const [sender, receiver] = phones;
    const { id } = sender.records.create('task', { title: 'Readable' });
    await synchronizeInOrder(sender, receiver);
    sender.records.update('task', id, { title: 'Later' });
    await sender.synchronize();
    jest.spyOn(receiver.database.codec, 'decryptEnvelope').mockReturnValueOnce(null);
    await receiver.synchronize();
    return receiver;
  }

  test('does not replace the readable version', async () => {
    const receiver = await pullWithFailingDecryption();

    expect(listValues(receiver, 'task', 'title')).toEqual(['Readable']);
  });

  test('is applied once the app can read it', async () => {
    const receiver = await pullWithFailingDecryption();

    retryUnreadableEnvelopes(receiver.database);

    expect(listValues(receiver, 'task', 'title')).toEqual(['Later']);
  });
});

test('a restored server gets back the versions that it lost', async () => {
  const { phones, server } = await setUpPhones();
  const { id } = phones[0].records.create('note', { title: 'Trip', body: 'one' });
  await phones[0].synchronize();
  const backup = server.createBackup();
  phones[0].records.update('note', id, { body: 'two' });
  phones[0].records.create('note', { title: 'Other', body: 'three' });
  await phones[0].synchronize();

  server.restoreBackup(backup);
  await synchronizeInOrder(...phones);

  expect(listValues(phones[1], 'note', 'body')).toEqual(['three', 'two']);
});

test('a batch that the server finds too large is sent in parts', async () => {
  const { phones } = await setUpPhones([0]);
  const [phone] = phones;
  ['One', 'Two', 'Three'].forEach((title) => phone.records.create('task', { title }));
  const pushRecords = async (envelopes) => {
    if (envelopes.length > 1) throw new ApiError('payload_too_large');
    return phone.transport.pushRecords(envelopes);
  };

  await phone.synchronize({ pushRecords });

  expect(phone.database.store.getPendingCount()).toBe(0);
});

test('a losing edit survives a lost reply followed by a server restore', async () => {
  const { phones, server, clock } = await setUpPhones();
  const [loser, winner] = phones;
  const { id } = loser.records.create('note', { title: 'Trip', body: 'Pack' });
  await synchronizeInOrder(...phones);
  const backup = server.createBackup();
  loser.records.update('note', id, { body: 'Pack boots' });
  clock.advance(1000);
  winner.records.update('note', id, { body: 'Pack maps' });
  await winner.synchronize();
  await synchronizeAndLoseReply(loser);
  await loser
    .synchronize({ pullRecords: () => Promise.reject(new Error('offline')) })
    .catch(() => {});

  server.restoreBackup(backup);
  await synchronizeInOrder(loser, winner);

  expect(listValues(winner, 'note', 'body')).toEqual(['Pack boots', 'Pack maps']);
});

describe('the pull after a push', () => {
  async function pushAndCountPulledRecords(phone, changeReply = (reply) => reply) {
    let pulledRecordCount = 0;
    phone.records.create('note', { title: 'Pushed' });
    await phone.synchronize({
      pushRecords: async (envelopes) => changeReply(await phone.transport.pushRecords(envelopes)),
      async pullRecords(since) {
        const page = await phone.transport.pullRecords(since);
        pulledRecordCount += page.records.length;
        return page;
      },
    });
    return pulledRecordCount;
  }

  test('does not download the pushed record', async () => {
    const { phones } = await setUpPhones();

    expect(await pushAndCountPulledRecords(phones[0])).toBe(0);
  });

  test("downloads another phone's record from before the push", async () => {
    const { phones } = await setUpPhones();
    await phones[0].synchronize();
    phones[1].records.create('note', { title: 'Earlier' });
    await phones[1].synchronize();

    await pushAndCountPulledRecords(phones[0]);

    expect(listValues(phones[0], 'note', 'title')).toEqual(['Earlier', 'Pushed']);
  });

  test('downloads the pushed record from a server whose reply has no cursors', async () => {
    const { phones } = await setUpPhones();
    const removeCursors = ({ previousCursor, nextCursor, ...reply }) => reply;

    expect(await pushAndCountPulledRecords(phones[0], removeCursors)).toBe(1);
  });
});

test('a server restore loses no conflict copy that the winning phone had not pulled', async () => {
  const { clock, server, phones } = await setUpPhones();
  const [loser, winner] = phones;
  const { id } = loser.records.create('note', { title: 'Trip', body: 'Pack' });
  await synchronizeInOrder(...phones);
  loser.records.update('note', id, { body: 'Pack socks' });
  await loser.synchronize();
  const backup = server.createBackup();
  clock.advance(1000);
  winner.records.update('note', id, { body: 'Pack boots' });
  await pullChanges({ ...winner.database, transport: winner.transport }, () => {});
  await synchronizeAndLoseReply(winner);
  const pullRecords = () => Promise.reject(new Error('offline'));
  await winner.synchronize({ pullRecords }).catch(() => {});

  server.restoreBackup(backup);
  await synchronizeInOrder(winner, loser);

  expect(listValues(loser, 'note', 'body')).toEqual(['Pack boots', 'Pack socks']);
});
