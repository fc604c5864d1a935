import {
  chooseCurrency,
  enterCode,
  getButtonByPrefix,
  getVisibleText,
  refuseSync,
  returnToMore,
} from '../settings/flows';
import { openFromMore, openTab, startApp, synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';

const SYNCED_TEXT = /^Synced .+ · end-to-end encrypted$/;

test('a change made offline waits, then reaches the other phone', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { mailbox });
  const otherDevice = await startApp(createDevice, { mailbox });
  await device.setOffline(true);
  await openFromMore(device, 'Settings');
  await chooseCurrency(device, 'JPY');
  await returnToMore(device);
  await expect(getVisibleText(device, 'Offline · 1 change waiting')).toBeVisible();

  await device.setOffline(false);
  await expect(getVisibleText(device, SYNCED_TEXT)).toBeVisible();
  await openFromMore(otherDevice, 'Settings');
  await getButtonByPrefix(otherDevice, 'Sync now').click();

  await expect(getButtonByPrefix(otherDevice, 'Currency')).toContainText('JPY');
});

test('changes wait while sync is off', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  const syncSwitch = device.page.getByRole('switch', { name: 'Sync' });
  await openFromMore(device, 'Settings');
  await syncSwitch.click();
  await chooseCurrency(device, 'JPY');
  await expect(getVisibleText(device, 'Sync is off · 1 change waiting').last()).toBeVisible();

  await syncSwitch.click();

  await expect(getVisibleText(device, SYNCED_TEXT).last()).toBeVisible();
});

test('a server error shows on Home until an automatic retry succeeds', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { mailbox });
  await refuseSync(device, 500, 'internal_error');
  await device.moveToBackground();
  await device.moveToForeground();
  await expect(getButtonByPrefix(device, 'Retry')).toBeVisible();

  await device.page.unrouteAll();

  await expect(getButtonByPrefix(device, 'Retry')).toBeHidden();
});

test('a first download shows its progress on Home', async ({ createDevice, mailbox }) => {
  const accountDevice = await startApp(createDevice, { mailbox, includeRecords: true });
  await synchronizeDevices(accountDevice);
  const device = await startApp(createDevice, { mailbox, settings: { isOffline: true } });
  // Every page announces another, and the third request is never answered.
  let pullCount = 0;
  await device.page.route(/\/sync\/pull/, async (route) => {
    if (++pullCount > 2) return;
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
  });

  await device.setOffline(false);

  await expect(getVisibleText(device, /\d items downloaded so far/)).toBeVisible();
});

test('an expired session keeps the data and syncs after signing in again', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { mailbox });
  await synchronizeDevices(device);
  await refuseSync(device, 401, 'unauthorized');
  await openFromMore(device, 'Settings');
  await chooseCurrency(device, 'JPY');
  await openTab(device, 'Home');

  await getButtonByPrefix(device, 'Sign in again').click();
  await device.page.unrouteAll();
  await enterCode(device, mailbox);

  await openTab(device, 'More');
  await expect(getVisibleText(device, SYNCED_TEXT).last()).toBeVisible();
  await expect(getButtonByPrefix(device, 'Currency')).toContainText('JPY');
});
