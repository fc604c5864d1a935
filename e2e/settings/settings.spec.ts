import { TEST_APP_PASSWORD, TEST_PIN } from '../../dev/testLogins';
import { enterPin, openFromMore, startApp, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  changePassword,
  chooseCurrency,
  expectErased,
  expectPasswordAccepted,
  getButtonByPrefix,
  getVisibleText,
  NEW_APP_PASSWORD,
  openSetting,
  submitNewPassword,
  submitPassword,
} from './flows';

test('currency, appearance and timeout survive a restart', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openSetting(device, 'Appearance');
  await device.page.getByRole('radio', { name: 'Dark' }).click();
  await getButtonByPrefix(device, 'Lock after').click();
  await device.page.getByRole('radio', { name: '15 minutes' }).click();
  await chooseCurrency(device, 'JPY');

  await device.reload();
  await unlockApp(device);
  await openFromMore(device, 'Settings');

  await expect(getButtonByPrefix(device, 'Currency')).toContainText('JPY');
  await expect(getButtonByPrefix(device, 'Appearance')).toContainText('Dark');
  await expect(getButtonByPrefix(device, 'Lock after')).toContainText('15 minutes');
});

test('a changed PIN unlocks the app', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openSetting(device, 'Change PIN');
  await enterPin(device, TEST_PIN);
  await expect(getVisibleText(device, 'Choose a new PIN')).toBeVisible();
  await enterPin(device, '86420');
  await getButtonByPrefix(device, 'Continue').click();
  await enterPin(device, '86420');
  await expect(getVisibleText(device, 'PIN changed')).toBeVisible();

  await device.reload();

  await unlockApp(device, '86420');
});

test('biometric unlock turns on only with the app password', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const biometricSwitch = device.page.getByRole('switch', { name: 'Biometric unlock' });
  await openFromMore(device, 'Settings');
  await biometricSwitch.click();
  await submitPassword(device, 'App password', 'not the password');
  await expect(getVisibleText(device, 'That password isn’t right')).toBeVisible();

  await submitPassword(device, 'App password', TEST_APP_PASSWORD);

  await expect(biometricSwitch).toBeChecked();
});

test('an offline-only phone changes its app password', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openSetting(device, 'Change app password');

  await changePassword(device);

  await expectPasswordAccepted(device, NEW_APP_PASSWORD);
});

test('a reset says what is lost and then sets the new password', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openSetting(device, 'Forgot app password');
  await expect(getVisibleText(device, 'locked documents will no longer open')).toBeVisible();

  await getButtonByPrefix(device, 'Set a new password').click();
  await submitNewPassword(device);

  await expectPasswordAccepted(device, NEW_APP_PASSWORD);
});

test('Delete all data erases an offline-only phone', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openSetting(device, 'Delete all data');

  await getButtonByPrefix(device, 'Delete all data').click();
  await getButtonByPrefix(device, 'Delete everything').click();

  await expectErased(device);
});

test('a deleted password entry is listed without its title and restored', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice, {
    includeRecords: true,
    includeDeletedRecords: true,
  });
  await device.page.setViewportSize({ width: 390, height: 1600 });
  await openSetting(device, 'Recently deleted');

  await getButtonByPrefix(device, 'Restore Saved password').click();

  await expect(getVisibleText(device, 'Password restored')).toBeVisible();
  await expect(getButtonByPrefix(device, 'Restore Saved password')).toBeHidden();
});
