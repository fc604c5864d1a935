import { createNote, getNoteRow, startInNotes } from '../notes/noteFlows';
import { synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';

test('a note written offline reaches a second device within one sync cycle', async ({
  createDevice,
  mailbox,
}) => {
  const deviceA = await startInNotes(createDevice, { mailbox });
  await deviceA.setOffline(true);
  await createNote(deviceA, 'Written offline', 'On the train');
  await deviceA.setOffline(false);
  await synchronizeDevices(deviceA);

  const deviceB = await startInNotes(createDevice, { mailbox });

  await expect(getNoteRow(deviceB, 'Written offline')).toContainText('On the train');
});
