import type { SignIn } from '@daykeep/core/database';
import { expect, type Locator } from '@playwright/test';
import { TEST_PIN } from '../../dev/testLogins';
import type { Device } from './Device';
import type { Mailbox } from './Mailbox';
import { getRunEnvironment } from './runEnvironment';
import type { DeviceOptions } from './test';

type CreateDevice = (options?: DeviceOptions) => Promise<Device>;

export interface StartOptions extends DeviceOptions {
  /** Adds the sample records. */
  includeRecords?: boolean;
  includeDeletedRecords?: boolean;
  /** Signs in to this address's account. The device then runs on real time. */
  mailbox?: Mailbox;
}

/** Starts a device that is already set up with the test logins, and opens Home. */
export async function startApp(
  createDevice: CreateDevice,
  { includeRecords = false, includeDeletedRecords, mailbox, ...options }: StartOptions = {},
): Promise<Device> {
  const signIn = mailbox && (await signInThroughApi(mailbox));
  const device = await createDevice({
    ...(signIn && { startTime: 'real' }),
    ...options,
    sampleData: { includeRecords, includeDeletedRecords, signIn },
  });
  await unlockApp(device);
  await expect(device.page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  return device;
}

/** Waits for the lock screen, enters the PIN, and waits for the lock screen to go. */
export async function unlockApp(device: Device, pin = TEST_PIN): Promise<void> {
  await expect(getLockHeading(device)).toBeVisible();
  await enterPin(device, pin);
  await expect(getLockHeading(device)).toBeHidden();
}

export function getLockHeading({ page }: Device): Locator {
  return page.getByRole('heading', { name: 'Welcome back' });
}

export async function enterPin({ page }: Device, pin: string): Promise<void> {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

export function openTab(
  { page }: Device,
  name: 'Home' | 'Tasks' | 'Calendar' | 'Finance' | 'More',
): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Opens a tile or a row of More, such as "Notes" or "Settings". */
export async function openFromMore(device: Device, title: string): Promise<void> {
  await openTab(device, 'More');
  await device.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Brings each device to the foreground in turn, and waits for the sync that this starts. */
export async function synchronizeDevices(...devices: Device[]): Promise<void> {
  for (const device of devices) {
    // The first cycle to end may have started before the call; the second cannot have.
    await waitForSyncCycle(device);
    await waitForSyncCycle(device);
  }
}

async function waitForSyncCycle(device: Device): Promise<void> {
  const readSyncSettings = (): Promise<string> =>
    device.page.evaluate(() =>
      Object.values(window.daykeep.services.keyValueStore.dumpInstances())
        .map((values) => values.syncSettings)
        .join(),
    );
  const previousSettings = await readSyncSettings();
  await device.moveToBackground();
  await device.moveToForeground();
  await expect.poll(readSyncSettings, 'lastSyncAt to change').not.toBe(previousSettings);
}

async function signInThroughApi(mailbox: Mailbox): Promise<SignIn> {
  const { apiUrl } = getRunEnvironment();
  const email = mailbox.address;
  const postJson = (path: string, body: object): Promise<Response> =>
    fetch(apiUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  await postJson('/auth/request-code', { email });
  const response = await postJson('/auth/verify', { email, code: await mailbox.readSignInCode() });
  return { email, serverUrl: apiUrl, session: await response.json() };
}
