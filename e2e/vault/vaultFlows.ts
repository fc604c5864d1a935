import { expect, type Locator } from '@playwright/test';
import type { SelectedFile } from '../../dev/fakes/FakeFilePicker';
import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import {
  fillField,
  finishSetup,
  getButton,
  getHeading,
  startOfflineSetup,
} from '../entry/entryFlows';
import type { Device } from '../support/Device';
import { synchronizeDevices, unlockApp } from '../support/flows';

const DEFAULT_TIMEOUT_MS = 5 * 60_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export const PDF_FILE: SelectedFile = {
  name: 'Lease.pdf',
  mimeType: 'application/pdf',
  content: '%PDF-1.1 the terms of the lease',
};

export { getButtonByPrefix as getRow } from '../settings/flows';

export function getTextField({ page }: Device, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function unlockVault(device: Device, submitLabel = 'Unlock'): Promise<void> {
  await fillField(device, 'App password', TEST_APP_PASSWORD);
  await getButton(device, submitLabel).click();
  await expect(getTextField(device, 'App password')).toBeHidden();
}

export async function leaveAppUntilLocked(device: Device): Promise<void> {
  await device.moveToBackground();
  await device.advanceClock(DEFAULT_TIMEOUT_MS);
  await device.moveToForeground();
}

export async function lockAndUnlockApp(device: Device): Promise<void> {
  await leaveAppUntilLocked(device);
  await unlockApp(device);
}

export async function createFolder(device: Device, name: string): Promise<void> {
  await getButton(device, 'New folder').click();
  await fillField(device, 'Folder name', name);
  await getButton(device, 'Create folder').click();
  await expect(device.page.getByRole('dialog')).toBeHidden();
}

export async function pickFile(device: Device, file: SelectedFile): Promise<void> {
  await device.queuePickedFiles(file);
  await getButton(device, 'File').click();
}

/** Starts in the editor and ends in the Vault. */
export async function saveDocument(device: Device, { locked = false } = {}): Promise<void> {
  if (locked) await device.page.getByRole('switch', { name: /^Locked/ }).click();
  await getButton(device, 'Save document').click();
  if (locked) await unlockVault(device, 'Lock document');
  await expect(getHeading(device, 'Vault')).toBeVisible();
}

export async function addFileDocument(
  device: Device,
  file: SelectedFile,
  options?: { locked: boolean },
): Promise<void> {
  await getButton(device, 'New document').click();
  await pickFile(device, file);
  await expect(getButton(device, 'Remove file')).toBeVisible();
  await saveDocument(device, options);
}

export async function addTextDocument(
  device: Device,
  { title, text, locked = false }: { title: string; text: string; locked?: boolean },
): Promise<void> {
  await getButton(device, 'New document').click();
  await fillField(device, 'Title', title);
  await fillField(device, 'Text', text);
  await saveDocument(device, { locked });
}

export function listFilePaths({ page }: Device, directory: string): Promise<string[]> {
  return page.evaluate(
    (prefix) =>
      [...window.daykeep.services.fileSystem.files.keys()].filter((path) =>
        path.startsWith(prefix),
      ),
    directory,
  );
}

/** Starts on Welcome and ends on Home. */
export async function setUpWithBiometrics(device: Device): Promise<void> {
  await startOfflineSetup(device);
  await device.page.getByRole('switch', { name: /^(Face|Fingerprint) unlock/ }).click();
  await finishSetup(device);
}

export function goBack({ page }: Device): Promise<void> {
  return page.getByRole('button', { name: /^Back/ }).click();
}

/** Waits until the server has every blob, and then every record. */
export async function waitForUploads(device: Device): Promise<void> {
  const countQueuedBlobs = (): Promise<number> =>
    device.page.evaluate(
      () =>
        Object.values(window.daykeep.services.keyValueStore.dumpInstances()).flatMap(
          ({ pendingBlobUploads }) => JSON.parse(pendingBlobUploads ?? '{}').blobKeys ?? [],
        ).length,
    );
  await expect.poll(countQueuedBlobs, { timeout: UPLOAD_TIMEOUT_MS }).toBe(0);
  await synchronizeDevices(device);
}
