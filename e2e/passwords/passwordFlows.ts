import { expect } from '@playwright/test';
import { fillField, getButton, getHeading } from '../entry/entryFlows';
import type { Device } from '../support/Device';
import { openFromMore } from '../support/flows';
import { unlockVault } from '../vault/vaultFlows';

export async function openPasswords(device: Device): Promise<void> {
  await openFromMore(device, 'Passwords');
  await unlockVault(device);
}

/** Fills the open editor by label, and saves. */
export async function savePassword(device: Device, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) await fillField(device, label, text);
  await getButton(device, 'Save').click();
  await expect(getButton(device, 'Save')).toBeHidden();
}

/** Starts and ends on the unlocked list. */
export async function addPassword(device: Device, fields: Record<string, string>): Promise<void> {
  await getButton(device, 'New password').click();
  await savePassword(device, fields);
  await expect(getHeading(device, 'Passwords')).toBeVisible();
}
