import { getButton } from '../entry/entryFlows';
import { openFromMore, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  addFileDocument,
  getRow,
  goBack,
  PDF_FILE,
  pickFile,
  unlockVault,
} from '../vault/vaultFlows';
import { captureScreen } from './captureScreen';

test('the empty vault and the editor', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Vault');
  await captureScreen(device, 'vault-empty');
  await getButton(device, 'New document').click();
  await device.queuePickFailure('permissionDenied');
  await getButton(device, 'Camera').click();
  await getButton(device, 'Save document').click();
  await captureScreen(device, 'vault-editor-errors');
  await pickFile(device, PDF_FILE);
  await device.page.getByRole('switch', { name: /^Locked/ }).click();
  await getButton(device, 'Save document').click();
  await captureScreen(device, 'vault-editor-lock');
});

test('the vault with documents', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openFromMore(device, 'Vault');
  await captureScreen(device, 'vault', { allWidths: true });
  await device.page.getByRole('searchbox').fill('visa');
  await captureScreen(device, 'vault-no-results');
  await device.page.getByRole('radio', { name: 'Taxes' }).click();
  await getButton(device, 'Edit folder').click();
  await captureScreen(device, 'vault-folder');
  await getButton(device, 'Close').click();
  await getButton(device, 'New document').click();
  await captureScreen(device, 'vault-editor', { allWidths: true });
});

test('documents', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openFromMore(device, 'Vault');
  await getRow(device, 'Boiler').click();
  await captureScreen(device, 'vault-text');
  await goBack(device);
  await getRow(device, 'Passport').click();
  await unlockVault(device);
  await captureScreen(device, 'vault-image', { allWidths: true });
  await getButton(device, 'View image full screen').click();
  await captureScreen(device, 'vault-image-full-screen');
});

test('a long title and a failed upload', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  await device.page.route('**/media/*', (route) => route.abort());
  await openFromMore(device, 'Vault');
  const name =
    'Signed tenancy agreement for the second-floor flat, with the inventory attached.pdf';
  await addFileDocument(device, { ...PDF_FILE, name });
  await expect(getButton(device, 'Try now')).toBeVisible();
  await captureScreen(device, 'vault-upload-failed');
  await getRow(device, 'Signed').click();
  await device.setDiskFull(true);
  await getButton(device, 'Open or share').click();
  await captureScreen(device, 'vault-file-error');
});

test('the vault at twice the text size', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true, settings: { textScale: 2 } });
  await openFromMore(device, 'Vault');
  await captureScreen(device, 'vault-large-text');
  await getRow(device, 'Passport').click();
  await unlockVault(device);
  await captureScreen(device, 'vault-image-large-text');
});
