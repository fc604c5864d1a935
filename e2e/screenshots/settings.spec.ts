import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import {
  getButton,
  getVisibleText,
  NEW_APP_PASSWORD,
  openSetting,
  refuseSync,
  setUpOfflineOnly,
  signIn,
  submitPassword,
} from '../settings/flows';
import type { Device } from '../support/Device';
import { openFromMore, openTab, startApp, synchronizeDevices, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

const goBack = (device: Device): Promise<void> =>
  getButton(device, '(Back|Settings|Cancel|Close)').last().click();

/** Marks the first stored record of each type as deleted, each a day before the last. */
async function deleteOneRecordOfEachType(device: Device): Promise<void> {
  await device.page.evaluate(async () => {
    const { keyValueStore, secureStore, clock } = window.daykeep.services;
    const storage = keyValueStore.open('database-a', (await secureStore.get('storeKey')) ?? '');
    const types = new Set(['profile']);
    for (const key of storage.getAllKeys().filter((key) => key.startsWith('record/'))) {
      const entry = JSON.parse(storage.getString(key) ?? '');
      if (types.has(entry.type)) continue;
      entry.record.deletedAt = new Date(clock.now() - types.size * 86_400_000).toISOString();
      types.add(entry.type);
      storage.set(key, JSON.stringify(entry));
    }
  });
  await device.reload();
  await unlockApp(device);
}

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
    await getButton(device, rowName).click();
    await captureScreen(device, `settings-${screenName}`);
    await goBack(device);
  }
});

test('Recently deleted', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await deleteOneRecordOfEachType(device);
  await openSetting(device, 'Recently deleted');
  await captureScreen(device, 'settings-deleted', { allWidths: true });
});

test('Settings with large text', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox, settings: { textScale: 2 } });
  await openFromMore(device, 'Settings');
  await captureScreen(device, 'settings-large-text');
  await getButton(device, 'Appearance').scrollIntoViewIfNeeded();
  await captureScreen(device, 'settings-large-text-preferences');
});

test('Settings and sync problems, signed in', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  await synchronizeDevices(device);
  await openTab(device, 'More');
  await captureScreen(device, 'sync-synced');
  await getButton(device, 'Settings').click();
  await captureScreen(device, 'settings-signed-in');
  await getButton(device, 'Delete all data').click();
  await captureScreen(device, 'settings-delete-all');
  await goBack(device);
  await getButton(device, 'Sign out').click();
  await expect(getVisibleText(device, 'Everything is synced')).toBeVisible();
  await captureScreen(device, 'settings-sign-out');
  await goBack(device);
  await refuseSync(device, 410, 'account_deleted');
  await getButton(device, 'Sync now').click();
  await openTab(device, 'Home');
  await captureScreen(device, 'sync-account-deleted');
  await getButton(device, 'Erase or keep').click();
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
