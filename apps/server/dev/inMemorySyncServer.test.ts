import { createEnvelope, START_TIME } from '../test/support/fixtures';
import { createInMemorySyncServer } from './inMemorySyncServer';

const clock = { now: () => Date.parse(START_TIME) };

it('keeps owners apart', () => {
  const server = createInMemorySyncServer({ clock });

  server.push('first', [createEnvelope()]);

  expect(server.pull('second', 0).records).toEqual([]);
});

it("returns to a backup's records under a new epoch", () => {
  const server = createInMemorySyncServer({ clock });
  const backedUp = createEnvelope();
  server.push('owner', [backedUp]);
  const backup = server.createBackup();
  server.push('owner', [createEnvelope()]);

  server.restoreBackup(backup);

  expect(server.pull('owner', 0)).toMatchObject({ records: [backedUp], syncEpoch: 'epoch-2' });
});
