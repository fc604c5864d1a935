import { expect } from '@playwright/test';
import { fillField, getButton, getHeading } from '../entry/entryFlows';
import {
  NEW_APP_PASSWORD,
  openSetting,
  returnToMore,
  submitNewPassword,
  submitPassword,
} from '../settings/flows';
import type { Device } from '../support/Device';
import { openFromMore, startApp, synchronizeDevices } from '../support/flows';
import type { Mailbox } from '../support/Mailbox';
import { getRow, goBack, unlockVault } from '../vault/vaultFlows';

export async function openPasswords(device: Device): Promise<void> {
  await openFromMore(device, 'Passwords');
  await unlockVault(device);
}

/** Fills the open editor by label, and saves. */
export async function savePassword(device: Device, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) await fillField(device, label, text);
  await getButton(device, 'Save password').click();
  await expect(getButton(device, 'Save password')).toBeHidden();
}

/** Starts and ends on the unlocked list. */
export async function addPassword(device: Device, fields: Record<string, string>): Promise<void> {
  await getButton(device, 'New password').click();
  await savePassword(device, fields);
  await expect(getHeading(device, 'Passwords')).toBeVisible();
}

/** Resets the app password of an offline-only device, and unlocks Passwords with the new one. */
export async function openPasswordsAfterReset(device: Device): Promise<void> {
  await openSetting(device, 'Forgot app password');
  await getButton(device, 'Set a new password').click();
  await submitNewPassword(device);
  await expect(getHeading(device, 'Settings')).toBeVisible();
  await returnToMore(device);
  await openFromMore(device, 'Passwords');
  await submitPassword(device, 'App password', NEW_APP_PASSWORD);
}

/** Edits the entry Mail on two offline devices and syncs them. Returns one, on its list. */
export async function createPasswordConflict(
  createDevice: Parameters<typeof startApp>[0],
  mailbox: Mailbox,
): Promise<Device> {
  const first = await startApp(createDevice, { mailbox });
  const second = await startApp(createDevice, { mailbox });
  await openPasswords(first);
  await addPassword(first, { Title: 'Mail', Username: 'sam' });
  await synchronizeDevices(first, second);
  await openPasswords(second);
  for (const [index, device] of [first, second].entries()) {
    await device.setOffline(true);
    await getRow(device, 'Mail').click();
    await getButton(device, 'Edit').click();
    await savePassword(device, { Username: `sam${index}` });
    await goBack(device);
  }
  for (const device of [first, second]) await device.setOffline(false);
  await synchronizeDevices(first, second);
  return second;
}
