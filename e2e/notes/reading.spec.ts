import { expect, test } from '../support/test';
import { createNote, getBodyInput, getButton, getNoteRow, startInNotes } from './noteFlows';

test('a tag and a search narrow the list', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });

  await device.page.getByRole('radio', { name: '#food' }).click();
  await expect(device.page.getByRole('heading', { name: '2 notes' })).toBeVisible();
  await device.page.getByRole('searchbox', { name: 'Search notes' }).fill('PASTEIS');

  await expect(device.page.getByRole('heading', { name: '1 note' })).toBeVisible();
  await expect(getNoteRow(device, 'Food list')).toBeVisible();
});

test('a pinned note is marked in the list', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  await getNoteRow(device, 'Packing list').click();

  await getButton(device, 'Pin').click();
  await getButton(device, 'Back to Notes').click();

  await expect(getNoteRow(device, 'Packing list')).toHaveAccessibleName(/Pinned$/);
});

test('a deleted note comes back with Undo', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  await getNoteRow(device, 'Packing list').click();
  await getButton(device, 'More actions').click();
  await getButton(device, 'Delete note').click();

  await getButton(device, 'Undo').click();

  await expect(getNoteRow(device, 'Packing list')).toBeVisible();
});

test('ticking a checklist item changes the text of the note', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  await getNoteRow(device, 'Lisbon in May').click();

  await device.page.getByRole('checkbox', { name: 'Buy tram passes' }).click();
  await getButton(device, 'Edit').click();

  await expect(getBodyInput(device)).toHaveValue(/- \[x\] Buy tram passes/);
});

test('a link opens its note, which shows the backlink', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  await getNoteRow(device, 'Lisbon in May').click();

  await device.page.getByRole('link', { name: 'Trip budget' }).click();

  await expect(getNoteRow(device, 'Lisbon in May')).toContainText('Costs are in Trip budget');
});

test('a link without a target creates the note', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  await getNoteRow(device, 'Plans for 2027').click();
  const link = device.page.getByRole('link', { name: 'Reading list' });

  await link.click();
  await getButton(device, 'Done').click();
  await link.click();

  await expect(device.page.getByRole('heading', { name: 'Reading list' })).toBeVisible();
});

test('a remote image is never requested', async ({ createDevice }) => {
  const device = await startInNotes(createDevice);
  const requestedUrls: string[] = [];
  await device.page.route(/images\.invalid/, (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  await createNote(device, 'Map', '![route](https://images.invalid/a.png)');

  await getNoteRow(device, 'Map').click();

  await expect(device.page.getByRole('link', { name: 'Image: route' })).toBeVisible();
  expect(requestedUrls).toEqual([]);
});
