import { fillField, getButton, getHeading } from '../entry/entryFlows';
import { openFromMore, openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  getRow,
  getTextField,
  goBack,
  lockAndUnlockApp,
  setUpWithBiometrics,
  unlockVault,
} from '../vault/vaultFlows';
import { addPassword, createPasswordConflict, openPasswords, savePassword } from './passwordFlows';

test('Home adds a generated password, whose copy clears after 30 s in the background', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice);
  await getButton(device, 'Add').click();
  await getButton(device, 'Password').click();
  await unlockVault(device);
  await getButton(device, 'Generate a password').click();
  await getButton(device, 'Use this password').click();
  await savePassword(device, { Title: 'Mail' });

  await openPasswords(device);
  await getButton(device, 'Copy password for Mail').click();
  await expect.poll(() => device.getClipboardText()).toHaveLength(20);
  await device.moveToBackground();
  await device.advanceClock(30_000);

  expect(await device.getClipboardText()).toBe('');
});

test('an edit keeps the earlier password, within one unlock', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openPasswords(device);
  await addPassword(device, { Title: 'Mail', Password: 'first one' });
  await getRow(device, 'Mail').click();
  await getButton(device, 'Edit').click();
  await savePassword(device, { Password: 'second one' });

  await getButton(device, 'Show 1 earlier password').click();
  await getButton(device, 'Copy earlier password 1').click();

  await expect.poll(() => device.getClipboardText()).toBe('first one');
});

test('another tab locks an open entry, and cancelling leaves the clipboard unchanged', async ({
  device,
}) => {
  await setUpWithBiometrics(device);
  await openFromMore(device, 'Passwords');
  await addPassword(device, { Title: 'Northbank', Password: 'first' });
  await getRow(device, 'Northbank').click();
  await expect(getButton(device, 'Copy password')).toBeVisible();
  await device.page.evaluate(() => window.daykeep.services.clipboard.copyText('milk'));
  await device.setBiometricOutcome('cancelled');

  await openTab(device, 'Home');
  await openTab(device, 'More');

  await expect(getTextField(device, 'App password')).toBeVisible();
  expect(await device.page.content()).not.toContain('Northbank');
  expect(await device.getClipboardText()).toBe('milk');
});

test('changed biometrics ask for the password once, and then work again', async ({ device }) => {
  await setUpWithBiometrics(device);
  await device.page.evaluate(() => window.daykeep.services.biometrics.changeEnrollment());
  await openFromMore(device, 'Passwords');
  await expect(device.page.getByText(/on this phone have changed/)).toBeVisible();
  await unlockVault(device);
  await goBack(device);
  await expect(getHeading(device, 'More')).toBeVisible();

  await openFromMore(device, 'Passwords');

  await expect(getButton(device, 'New password')).toBeVisible();
});

test('a draft is hidden by a lock and returns after both unlocks', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openPasswords(device);
  await getButton(device, 'New password').click();
  await fillField(device, 'Title', 'Northbank');

  await lockAndUnlockApp(device);

  await expect(getHeading(device, 'Passwords are locked')).toBeVisible();
  await expect(getTextField(device, 'Title')).toBeHidden();
  await unlockVault(device);
  await expect(getTextField(device, 'Title')).toHaveValue('Northbank');
});

test('an entry edited on two phones shows a marked copy that can be kept', async ({
  createDevice,
  mailbox,
}) => {
  const device = await createPasswordConflict(createDevice, mailbox);

  await getRow(device, 'Mail Conflict copy').click();
  await getButton(device, 'Keep this copy').click();
  await goBack(device);

  await expect(getRow(device, 'Mail sam0')).toBeVisible();
  await expect(getRow(device, 'Mail sam1')).toBeVisible();
});
