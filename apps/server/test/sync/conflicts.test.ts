import type { PushEnvelope } from '../../src/schemas/sync';
import type { RecordType } from '../../src/sync/recordTypes';
import type { Device } from '../support/device';
import { createEdit, createEnvelope, EARLIER, LATER } from '../support/fixtures';
import { SYNC_BACKENDS } from '../support/syncBackends';
import { setUpTestDatabase } from '../support/testDatabase';

const { database } = setUpTestDatabase();

describe.each(SYNC_BACKENDS)('conflicts on %s storage', (_name, startBackend) => {
  let device: Device;

  beforeEach(async () => {
    ({ device } = await startBackend(database));
  });

  /** Stores a record and returns two unpushed edits of it. */
  async function createConcurrentEdits(
    type: RecordType = 'note',
  ): Promise<{ earlier: PushEnvelope; later: PushEnvelope }> {
    const base = createEnvelope({ type });
    await device.push(base);
    return {
      earlier: createEdit(base, { updatedAt: EARLIER }),
      later: createEdit(base, { updatedAt: LATER }),
    };
  }

  it('accepts an edit of the stored version, even with an earlier time', async () => {
    const base = createEnvelope({ updatedAt: LATER });
    const edit = createEdit(base, { updatedAt: EARLIER });
    await device.push(base);

    await device.push(edit);

    expect(await device.pullAll()).toMatchObject([edit]);
  });

  it('acknowledges a retry without writing', async () => {
    const envelope = createEnvelope();
    await device.push(envelope);
    const { nextCursor } = await device.pull();

    const { results } = await device.push(envelope);

    expect(results).toEqual([{ id: envelope.id, status: 'accepted' }]);
    expect((await device.pull(nextCursor)).records).toEqual([]);
  });

  it('supersedes a late retry of the stored version’s base without a copy', async () => {
    const base = createEnvelope({ updatedAt: LATER });
    const edit = createEdit(base, { updatedAt: EARLIER });
    await device.push(base);
    await device.push(edit);

    const response = await device.push(base);

    expect(response).toMatchObject({
      results: [{ status: 'superseded', storedRecord: edit }],
      conflictCopies: [],
    });
  });

  it.each(['note', 'passwordEntry', 'document'] as const)(
    'keeps a pushed %s that loses as a copy',
    async (type) => {
      const { earlier, later } = await createConcurrentEdits(type);
      await device.push(later);

      const response = await device.push(earlier);

      expect(response).toMatchObject({
        results: [{ status: 'superseded', storedRecord: later }],
        conflictCopies: [{ ...earlier, id: earlier.versionId, originalRecordId: earlier.id }],
      });
    },
  );

  it('keeps a stored note that loses as a copy', async () => {
    const { earlier, later } = await createConcurrentEdits();
    await device.push(earlier);

    await device.push(later);

    expect(await device.pullAll()).toMatchObject([
      { ...earlier, id: earlier.versionId, originalRecordId: earlier.id },
      later,
    ]);
  });

  it('keeps no copy of a task', async () => {
    const { earlier, later } = await createConcurrentEdits('task');
    await device.push(earlier);

    await device.push(later);

    expect(await device.pullAll()).toMatchObject([later]);
  });

  it('keeps no copy of a delete that loses', async () => {
    const { earlier, later } = await createConcurrentEdits();
    await device.push({ ...earlier, deletedAt: EARLIER });

    await device.push(later);

    expect(await device.pullAll()).toMatchObject([later]);
  });

  it('keeps a copy of an edit that loses to a delete', async () => {
    const { earlier, later } = await createConcurrentEdits();
    await device.push({ ...later, deletedAt: LATER });

    const { conflictCopies } = await device.push(earlier);

    expect(conflictCopies).toMatchObject([{ ciphertext: earlier.ciphertext, deletedAt: null }]);
  });

  it.each([
    ['00000000-0000-4000-8000-000000000000', 'superseded'],
    ['ffffffff-0000-4000-8000-000000000000', 'accepted'],
  ])('breaks a tie by version id: %s is %s', async (versionId, expectedStatus) => {
    const stored = createEnvelope({ versionId: '88888888-0000-4000-8000-000000000000' });
    await device.push(stored);

    const { results } = await device.push({ ...stored, versionId });

    expect(results[0]?.status).toBe(expectedStatus);
  });

  it('leaves an edited copy alone when the loser is pushed again', async () => {
    const { earlier, later } = await createConcurrentEdits();
    const copyEdit = createEdit({ ...earlier, id: earlier.versionId });
    await device.push(later);
    await device.push(earlier);
    await device.push(copyEdit);

    await device.push(earlier);

    expect(await device.pullAll()).toMatchObject([later, copyEdit]);
  });

  it('clears originalRecordId when a copy is edited', async () => {
    const { earlier, later } = await createConcurrentEdits();
    await device.push(later);
    await device.push(earlier);

    await device.push(createEdit({ ...earlier, id: earlier.versionId }));

    expect((await device.pullAll()).map((record) => record.originalRecordId)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('accepts an edit of a copy that the same batch creates', async () => {
    const { earlier, later } = await createConcurrentEdits();
    const copyEdit = createEdit({ ...earlier, id: earlier.versionId });
    await device.push(later);

    await device.push(earlier, copyEdit);

    expect(await device.pullAll()).toMatchObject([later, copyEdit]);
  });
});
