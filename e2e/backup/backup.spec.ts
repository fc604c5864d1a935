import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../../dev/serverPackages';
import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import {
  choosePin,
  createAppPassword,
  finishSetup,
  getButton,
  getHeading,
} from '../entry/entryFlows';
import {
  getButtonByPrefix,
  getVisibleText,
  NEW_APP_PASSWORD,
  openSetting,
  returnToMore,
  submitPassword,
} from '../settings/flows';
import type { Device } from '../support/Device';
import { openFromMore, startApp, synchronizeDevices, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  alterLastByte,
  BACKUP_PASSWORD_LABEL,
  chooseBackup,
  openRestore,
  removeLocalBlobs,
  saveBackup,
  startBackup,
} from './flows';

/** Holds one note, one password and one locked file. */
const SMALL_BACKUP = readFileSync(path.join(REPOSITORY_ROOT, 'tests/backup/version1.daykeep'));

async function listBlobs(device: Device): Promise<Record<string, string>> {
  const { files } = await device.dumpStorage();
  return Object.fromEntries(Object.entries(files).filter(([name]) => name.includes('/blobs/')));
}

async function restoreFromSettings(device: Device, content: Buffer): Promise<void> {
  await openSetting(device, 'Backup');
  await openRestore(device);
  await chooseBackup(device, content);
  await submitPassword(device, BACKUP_PASSWORD_LABEL, TEST_APP_PASSWORD);
}

test('a new phone is set up from a backup, starting on Welcome', async ({ createDevice }) => {
  const lostPhone = await startApp(createDevice, { includeRecords: true });
  const content = await saveBackup(lostPhone);
  const newPhone = await createDevice();

  await openRestore(newPhone);
  await chooseBackup(newPhone, content);
  await submitPassword(newPhone, BACKUP_PASSWORD_LABEL, TEST_APP_PASSWORD);
  await getButton(newPhone, 'Continue').click();
  await choosePin(newPhone, '2580');
  await finishSetup(newPhone);
  await newPhone.reload();
  await unlockApp(newPhone, '2580');

  await openFromMore(newPhone, 'Vault');
  await expect(getVisibleText(newPhone, 'Passport scan').first()).toBeVisible();
  expect(await listBlobs(newPhone)).toEqual(await listBlobs(lostPhone));
});

test('a backup with other keys asks for both passwords and merges', async ({ device }) => {
  await getButton(device, 'Use offline only').click();
  await choosePin(device);
  await createAppPassword(device, NEW_APP_PASSWORD);
  await finishSetup(device);

  await restoreFromSettings(device, SMALL_BACKUP);
  await submitPassword(device, 'This phone’s app password', NEW_APP_PASSWORD);

  await expect(getVisibleText(device, '3 items restored.')).toBeVisible();
  await getButton(device, 'Done').click();
  await returnToMore(device);
  await openFromMore(device, 'Notes');
  await expect(getVisibleText(device, 'Café ideas ☕')).toBeVisible();
});

test('restoring a backup just made adds nothing', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const content = await saveBackup(device);

  await openRestore(device);
  await chooseBackup(device, content);
  await submitPassword(device, BACKUP_PASSWORD_LABEL, TEST_APP_PASSWORD);

  await expect(getHeading(device, 'Nothing new to restore')).toBeVisible();
});

test('a restored file is uploaded, and another phone downloads it for its backup', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { mailbox });
  await restoreFromSettings(device, SMALL_BACKUP);
  await getButton(device, 'Done').click();
  await returnToMore(device);
  await synchronizeDevices(device);
  await expect(getVisibleText(device, /^Synced/)).toBeVisible();
  const otherPhone = await startApp(createDevice, { mailbox });

  await saveBackup(otherPhone);

  expect(Object.keys(await listBlobs(otherPhone))).toHaveLength(1);
  expect(await listBlobs(otherPhone)).toEqual(await listBlobs(device));
});

test('Settings shows when the last backup was made, after a restart too', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice);
  await saveBackup(device);

  await device.advanceClock(3 * 24 * 60 * 60 * 1000);
  await device.reload();
  await unlockApp(device);
  await openFromMore(device, 'Settings');

  await expect(getButtonByPrefix(device, 'Backup')).toContainText('Last backup 3 days ago');
});

test('a backup fails and names the files that are not on the phone', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await removeLocalBlobs(device);

  await startBackup(device);

  await expect(getHeading(device, 'No backup was made')).toBeVisible();
  await expect(device.page.getByRole('alert')).toContainText('Passport scan');
});

test('a backup that a full disk stopped can be tried again', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await device.setDiskFull(true);
  await startBackup(device);
  await expect(device.page.getByRole('alert')).toContainText('Free up some space');
  await device.setDiskFull(false);

  await getButton(device, 'Try again').click();

  await expect(getHeading(device, 'Ready to save')).toBeVisible();
});

test('a file that cannot be restored is refused with its cause', async ({ device }) => {
  const newerBackup = Buffer.from(SMALL_BACKUP).fill(2, 14, 15);
  await openRestore(device);

  for (const [content, expectedMessage] of [
    ['date,amount', 'isn’t a Daykeep backup'],
    [SMALL_BACKUP.subarray(0, -40), 'cut short'],
    [newerBackup, 'newer version of Daykeep'],
  ] as const) {
    await chooseBackup(device, content);
    await expect(device.page.getByRole('alert')).toContainText(expectedMessage);
  }
});

test('a wrong password does not open a backup', async ({ device }) => {
  await openRestore(device);
  await chooseBackup(device, SMALL_BACKUP);

  await submitPassword(device, BACKUP_PASSWORD_LABEL, NEW_APP_PASSWORD);

  await expect(getVisibleText(device, 'That password isn’t right')).toBeVisible();
});

test('a damaged backup changes nothing', async ({ createDevice }) => {
  const device = await startApp(createDevice);

  await restoreFromSettings(device, alterLastByte(SMALL_BACKUP));

  await expect(device.page.getByRole('alert')).toContainText('damaged');
  expect(JSON.stringify((await device.dumpStorage()).keyValues)).not.toContain('Café ideas');
});
