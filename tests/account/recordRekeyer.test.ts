import { createRecordRekeyer, type RecordRekeyer } from '@daykeep/core/account';
import { decryptVaultText, encryptVaultText } from '@daykeep/core/keys';
import { createRecordIdDeriver, type RecordRepository } from '@daykeep/core/records';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { nodeCryptoService } from '../../dev/fakes/nodeCryptoService';
import { setUpTestDevice } from '../../dev/setUpTestDevice';
import { TEST_KEYS } from '../../dev/testLogins';
import { OTHER_KEYS } from './phones';

const EVENT = { title: 'Choir', allDay: true, startAt: '2027-01-12', endAt: '2027-01-12' };
const DOCUMENT = { title: 'Will', kind: 'text', sizeBytes: 6, locked: true } as const;
const deriveTargetId = createRecordIdDeriver(nodeCryptoService, OTHER_KEYS.syncKey.bytes);

let records: RecordRepository;
let rekeyRecord: RecordRekeyer;

beforeEach(async () => {
  ({ records } = (await setUpTestDevice(createFakeServices())).database);
  rekeyRecord = createRecordRekeyer(nodeCryptoService, TEST_KEYS, OTHER_KEYS, (id) =>
    records.store.getEntry(id),
  );
});

test('a record with a random id is unchanged', () => {
  const record = records.create('note', { title: 'Ideas', tags: ['home'] });

  expect(rekeyRecord({ type: 'note', record })).toEqual(record);
});

test('an id that depends on another derived id is derived from that one’s new id', () => {
  const series = records.create('event', { ...EVENT, importUid: 'choir' });
  const occurrence = { seriesId: series.id, startAt: '2027-01-19' };
  const record = records.create('event', { ...EVENT, occurrence });

  const seriesId = deriveTargetId('event', ['choir']);
  expect(rekeyRecord({ type: 'event', record })).toMatchObject({
    id: deriveTargetId('event', [seriesId, '2027-01-19']),
    occurrence: { seriesId },
  });
});

test('a reference to a deleted record follows its new id', () => {
  const { id } = records.create('event', { ...EVENT, importUid: 'choir' });
  records.remove('event', id);
  const record = records.create('notification', {
    title: 'Choir',
    body: '',
    sourceType: 'event',
    sourceId: id,
    firedAt: '2027-01-12T09:00:00.000Z',
  });

  expect(rekeyRecord({ type: 'notification', record }).sourceId).toBe(
    deriveTargetId('event', ['choir']),
  );
});

test('a record that was edited away from its identity keeps its id', () => {
  const { id } = records.create('event', { ...EVENT, importUid: 'choir' });
  const record = records.update('event', id, { importUid: 'other' });

  expect(rekeyRecord({ type: 'event', record }).id).toBe(id);
});

test('a locked document opens with the target vault key', () => {
  const textCipher = encryptVaultText(nodeCryptoService, TEST_KEYS.vaultKey, 'secret');
  const record = records.create('document', { ...DOCUMENT, textCipher });

  const ciphertext = rekeyRecord({ type: 'document', record }).textCipher as string;

  expect(decryptVaultText(nodeCryptoService, OTHER_KEYS.vaultKey, ciphertext)).toBe('secret');
});

test('ciphertext of a replaced vault key is kept', () => {
  const record = records.create('passwordEntry', { passwordCipher: '1.replaced-key.AAAA' });

  expect(rekeyRecord({ type: 'passwordEntry', record }).passwordCipher).toBe('1.replaced-key.AAAA');
});
