import { expect } from '@playwright/test';
import { getButton } from '../entry/entryFlows';
import { createFirstAccount } from '../finance/financeFlows';
import { getButtonByPrefix, getVisibleText, openSetting } from '../settings/flows';
import type { Device } from '../support/Device';

export const STATEMENT = `Date,Description,Amount,Category,Reference
2027-01-04,Corner shop,-42.50,Groceries,Card 1
2027-01-05,Salary,1200.00,,Card 1
Pending,Taxi,-9.00,,Card 1`;
export const CARD_STATEMENT = 'Date,Description,Amount\n03/01/2027,Car wash,27.00';
export const PASSWORDS = 'name,url,username,password\nShop,https://shop.test,ada,secret';

export function openImport(device: Device): Promise<void> {
  return openSetting(device, 'Import');
}

/** `contentsByName` holds the files that the picker returns after a tap on `buttonName`. */
export async function pickFiles(
  device: Device,
  buttonName: string,
  contentsByName: Record<string, string>,
): Promise<void> {
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    content,
    mimeType: null,
  }));
  await device.queuePickedFiles(...files);
  await getButtonByPrefix(device, buttonName).click();
}

export function addAccount({ page }: Device): Promise<void> {
  return createFirstAccount(page, 'Checking');
}

export async function confirmImport(device: Device, buttonName: string): Promise<void> {
  await getButton(device, buttonName).click();
  await expect(getVisibleText(device, 'Import complete')).toBeVisible();
}
