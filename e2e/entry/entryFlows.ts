import { expect, type Locator } from '@playwright/test';
import { TEST_APP_PASSWORD, TEST_PIN } from '../../dev/testLogins';
import type { Device } from '../support/Device';
import { enterPin } from '../support/flows';
import type { Mailbox } from '../support/Mailbox';

export function getButton({ page }: Device, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading({ page }: Device, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export async function fillField({ page }: Device, label: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name: label, exact: true });
  // Unlike `fill`, a click waits for a closing sheet, which would take the focus back.
  await field.click();
  await field.fill(text);
}

/** Starts on Welcome. */
export async function requestCode(device: Device, email: string): Promise<void> {
  await getButton(device, 'Sign in with email').click();
  await fillField(device, 'Email', email);
  await getButton(device, 'Send code').click();
}

/** Starts on Welcome and ends on the first step of setup. */
export async function signIn(device: Device, mailbox: Mailbox): Promise<void> {
  await requestCode(device, mailbox.address);
  await fillField(device, 'Code', await mailbox.readSignInCode());
  await expect(getHeading(device, 'Choose a PIN')).toBeVisible();
}

export async function choosePin(device: Device, pin = TEST_PIN): Promise<void> {
  await enterPin(device, pin);
  await getButton(device, 'Continue').click();
  await enterPin(device, pin);
}

export async function createAppPassword(
  device: Device,
  appPassword = TEST_APP_PASSWORD,
): Promise<void> {
  await fillField(device, 'App password', appPassword);
  await fillField(device, 'Repeat password', appPassword);
  await getButton(device, 'Continue').click();
}

export async function enterAppPassword(
  device: Device,
  appPassword = TEST_APP_PASSWORD,
): Promise<void> {
  await fillField(device, 'App password', appPassword);
  await getButton(device, 'Continue').click();
}

export async function finishSetup(device: Device): Promise<void> {
  await getButton(device, 'Finish').click();
  await expect(getHeading(device, 'Today')).toBeVisible();
}

/** Starts on Welcome and ends on the last step of setup. */
export async function startOfflineSetup(device: Device, pin = TEST_PIN): Promise<void> {
  await getButton(device, 'Use offline only').click();
  await choosePin(device, pin);
  await createAppPassword(device);
}

/** Waits for each rejection, since the keypad ignores digits while a PIN is being verified. */
export async function enterWrongPins(device: Device, attemptCount: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await enterPin(device, '9999');
    await expect(device.page.getByText(/^(Wrong PIN|Too many tries)/)).toBeVisible();
  }
}
