import { expect, type Locator } from '@playwright/test';
import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import { choosePin, createAppPassword, finishSetup } from '../entry/entryFlows';
import type { Device } from '../support/Device';
import { openFromMore, openTab } from '../support/flows';
import type { Mailbox } from '../support/Mailbox';

export const NEW_APP_PASSWORD = 'purple lantern river stone';

/** Matches the start of the name, which for a row continues with its subtitle or value. */
export function getButtonByPrefix({ page }: Device, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export function getVisibleText({ page }: Device, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function openSetting(device: Device, name: string): Promise<void> {
  await openFromMore(device, 'Settings');
  await getButtonByPrefix(device, name).click();
}

/** Pressing the active tab returns to its first screen. */
export async function returnToMore(device: Device): Promise<void> {
  await openTab(device, 'More');
  await expect(getButtonByPrefix(device, 'Lock now')).toBeVisible();
}

/** Settings must be open. */
export async function chooseCurrency(device: Device, currencyCode: string): Promise<void> {
  await getButtonByPrefix(device, 'Currency').click();
  await device.page.getByLabel('Search currencies', { exact: true }).fill(currencyCode);
  await device.page.getByRole('radio', { name: new RegExp(currencyCode) }).click();
  await expect(getButtonByPrefix(device, 'Currency')).toContainText(currencyCode);
}

export async function enterCode({ page }: Device, mailbox: Mailbox): Promise<void> {
  const code = await mailbox.readSignInCode();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

export async function submitPassword(
  device: Device,
  label: string,
  appPassword: string,
): Promise<void> {
  const field = device.page.getByLabel(label, { exact: true });
  await field.fill(appPassword);
  await field.press('Enter');
}

export async function submitNewPassword(device: Device): Promise<void> {
  await device.page.getByLabel('New app password', { exact: true }).fill(NEW_APP_PASSWORD);
  await submitPassword(device, 'Repeat password', NEW_APP_PASSWORD);
}

/** Starts on "Change app password". */
export async function changePassword(device: Device): Promise<void> {
  await submitPassword(device, 'Current app password', TEST_APP_PASSWORD);
  await submitNewPassword(device);
}

export async function expectPasswordAccepted(device: Device, appPassword: string): Promise<void> {
  await getButtonByPrefix(device, 'Change app password').click();
  await submitPassword(device, 'Current app password', appPassword);
  await expect(device.page.getByLabel('New app password', { exact: true })).toBeVisible();
}

/** Starts on "Sign in to sync". */
export async function signIn(device: Device, mailbox: Mailbox): Promise<void> {
  await device.page.getByRole('textbox', { name: 'Email' }).fill(mailbox.address);
  await getButtonByPrefix(device, 'Send code').click();
  await enterCode(device, mailbox);
}

export async function deleteAccount(device: Device, mailbox: Mailbox): Promise<void> {
  await openSetting(device, 'Delete all data');
  await getButtonByPrefix(device, 'Email me a code').click();
  await enterCode(device, mailbox);
  await getButtonByPrefix(device, 'Delete everything').click();
  await expectErased(device);
}

export async function expectErased(device: Device): Promise<void> {
  await expect(getButtonByPrefix(device, 'Use offline only')).toBeVisible();
  const { keyValues, secureItems } = await device.dumpStorage();
  expect([Object.keys(keyValues), Object.keys(secureItems)]).toEqual([['device'], ['storeKey']]);
}

/** Answers every sync and refresh request with an error, until the page's routes are removed. */
export async function refuseSync({ page }: Device, status: number, code: string): Promise<void> {
  await page.route(/\/(sync\/|auth\/refresh)/, (route) =>
    route.fulfill({
      status,
      json: { error: { code } },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}

/** Gives the phone random keys under `NEW_APP_PASSWORD`, as a setup of its own does. */
export async function setUpOfflineOnly(device: Device): Promise<void> {
  await getButtonByPrefix(device, 'Use offline only').click();
  await choosePin(device);
  await createAppPassword(device, NEW_APP_PASSWORD);
  await finishSetup(device);
}
