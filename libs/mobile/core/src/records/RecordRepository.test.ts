import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { reopenTestDevice, setUpTestDevice } from '../../../../../dev/setUpTestDevice';
import { purgeDeletedRecords } from './purgeDeletedRecords';
import { getSyncState } from './recordEntry';

const DAY_MS = 86_400_000;

let services;
let records;

beforeEach(async () => {
  services = createFakeServices();
  ({ records } = (await setUpTestDevice(services)).database);
});

const listNotes = () =>
  records.store
    .listLoadedEntries()
    .filter(({ type }) => type === 'note')
    .map(({ record }) => record);

test('a created record survives a restart', async () => {
  const { id } = records.create('task', { title: 'Pay rent' });

  const { database } = await reopenTestDevice(services);

  expect(database.records.get('task', id).title).toBe('Pay rent');
});

test('an invalid field is refused with the message for users', () => {
  expect(() => records.create('task', { title: '  ' })).toThrow('Give the task a title.');
});

test('a record that is too large to sync is refused', () => {
  const body = '\u0001'.repeat(1_000_000);

  expect(() => records.create('note', { title: 'Log', body })).toThrow('too long to save');
});

test('a failed write leaves the record unchanged', () => {
  const { id } = records.create('task', { title: 'Before' });
  services.keyValueStore.areWritesFailing = true;

  expect(() => records.update('task', id, { title: 'After' })).toThrow();

  expect(records.get('task', id).title).toBe('Before');
});

test('an edit keeps the fields of a later version of the app', () => {
  const { id } = records.create('task', { title: 'Before', energy: 'low' });

  expect(records.update('task', id, { title: 'After' }).energy).toBe('low');
});

test('an edit is stamped later than its predecessor when the clock has gone back', () => {
  services.clock.setTime('2027-01-12T10:00:00Z');
  const { id } = records.create('task', { title: 'Before' });
  services.clock.setTime('2027-01-11T10:00:00Z');

  expect(records.update('task', id, { title: 'After' }).updatedAt).toBe('2027-01-12T10:00:00.001Z');
});

test('a record without an account has the sync state local', () => {
  const { id } = records.create('task', { title: 'Pay rent' });

  expect(getSyncState(records.store.getEntry(id), false)).toBe('local');
});

test('a deleted record is not generated again', () => {
  const skip = { billId: '55555555-5555-4555-8555-555555555555', date: '2027-01-12' };
  records.remove('billSkip', records.generate('billSkip', skip).id);

  expect(records.generate('billSkip', skip)).toBeNull();
});

test.each([
  [29, 'Pay rent'],
  [30, undefined],
])('restoring %i days after a delete gives the title %s', async (dayCount, expectedTitle) => {
  const { id } = records.create('task', { title: 'Pay rent' });
  services.clock.advance(1000);
  records.remove('task', id);
  const now = services.clock.now() + dayCount * DAY_MS;
  await purgeDeletedRecords(records.store, { now, hasAccount: false });

  records.restore('task', id);

  expect(records.get('task', id)?.title).toBe(expectedTitle);
});

describe('saveEdits', () => {
  test('keeps a field that changed while the editor was open', () => {
    const loadedNote = records.create('note', { title: 'Trip', body: 'one' });
    records.update('note', loadedNote.id, { title: 'Lisbon' });

    const note = records.saveEdits('note', loadedNote, { title: 'Trip', body: 'two' });

    expect(note).toMatchObject({ title: 'Lisbon', body: 'two' });
  });

  test('keeps the other version as a copy when both sides changed one field', () => {
    const loadedNote = records.create('note', { title: 'Trip', body: 'one' });
    records.update('note', loadedNote.id, { body: 'theirs' });

    records.saveEdits('note', loadedNote, { body: 'mine' });

    expect(listNotes().map(({ body, conflictOfId }) => [body, conflictOfId])).toEqual([
      ['mine', undefined],
      ['theirs', loadedNote.id],
    ]);
  });

  test('brings back a record that was deleted while the editor was open', () => {
    const loadedNote = records.create('note', { title: 'Trip', body: 'one' });
    records.remove('note', loadedNote.id);

    records.saveEdits('note', loadedNote, { body: 'two' });

    expect(records.get('note', loadedNote.id).body).toBe('two');
  });

  test('writes no version when nothing changed', () => {
    const loadedNote = records.create('note', { title: 'Trip', body: 'one' });

    expect(records.saveEdits('note', loadedNote, { body: 'one' })).toBe(loadedNote);
  });
});
