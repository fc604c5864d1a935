import { createNote, getButton, startInNotes } from '../notes/noteFlows';
import type { Device } from '../support/Device';
import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';

async function searchFor(device: Device, query: string): Promise<void> {
  await getButton(device, 'Search').click();
  await device.page.getByRole('searchbox', { name: 'Search everything' }).fill(query);
}

test('a result from Home opens its record', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await searchFor(device, 'PASTEIS');

  await device.page.getByRole('button', { name: /^Food list/ }).click();

  await expect(device.page.getByRole('heading', { name: 'Food list' })).toBeVisible();
});

test('Japanese text is found from More', async ({ createDevice }) => {
  const device = await startInNotes(createDevice);
  await createNote(device, 'Trip', '来週は東京でラーメンを食べる');
  await openTab(device, 'More');

  await searchFor(device, '東京');

  await expect(device.page.getByRole('button', { name: /^Trip.*東京/ })).toBeVisible();
});

test('Show all lists every match of one kind', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await searchFor(device, '# e');

  await getButton(device, 'Show all').click();

  await expect(device.page.getByRole('heading', { name: 'Notes · 6' })).toBeVisible();
});
