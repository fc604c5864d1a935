import { createAccount, createDevice, describeFailure, type Device } from '../support/device';
import { createCiphertext, createEdit, createEnvelope } from '../support/fixtures';
import { blockNoteWrites, setUpTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';
import { MIB } from '../../src/sync/limits';

const { database } = setUpTestDatabase();

/** One owner's devices on two instances whose clocks differ. */
async function connectToTwoInstances(): Promise<[Device, Device]> {
  const firstServer = await startTestServer(database, { syncLimits: { pageRecordCount: 7 } });
  const secondServer = await startTestServer(database, {
    settings: firstServer.dependencies.settings,
  });
  secondServer.clock.advance(-30_000);
  const device = await createAccount(firstServer);
  return [device, createDevice(secondServer.url, device.email, device.session)];
}

it('skips no record when pushes and pulls race across two instances', async () => {
  const [firstDevice, secondDevice] = await connectToTwoInstances();
  const pulledIds: string[] = [];
  let activeWriterCount = 4;

  async function pushBatches(device: Device): Promise<void> {
    for (let index = 0; index < 20; index += 1) {
      await device.push(createEnvelope({ type: 'task' }), createEnvelope({ type: 'note' }));
    }
    activeWriterCount -= 1;
  }

  async function pullUntilDone(): Promise<void> {
    for (let cursor = 0, isDone = false, index = 0; !isDone; index += 1) {
      const areWritersDone = activeWriterCount === 0;
      const page = await (index % 2 === 0 ? firstDevice : secondDevice).pull(cursor);
      pulledIds.push(...page.records.map(({ id }) => id));
      cursor = page.nextCursor;
      isDone = areWritersDone && !page.hasMore;
    }
  }

  await Promise.all([
    pullUntilDone(),
    ...[firstDevice, firstDevice, secondDevice, secondDevice].map(pushBatches),
  ]);

  expect(pulledIds).toHaveLength(160);
  expect(new Set(pulledIds).size).toBe(160);
});

it('keeps both of two simultaneous edits of a note', async () => {
  const [firstDevice, secondDevice] = await connectToTwoInstances();
  const base = createEnvelope();
  await firstDevice.push(base);
  const edits = [createEdit(base), createEdit(base)];
  const block = await blockNoteWrites(database);

  const pushes = [firstDevice.push(edits[0]), secondDevice.push(edits[1])];
  await block.waitForBlockedWrites(2);
  await block.release();
  await Promise.all(pushes);

  const storedCiphertexts = (await firstDevice.pullAll()).map(({ ciphertext }) => ciphertext);
  expect(storedCiphertexts.sort()).toEqual(edits.map(({ ciphertext }) => ciphertext).sort());
});

it('refuses a push whose stored versions exceed 64 MiB', async () => {
  const device = await createAccount(await startTestServer(database));
  const ciphertext = createCiphertext(4 * MIB);
  const envelopes = Array.from({ length: 17 }, () => createEnvelope({ ciphertext }));
  for (const envelope of envelopes) await device.push(envelope);

  const response = await device
    .request('post', '/sync/push')
    .send(envelopes.map((envelope) => createEdit(envelope)));

  expect(describeFailure(response)).toBe('413 payload_too_large');
});
