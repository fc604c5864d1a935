import { fillField, getButton } from '../entry/entryFlows';
import {
  createPasswordConflict,
  openPasswords,
  openPasswordsAfterReset,
  savePassword,
} from '../passwords/passwordFlows';
import { openFromMore, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { getRow, goBack, unlockVault } from '../vault/vaultFlows';
import { captureScreen } from './captureScreen';

test('locked and empty passwords', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Passwords');
  await fillField(device, 'App password', 'not the one');
  await getButton(device, 'Unlock').click();
  await expect(device.page.getByText('That password isn’t right')).toBeVisible();
  await captureScreen(device, 'passwords-locked', { allWidths: true });
  await unlockVault(device);
  await captureScreen(device, 'passwords-empty');
});

test('the password editor', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openPasswords(device);
  await getButton(device, 'New password').click();
  await fillField(device, 'Password', 'summer2026');
  await fillField(device, 'One-time code key', '123456');
  await getButton(device, 'Save password').click();
  await captureScreen(device, 'passwords-editor-errors');
  await getButton(device, 'Generate a password').click();
  await captureScreen(device, 'passwords-generator', { allWidths: true });
  await getButton(device, 'Close').click();
  await savePassword(device, {
    Title: 'Residents’ association portal for the whole of the north building',
    Username: 'a.very.long.address.for.the.residents.portal@mail.example.com',
    Password: 'x7#Kq2'.repeat(10),
    'One-time code key': '',
  });
  await captureScreen(device, 'passwords-long-text');
  await getRow(device, 'Residents').click();
  await getButton(device, 'Show password').click();
  await captureScreen(device, 'passwords-detail-long-text');
});

test('passwords with entries', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openPasswords(device);
  await captureScreen(device, 'passwords', { allWidths: true });
  await getRow(device, 'Password check').click();
  await captureScreen(device, 'passwords-check');
  await goBack(device);
  await device.page.getByRole('searchbox').fill('zzz');
  await captureScreen(device, 'passwords-no-results');
  await device.page.getByRole('searchbox').fill('north');
  await getRow(device, 'Northbank').click();
  await getButton(device, 'Show 1 earlier password').click();
  await captureScreen(device, 'passwords-detail', { allWidths: true });
});

test('passwords at twice the text size', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true, settings: { textScale: 2 } });
  await openPasswords(device);
  await captureScreen(device, 'passwords-large-text');
  await getRow(device, 'Northbank').click();
  await captureScreen(device, 'passwords-detail-large-text');
});

test('passwords after a reset', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openPasswordsAfterReset(device);
  await expect(getButton(device, 'Recover or delete')).toBeVisible();
  await captureScreen(device, 'passwords-after-reset');
  await getButton(device, 'Recover or delete').click();
  await captureScreen(device, 'passwords-recovery');
});

test('a conflict copy', async ({ createDevice, mailbox }) => {
  const device = await createPasswordConflict(createDevice, mailbox);
  await captureScreen(device, 'passwords-conflict');
  await getRow(device, 'Mail Conflict copy').click();
  await captureScreen(device, 'passwords-conflict-detail', { allWidths: true });
});
