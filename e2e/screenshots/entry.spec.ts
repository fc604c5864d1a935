import {
  choosePin,
  createAppPassword,
  enterAppPassword,
  enterWrongPins,
  fillField,
  finishSetup,
  getButton,
  getHeading,
  requestCode,
  signIn,
} from '../entry/entryFlows';
import { enterPin, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('Welcome and sign-in', async ({ device, mailbox }) => {
  await expect(getHeading(device, 'Daykeep')).toBeVisible();
  await captureScreen(device, 'welcome', { allWidths: true });
  await device.page.getByRole('button', { name: /collects no data/ }).click();
  await captureScreen(device, 'welcome-privacy');
  await getButton(device, 'Back').click();
  await requestCode(device, 'name');
  await captureScreen(device, 'sign-in-invalid');
  await getButton(device, 'Use your own server').click();
  await fillField(device, 'Email', mailbox.address);
  await device.setOffline(true);
  await getButton(device, 'Send code').click();
  await captureScreen(device, 'sign-in-unreachable');
  await device.setOffline(false);
  await getButton(device, 'Send code').click();
  await fillField(device, 'Code', '123');
  await captureScreen(device, 'sign-in-code', { allWidths: true });
  await fillField(device, 'Code', '000000');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'sign-in-code-wrong');
});

for (const textScale of [1, 2]) {
  const suffix = textScale === 1 ? '' : '-large-text';

  test(`setup and the lock at text scale ${textScale}`, async ({ createDevice }) => {
    const device = await createDevice({ settings: { textScale, biometricSensor: 'fingerprint' } });
    await expect(getHeading(device, 'Daykeep')).toBeVisible();
    if (suffix) await captureScreen(device, `welcome${suffix}`);
    await getButton(device, 'Use offline only').click();
    await captureScreen(device, `setup-pin${suffix}`, { allWidths: !suffix });
    await choosePin(device);
    await createAppPassword(device, 'short');
    await captureScreen(device, `setup-app-password${suffix}`);
    await createAppPassword(device);
    await device.page.getByRole('switch').click();
    await captureScreen(device, `setup-options${suffix}`);
    await finishSetup(device);
    await device.setBiometricOutcome('cancelled');
    await device.reload();
    await enterPin(device, '99');
    await captureScreen(device, `lock${suffix}`, { allWidths: !suffix });
  });
}

test('setup on an existing account', async ({ createDevice, mailbox }) => {
  await startApp(createDevice, { mailbox });
  const device = await createDevice();
  await signIn(device, mailbox);
  await device.setOffline(true);
  await choosePin(device);
  await captureScreen(device, 'setup-unreachable');
  await device.setOffline(false);
  await getButton(device, 'Try again').click();
  await enterAppPassword(device, 'not the password');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'setup-existing-password');
  await getButton(device, 'Forgot your app password?').click();
  await captureScreen(device, 'setup-forgot-password');
  await getButton(device, 'Erase and start over').click();
  await expect(device.page.getByText('code we sent to')).toBeVisible();
  await captureScreen(device, 'setup-erase-account');
});

test('the cover, the wait, PIN reset and recovery', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await device.moveToBackground();
  await captureScreen(device, 'privacy-cover');
  await device.reload();
  await enterWrongPins(device, 5);
  await captureScreen(device, 'lock-wait');
  await getButton(device, 'Forgot your PIN?').click();
  await captureScreen(device, 'lock-forgot-pin');
  await getButton(device, 'Erase and start over').click();
  await captureScreen(device, 'lock-erase');
  await device.page.evaluate(() => window.daykeep.services.secureStore.clear());
  await device.reload();
  await expect(getButton(device, 'Try again')).toBeVisible();
  await captureScreen(device, 'recovery');
});
