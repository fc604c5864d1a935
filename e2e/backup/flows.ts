import { expect } from '@playwright/test';
import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import { getButton, getHeading } from '../entry/entryFlows';
import { getButtonByPrefix, openSetting, submitPassword } from '../settings/flows';
import type { Device } from '../support/Device';

export const BACKUP_PASSWORD_LABEL = 'The backup’s app password';

/** Ends on the progress step, or on whatever follows it. */
export async function startBackup(device: Device): Promise<void> {
  await openSetting(device, 'Backup');
  await getButton(device, 'Back up now').click();
  await submitPassword(device, 'App password', TEST_APP_PASSWORD);
}

/** Ends on the Backup screen. */
export async function saveBackup(device: Device): Promise<Buffer> {
  await startBackup(device);
  await getButton(device, 'Save backup').click();
  const { content } = await device.readSharedFile();
  await expect(getHeading(device, 'Last backup just now')).toBeVisible();
  return content;
}

/** Starts on Welcome or on the Backup screen. */
export async function openRestore(device: Device): Promise<void> {
  await getButtonByPrefix(device, 'Restore from a backup').click();
}

export async function chooseBackup(device: Device, content: Buffer | string): Promise<void> {
  await device.queuePickedFiles({ name: 'Daykeep.daykeep', mimeType: null, content });
  await getButton(device, 'Choose backup file').click();
}

export function alterLastByte(content: Buffer): Buffer {
  const lastByte = content.readUInt8(content.length - 1);
  return Buffer.concat([content.subarray(0, -1), Buffer.of(lastByte ^ 1)]);
}

/** Leaves the documents as they are on a phone that has synced but not opened them. */
export function removeLocalBlobs({ page }: Device): Promise<void> {
  return page.evaluate(() => {
    const { fileSystem } = window.daykeep.services;
    return fileSystem.remove(`${fileSystem.dataDirectory}/blobs`);
  });
}
