import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import {
  alterLastByte,
  BACKUP_PASSWORD_LABEL,
  chooseBackup,
  openRestore,
  removeLocalBlobs,
  saveBackup,
  startBackup,
} from '../backup/flows';
import {
  choosePin,
  createAppPassword,
  finishSetup,
  getButton,
  getHeading,
} from '../entry/entryFlows';
import {
  getButtonByPrefix,
  NEW_APP_PASSWORD,
  openSetting,
  submitPassword,
} from '../settings/flows';
import { openFromMore, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

for (const textScale of [1, 2]) {
  const suffix = textScale === 1 ? '' : '-large-text';

  test(`making a backup at text scale ${textScale}`, async ({ createDevice }) => {
    const device = await startApp(createDevice, { includeRecords: true, settings: { textScale } });
    await openFromMore(device, 'Settings');
    await getButtonByPrefix(device, 'Backup').scrollIntoViewIfNeeded();
    if (!suffix) await captureScreen(device, 'backup-row');
    await getButtonByPrefix(device, 'Backup').click();
    await captureScreen(device, `backup-none${suffix}`, { allWidths: !suffix });
    await getButton(device, 'Back up now').click();
    if (!suffix) await captureScreen(device, 'backup-password');
    await submitPassword(device, 'App password', TEST_APP_PASSWORD);
    await expect(getHeading(device, 'Ready to save')).toBeVisible();
    await captureScreen(device, `backup-ready${suffix}`);
    await getButton(device, 'Save backup').click();
    await expect(getHeading(device, 'Last backup just now')).toBeVisible();
    if (!suffix) await captureScreen(device, 'backup-saved');
  });
}

test('a backup that lacks files', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await removeLocalBlobs(device);
  await startBackup(device);
  await expect(getHeading(device, 'No backup was made')).toBeVisible();
  await captureScreen(device, 'backup-missing-files');
});

test('a backup in progress', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  // The first read of a blob never ends.
  await device.page.evaluate(() => {
    window.daykeep.services.fileSystem.readRange = () => new Promise(() => {});
  });
  await startBackup(device);
  await expect(
    device.page.getByRole('progressbar', { name: 'Encrypting your data' }),
  ).toBeVisible();
  await captureScreen(device, 'backup-progress');
});

test('restoring', async ({ createDevice }) => {
  const content = await saveBackup(await startApp(createDevice, { includeRecords: true }));
  const device = await createDevice();
  await captureScreen(device, 'restore-welcome', { allWidths: true });
  await openRestore(device);
  await chooseBackup(device, content.subarray(0, 1000));
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'restore-truncated');
  await chooseBackup(device, alterLastByte(content));
  await captureScreen(device, 'restore-password');
  await submitPassword(device, BACKUP_PASSWORD_LABEL, TEST_APP_PASSWORD);
  await expect(getHeading(device, 'Couldn’t restore')).toBeVisible();
  await captureScreen(device, 'restore-damaged');
  await getButton(device, 'Close').click();

  await getButton(device, 'Use offline only').click();
  await choosePin(device);
  await createAppPassword(device, NEW_APP_PASSWORD);
  await finishSetup(device);
  await openSetting(device, 'Backup');
  await openRestore(device);
  await captureScreen(device, 'restore-choose');
  await chooseBackup(device, content);
  await submitPassword(device, BACKUP_PASSWORD_LABEL, TEST_APP_PASSWORD);
  await expect(getHeading(device, 'One more password')).toBeVisible();
  await captureScreen(device, 'restore-device-password');
  await submitPassword(device, 'This phone’s app password', NEW_APP_PASSWORD);
  await expect(getHeading(device, 'Backup restored')).toBeVisible();
  await captureScreen(device, 'restore-done');
});
