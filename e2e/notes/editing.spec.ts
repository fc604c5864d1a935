import { openFromMore, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import { getBodyInput, getButton, getNoteRow, pasteBody, startInNotes } from './noteFlows';

test('text survives when the app is closed from the background', async ({ createDevice }) => {
  const device = await startInNotes(createDevice);
  await getButton(device, 'New note').click();
  await getBodyInput(device).fill('Half a thought');

  await device.moveToBackground();
  await device.reload();
  await unlockApp(device);
  await openFromMore(device, 'Notes');

  await expect(getNoteRow(device, 'Half a thought')).toBeVisible();
});

test('a failed save is shown, asks before leaving, and can be retried', async ({
  createDevice,
}) => {
  const device = await startInNotes(createDevice);
  await getButton(device, 'New note').click();
  await device.setWritesFailing(true);
  await getBodyInput(device).fill('Do not lose this');

  await getButton(device, 'Back to Notes').click();
  await getButton(device, 'Keep editing').click();
  await expect(device.page.getByRole('alert')).toContainText('Couldn’t save');
  await device.setWritesFailing(false);
  await getButton(device, 'Done').click();

  await expect(getNoteRow(device, 'Do not lose this')).toBeVisible();
});

test('the formatting bar and Return build a checklist', async ({ createDevice }) => {
  const device = await startInNotes(createDevice);
  await getButton(device, 'New note').click();

  await getButton(device, 'Checklist').click();
  await device.page.keyboard.type('Milk\n');
  await getButton(device, 'Bold').click();
  await device.page.keyboard.type('Eggs');

  await expect(getBodyInput(device)).toHaveValue('- [ ] Milk\n- [ ] **Eggs**');
});

test('two brackets suggest titles', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  await getButton(device, 'New note').click();

  await getBodyInput(device).pressSequentially('See [[lis');
  await getButton(device, 'Lisbon in May').click();
  await device.page.keyboard.type(' soon');

  await expect(getBodyInput(device)).toHaveValue('See [[Lisbon in May]] soon');
});

test('a typed tag becomes a filter', async ({ createDevice }) => {
  const device = await startInNotes(createDevice);
  await getButton(device, 'New note').click();
  await getBodyInput(device).fill('Soup');

  await getButton(device, 'Add tags').click();
  await device.page.getByRole('textbox', { name: 'New tag' }).fill('recipes');
  await getButton(device, 'Save tags').click();
  await getButton(device, 'Done').click();

  await expect(device.page.getByRole('radio', { name: '#recipes' })).toBeVisible();
});

test('a rename updates the links to the note', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  await getNoteRow(device, 'Lisbon in May').click();
  await getButton(device, 'Edit').click();

  await device.page.getByRole('textbox', { name: 'Title' }).fill('Porto');
  await getButton(device, 'Done').click();

  await expect(getNoteRow(device, 'Packing list')).toContainText('For Porto, hand luggage');
});

test('a 1 MB note is shown in part and stays editable', async ({ createDevice }) => {
  const device = await startInNotes(createDevice);
  const paragraph = `## Chapter\n\n${'word '.repeat(197)}.\n\n`;
  await getButton(device, 'New note').click();
  await device.page.getByRole('textbox', { name: 'Title' }).fill('Novel');
  await pasteBody(device, paragraph.repeat(1000));
  await getButton(device, 'Done').click();
  await getNoteRow(device, 'Novel').click();
  const headings = device.page.getByRole('heading', { name: 'Chapter' });
  await expect(headings.first()).toBeVisible();
  expect(await headings.count()).toBeLessThan(50);

  await getButton(device, 'Edit').click();
  await getBodyInput(device).press('ControlOrMeta+Home');
  await device.page.keyboard.type('# Prologue\n');
  await getButton(device, 'Done').click();

  await expect(device.page.getByRole('heading', { name: 'Prologue' })).toBeVisible();
});
