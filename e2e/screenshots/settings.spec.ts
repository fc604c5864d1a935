import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import {
  getButtonByPrefix,
  getVisibleText,
  NEW_APP_PASSWORD,
  openSetting,
  refuseSync,
  setUpOfflineOnly,
  signIn,
  submitPassword,
} from '../settings/flows';
import type { Device } from '../support/Device';
import { openFromMore, openTab, startApp, synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

const goBack = (device: Device): Promise<void> =>
  getButtonByPrefix(device, '(Back|Settings|Cancel|Close)').last().click();

test('Settings, offline only', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Settings');
  await captureScreen(device, 'settings', { allWidths: true });
  for (const [rowName, screenName] of Object.entries({
    Currency: 'currency',
    'Change PIN': 'pin',
    'Change app password': 'password',
    'Forgot app password': 'reset',
    'Recently deleted': 'deleted-empty',
    Privacy: 'privacy',
    About: 'about',
  })) {
    await getButtonByPrefix(device, rowName).click();
    await captureScreen(device, `settings-${screenName}`);
    await goBack(device);
  }
});

test('Recently deleted', async ({ createDevice }) => {
  const device = await startApp(createDevice, {
    includeRecords: true,
    includeDeletedRecords: true,
  });
  await openSetting(device, 'Recently deleted');
  await captureScreen(device, 'settings-deleted', { allWidths: true });
});

test('Settings with large text', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox, settings: { textScale: 2 } });
  await openFromMore(device, 'Settings');
  await captureScreen(device, 'settings-large-text');
  await getButtonByPrefix(device, 'Appearance').scrollIntoViewIfNeeded();
  await captureScreen(device, 'settings-large-text-preferences');
});

test('Settings and sync problems, signed in', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  await synchronizeDevices(device);
  await openTab(device, 'More');
  await captureScreen(device, 'sync-synced');
  await getButtonByPrefix(device, 'Settings').click();
  await captureScreen(device, 'settings-signed-in');
  await getButtonByPrefix(device, 'Delete all data').click();
  await captureScreen(device, 'settings-delete-all');
  await goBack(device);
  await getButtonByPrefix(device, 'Sign out').click();
  await expect(getVisibleText(device, 'Everything is synced')).toBeVisible();
  await captureScreen(device, 'settings-sign-out');
  await goBack(device);
  await refuseSync(device, 410, 'account_deleted');
  await getButtonByPrefix(device, 'Sync now').click();
  await openTab(device, 'Home');
  await captureScreen(device, 'sync-account-deleted');
  await getButtonByPrefix(device, 'Erase or keep').click();
  await captureScreen(device, 'sync-erase-or-keep');
});

test('Joining an account with other keys', async ({ createDevice, mailbox }) => {
  await startApp(createDevice, { mailbox });
  const device = await createDevice({ startTime: 'real' });
  await setUpOfflineOnly(device);
  await openSetting(device, 'Sign in to sync');
  await signIn(device, mailbox);
  await expect(getVisibleText(device, 'already has an app password')).toBeVisible();
  await captureScreen(device, 'settings-join');
  await device.page.route(/\/sync\//, () => {});
  await submitPassword(device, 'This phone’s app password', NEW_APP_PASSWORD);
  await submitPassword(device, 'The account’s app password', TEST_APP_PASSWORD);
  await expect(getVisibleText(device, 'Syncing for the first time')).toBeVisible();
  await captureScreen(device, 'sync-first');
});
