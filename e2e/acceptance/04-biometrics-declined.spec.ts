import { fillField, getButton, getHeading } from '../entry/entryFlows';
import { addPassword } from '../passwords/passwordFlows';
import { openFromMore } from '../support/flows';
import { expect, test } from '../support/test';
import {
  getRow,
  getTextField,
  goBack,
  setUpWithBiometrics,
  unlockVault,
} from '../vault/vaultFlows';

test('after a cancelled fingerprint prompt, only the correct password shows the list', async ({
  createDevice,
}) => {
  const device = await createDevice({ settings: { biometricSensor: 'fingerprint' } });
  const { page } = device;
  await setUpWithBiometrics(device);
  await openFromMore(device, 'Passwords');
  await addPassword(device, { Title: 'Northbank', Password: 'first' });
  await goBack(device);
  await expect(getHeading(device, 'More')).toBeVisible();

  await device.setBiometricOutcome('cancelled');
  await openFromMore(device, 'Passwords');

  await expect(getTextField(device, 'App password')).toBeVisible();
  await expect(getButton(device, 'Fingerprint unlock')).toBeVisible();
  await fillField(device, 'App password', 'not the app password');
  await getButton(device, 'Unlock').click();
  await expect(page.getByText('That password isn’t right. Try again.')).toBeVisible();
  expect(await page.content()).not.toContain('Northbank');

  await unlockVault(device);
  await expect(getRow(device, 'Northbank')).toBeVisible();
});
