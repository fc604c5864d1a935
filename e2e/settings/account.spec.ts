import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import { openFromMore, startApp, synchronizeDevices } from '../support/flows';
import { Mailbox } from '../support/Mailbox';
import { expect, test } from '../support/test';
import {
  changePassword,
  chooseCurrency,
  deleteAccount,
  enterCode,
  expectErased,
  expectPasswordAccepted,
  getButtonByPrefix,
  getVisibleText,
  NEW_APP_PASSWORD,
  openSetting,
  setUpOfflineOnly,
  signIn,
  submitNewPassword,
  submitPassword,
} from './flows';

test('an offline-only phone brings its data to a new account', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { startTime: 'real' });
  await openFromMore(device, 'Settings');
  await chooseCurrency(device, 'JPY');

  await getButtonByPrefix(device, 'Sign in to sync').click();
  await signIn(device, mailbox);
  await expect(getVisibleText(device, 'Signed in as')).toBeVisible();
  const otherDevice = await startApp(createDevice, { mailbox });
  await synchronizeDevices(device, otherDevice);

  await openFromMore(otherDevice, 'Settings');
  await expect(getButtonByPrefix(otherDevice, 'Currency')).toContainText('JPY');
});

test('joining an account with other keys takes both passwords', async ({
  createDevice,
  mailbox,
}) => {
  const accountDevice = await startApp(createDevice, { mailbox });
  await openFromMore(accountDevice, 'Settings');
  await chooseCurrency(accountDevice, 'JPY');
  await synchronizeDevices(accountDevice);
  const device = await createDevice({ startTime: 'real' });
  await setUpOfflineOnly(device);

  await openSetting(device, 'Sign in to sync');
  await signIn(device, mailbox);
  await submitPassword(device, 'This phone’s app password', NEW_APP_PASSWORD);
  await submitPassword(device, 'The account’s app password', TEST_APP_PASSWORD);
  await expect(getVisibleText(device, 'Signed in as')).toBeVisible();

  await openFromMore(device, 'Settings');
  await expect(getButtonByPrefix(device, 'Currency')).toContainText('JPY');
  await expectPasswordAccepted(device, TEST_APP_PASSWORD);
});

test('a changed app password reaches the other phone', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  const otherDevice = await startApp(createDevice, { mailbox });
  await openSetting(device, 'Change app password');

  await changePassword(device);
  await expect(getVisibleText(device, 'App password changed')).toBeVisible();
  await synchronizeDevices(otherDevice);

  await openFromMore(otherDevice, 'Settings');
  await expectPasswordAccepted(otherDevice, NEW_APP_PASSWORD);
});

test('a signed-in reset takes an email code', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  await openSetting(device, 'Forgot app password');
  await getButtonByPrefix(device, 'Set a new password').click();
  await submitNewPassword(device);

  await enterCode(device, mailbox);
  await getButtonByPrefix(device, 'Reset app password').click();

  await expectPasswordAccepted(device, NEW_APP_PASSWORD);
});

test('signing out syncs first and then erases the phone', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });

  await openSetting(device, 'Sign out');
  await expect(getVisibleText(device, 'Everything is synced')).toBeVisible();
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expectErased(device);
});

test('signing out offline counts the changes that would be lost', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { mailbox });
  await device.setOffline(true);
  await openFromMore(device, 'Settings');
  await chooseCurrency(device, 'JPY');

  await getButtonByPrefix(device, 'Sign out').click();

  await expect(getVisibleText(device, 'You’ll lose 1 change')).toBeVisible();
});

test('another phone can erase its copy of a deleted account', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  await deleteAccount(await startApp(createDevice, { mailbox }), mailbox);

  await device.moveToBackground();
  await device.moveToForeground();
  await getButtonByPrefix(device, 'Erase or keep').click();
  await getButtonByPrefix(device, 'Erase this phone').click();

  await expectErased(device);
});

test('a kept copy of a deleted account uploads to a new one', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  await openFromMore(device, 'Settings');
  await chooseCurrency(device, 'JPY');
  await synchronizeDevices(device);
  await deleteAccount(await startApp(createDevice, { mailbox }), mailbox);
  await getButtonByPrefix(device, 'Sync now').click();
  await getButtonByPrefix(device, 'Erase or keep').click();
  await getButtonByPrefix(device, 'Keep my copy').click();

  const newMailbox = new Mailbox();
  await getButtonByPrefix(device, 'Sign in to sync').click();
  await signIn(device, newMailbox);
  await expect(getVisibleText(device, 'Signed in as')).toBeVisible();
  const otherDevice = await startApp(createDevice, { mailbox: newMailbox });
  await synchronizeDevices(device, otherDevice);

  await openFromMore(otherDevice, 'Settings');
  await expect(getButtonByPrefix(otherDevice, 'Currency')).toContainText('JPY');
});
