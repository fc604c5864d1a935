import {
  fillField,
  finishSetup,
  getButton,
  getHeading,
  startOfflineSetup,
} from '../entry/entryFlows';
import { getLockHeading, openFromMore, startApp, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  addFileDocument,
  addTextDocument,
  getRow,
  getTextField,
  goBack,
  leaveAppUntilLocked,
  listFilePaths,
  PDF_FILE,
  pickFile,
  saveDocument,
  unlockVault,
} from './vaultFlows';

test('a deleted folder keeps its documents', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openFromMore(device, 'Vault');
  await device.page.getByRole('radio', { name: 'Warranties' }).click();
  await getButton(device, 'Edit folder').click();

  await getButton(device, 'Delete folder').click();

  await expect(device.page.getByRole('radio', { name: 'Warranties' })).toBeHidden();
  await expect(getRow(device, 'Laptop receipt')).toBeVisible();
});

test('a document locked from its screen asks each time it is opened', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Vault');
  await addTextDocument(device, { title: 'Safe', text: '12-34-56' });
  await getRow(device, 'Safe').click();
  await device.page.getByRole('switch', { name: 'Locked' }).click();
  await unlockVault(device, 'Lock document');
  await expect(device.page.getByRole('switch', { name: 'Locked' })).toBeChecked();
  await goBack(device);

  await getRow(device, 'Safe').click();

  await expect(getHeading(device, 'Document is locked')).toBeVisible();
  expect(await device.page.content()).not.toContain('12-34-56');
});

test('a locked text is edited within one unlock', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Vault');
  await addTextDocument(device, { title: 'Safe', text: '12-34-56', locked: true });
  await getRow(device, 'Safe').click();
  await unlockVault(device);

  await getButton(device, 'Edit').click();
  await expect(getTextField(device, 'Text')).toHaveValue('12-34-56');
  await fillField(device, 'Text', '65-43-21');
  await getButton(device, 'Save document').click();

  await expect(getButton(device, 'Share')).toBeVisible();
  await expect(device.page.getByText('65-43-21')).toBeVisible();
});

test('after the timeout an open locked image is gone from the screen and the disk', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openFromMore(device, 'Vault');
  await getRow(device, 'Passport scan').click();
  await unlockVault(device);
  await expect(getButton(device, 'View image full screen')).toBeVisible();

  await device.moveToBackground();
  await expect(getButton(device, 'View image full screen')).toBeHidden();
  await leaveAppUntilLocked(device);

  await expect(getLockHeading(device)).toBeVisible();
  await expect.poll(() => listFilePaths(device, '/temporary')).toEqual([]);
  await unlockApp(device);
  await expect(getHeading(device, 'Document is locked')).toBeVisible();
});

test('the title and the file survive a timeout spent in the picker', async ({ device }) => {
  await startOfflineSetup(device);
  await device.page.getByRole('tab', { name: '1 min', exact: true }).click();
  await finishSetup(device);
  await openFromMore(device, 'Vault');
  await getButton(device, 'New document').click();
  await fillField(device, 'Title', 'Flat');

  const fileChooser = device.page.waitForEvent('filechooser');
  await getButton(device, 'File').click();
  await device.moveToBackground();
  await device.advanceClock(90_000);
  await device.moveToForeground();
  await (
    await fileChooser
  ).setFiles({ name: 'Lease.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') });
  await unlockApp(device);

  await expect(getTextField(device, 'Title')).toHaveValue('Flat');
  await expect(device.page.getByText('Lease.pdf')).toBeVisible();
  await saveDocument(device);
  await expect(getRow(device, 'Flat PDF')).toBeVisible();
});

test('a file over 25 MB shows an error and leaves nothing', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Vault');
  await getButton(device, 'New document').click();

  await pickFile(device, { ...PDF_FILE, content: new Uint8Array(26_214_401) });

  await expect(device.page.getByText('This file is larger than 25 MB.')).toBeVisible();
  await expect.poll(() => listFilePaths(device, '/')).toEqual([]);
});

test('a full disk shows an error, and the same draft saves once there is space', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Vault');
  await getButton(device, 'New document').click();
  await pickFile(device, PDF_FILE);
  await expect(getButton(device, 'Remove file')).toBeVisible();
  await device.setDiskFull(true);

  await getButton(device, 'Save document').click();

  await expect(device.page.getByText('Couldn’t save. Free up some space')).toBeVisible();
  await device.setDiskFull(false);
  await saveDocument(device);
  await expect(getRow(device, 'Lease')).toHaveCount(1);
});

test('a shared copy is removed when its document is closed', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Vault');
  await addFileDocument(device, PDF_FILE);
  await getRow(device, 'Lease').click();
  await getButton(device, 'Open or share').click();
  expect((await device.readSharedFile()).name).toBe('Lease.pdf');

  await goBack(device);

  await expect.poll(() => listFilePaths(device, '/temporary')).toEqual([]);
});

test('search finds no password entry, and a locked document that it finds asks first', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await getButton(device, 'Search').click();
  const searchBox = device.page.getByRole('searchbox');
  await searchBox.fill('Streamly');
  await expect(device.page.getByRole('heading', { name: /^(No|Nothing) / })).toBeVisible();

  await searchBox.fill('Lease agreement');
  await getRow(device, 'Lease agreement').click();

  await expect(getHeading(device, 'Document is locked')).toBeVisible();
});
