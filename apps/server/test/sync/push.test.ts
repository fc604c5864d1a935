import { randomUUID } from 'node:crypto';
import { MIB } from '../../src/sync/limits';
import { RECORD_TYPES } from '../../src/sync/recordTypes';
import { describeFailure } from '../support/device';
import {
  createCiphertext,
  createEdit,
  createEnvelope,
  LATER,
  START_TIME,
} from '../support/fixtures';
import { SYNC_BACKENDS } from '../support/syncBackends';
import { setUpTestDatabase } from '../support/testDatabase';

const { database } = setUpTestDatabase();

describe.each(SYNC_BACKENDS)('push on %s storage', (_name, startBackend) => {
  it('stores an envelope unchanged, with its owner and server time', async () => {
    const { device } = await startBackend(database);
    const epoch = '1970-01-01T00:00:00.000Z';
    const envelope = createEnvelope({
      id: '0123abcd-0000-8000-0000-000000000000',
      createdAt: epoch,
      updatedAt: epoch,
      deletedAt: epoch,
    });

    await device.push(envelope);

    expect(await device.pullAll()).toEqual([
      { ...envelope, ownerId: device.session.ownerId, serverUpdatedAt: Date.parse(START_TIME) },
    ]);
  });

  it('returns the latest stamp from before and after the push', async () => {
    const { device } = await startBackend(database);
    await device.push(createEnvelope());

    const response = await device.push(createEnvelope(), createEnvelope());

    const startMs = Date.parse(START_TIME);
    expect(response).toMatchObject({ previousCursor: startMs, nextCursor: startMs + 2 });
  });

  it('stores every record type, in request order', async () => {
    const { device } = await startBackend(database);
    const envelopes = RECORD_TYPES.map((type) => createEnvelope({ type })).reverse();

    await device.push(...envelopes);

    expect(await device.pullAll()).toMatchObject(envelopes);
  });

  it('accepts a new record whatever its base version', async () => {
    const { device } = await startBackend(database);

    const { results } = await device.push(createEnvelope({ baseVersionId: randomUUID() }));

    expect(results).toMatchObject([{ status: 'accepted' }]);
  });

  it.each([
    ['2027-03-01T12:05:00.000Z', { status: 'accepted' }],
    ['2027-03-01T12:05:00.001Z', { status: 'rejected', reason: 'clock_ahead' }],
  ])('at 12:00 answers an updatedAt of %s with %j', async (updatedAt, expectedResult) => {
    const { device } = await startBackend(database);

    const response = await device.push(createEnvelope({ updatedAt }));

    expect(response).toMatchObject({ results: [expectedResult], serverTime: START_TIME });
  });

  it.each([
    ['an unknown type', { type: 'constructor' }],
    ['an upper-case id', { id: '0123ABCD-0000-4000-8000-000000000000' }],
    ['a time without milliseconds', { updatedAt: '2027-03-01T09:00:00Z' }],
    ['an impossible date', { createdAt: '2027-02-30T09:00:00.000Z' }],
    ['a null ciphertext', { ciphertext: null }],
    ['a ciphertext that is not base64', { ciphertext: 'a\u0000b"' }],
    ['a ciphertext over 4 MiB', { ciphertext: createCiphertext(4 * MIB + 1) }],
    ['a blobKey that is a path', { blobKey: '../blob' }],
  ])('rejects only the record with %s', async (_description, overrides) => {
    const { device } = await startBackend(database);
    const [first, invalid, last] = [
      createEnvelope(),
      { ...createEnvelope(), ...overrides },
      createEnvelope(),
    ];

    const { results } = await device.push(first, invalid, last);

    expect(results).toEqual([
      { id: first.id, status: 'accepted' },
      { id: invalid.id, status: 'rejected', reason: 'invalid_record' },
      { id: last.id, status: 'accepted' },
    ]);
  });

  it('rejects the second occurrence of an id', async () => {
    const { device } = await startBackend(database);
    const envelope = createEnvelope();

    const { results } = await device.push(envelope, createEdit(envelope));

    expect(results).toMatchObject([{ status: 'accepted' }, { reason: 'invalid_record' }]);
  });

  it('accepts a ciphertext of exactly 4 MiB', async () => {
    const { device } = await startBackend(database);

    const { results } = await device.push(
      createEnvelope({ ciphertext: createCiphertext(4 * MIB) }),
    );

    expect(results).toMatchObject([{ status: 'accepted' }]);
  });

  it('accepts 1,000 records and refuses 1,001', async () => {
    const { device } = await startBackend(database);
    const envelopes = Array.from({ length: 1001 }, () => createEnvelope());

    const response = await device.request('post', '/sync/push').send(envelopes);

    expect(describeFailure(response)).toBe('413 payload_too_large');
    expect((await device.push(...envelopes.slice(1))).results).toHaveLength(1000);
  });

  it('requires an uploaded blob of a live record only', async () => {
    const { device } = await startBackend(database);
    const blobKey = randomUUID();

    const { results } = await device.push(
      createEnvelope({ blobKey }),
      createEnvelope({ blobKey, deletedAt: LATER }),
    );

    expect(results).toMatchObject([{ reason: 'blob_missing' }, { status: 'accepted' }]);
  });

  it('rejects only the records that exceed the storage limit', async () => {
    const { device } = await startBackend(database, { ownerStorageBytes: 2000 });
    await device.push(createEnvelope({ ciphertext: createCiphertext(1000) }));

    const { results } = await device.push(
      createEnvelope({ ciphertext: createCiphertext(1000) }),
      createEnvelope(),
    );

    expect(results).toMatchObject([{ reason: 'storage_limit' }, { status: 'accepted' }]);
  });

  it('accepts a delete when the account is full', async () => {
    const { device } = await startBackend(database, { ownerStorageBytes: 1256 });
    const envelope = createEnvelope({ ciphertext: createCiphertext(1000) });
    await device.push(envelope);

    await device.push(
      createEdit(envelope, { deletedAt: LATER, ciphertext: createCiphertext(1030) }),
    );

    expect(await device.pullAll()).toMatchObject([{ deletedAt: LATER }]);
  });
});
