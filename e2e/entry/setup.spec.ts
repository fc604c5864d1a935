import {
  enterPin,
  getLockHeading,
  startApp,
  synchronizeDevices,
  unlockApp,
} from '../support/flows';
import { expect, test } from '../support/test';
import {
  choosePin,
  createAppPassword,
  enterAppPassword,
  fillField,
  finishSetup,
  getButton,
  getHeading,
  signIn,
  startOfflineSetup,
} from './entryFlows';

test.use({ deviceOptions: { startTime: 'real' } });

test('a six-digit PIN from offline setup unlocks the next launch', async ({ device }) => {
  await startOfflineSetup(device, '135790');
  await finishSetup(device);

  await device.reload();
  await unlockApp(device, '135790');

  await expect(getHeading(device, 'Today')).toBeVisible();
});

test('PINs that differ start the step again', async ({ device }) => {
  await getButton(device, 'Use offline only').click();
  await enterPin(device, '1234');
  await getButton(device, 'Continue').click();

  await enterPin(device, '1235');

  await expect(device.page.getByText('The PINs didn’t match')).toBeVisible();
  await expect(getHeading(device, 'Choose a PIN')).toBeVisible();
});

test('a failed save keeps setup open for another try', async ({ device }) => {
  await startOfflineSetup(device);
  await device.setWritesFailing(true);
  await getButton(device, 'Finish').click();
  await expect(device.page.getByRole('alert')).toContainText('Couldn’t save');

  await device.setWritesFailing(false);

  await finishSetup(device);
});

test('biometrics turned on at setup unlock after a cancelled prompt', async ({ device }) => {
  await startOfflineSetup(device);
  await device.page.getByRole('switch', { name: 'Face unlock' }).click();
  await finishSetup(device);
  await device.setBiometricOutcome('cancelled');
  await device.reload();
  await expect(getButton(device, 'Face unlock')).toBeVisible();

  await device.setBiometricOutcome('succeeded');
  await getButton(device, 'Face unlock').click();

  await expect(getLockHeading(device)).toBeHidden();
});

test('a lost reply keeps the app password, and a retry succeeds', async ({ device, mailbox }) => {
  await signIn(device, mailbox);
  await choosePin(device);
  await expect(getHeading(device, 'Create an app password')).toBeVisible();
  await device.page.route(
    '**/keys',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await createAppPassword(device);
  await expect(device.page.getByRole('alert')).toContainText('Can’t reach the server');

  await getButton(device, 'Continue').click();

  await finishSetup(device);
});

test('the slower of two new devices joins the keys of the other', async ({
  createDevice,
  mailbox,
}) => {
  const [first, second] = [await createDevice({ locale: 'en-GB' }), await createDevice()];
  for (const device of [first, second]) {
    await signIn(device, mailbox);
    await choosePin(device);
    await expect(getHeading(device, 'Create an app password')).toBeVisible();
  }
  await createAppPassword(first, 'the first password');
  await finishSetup(first);

  await createAppPassword(second, 'the second password');
  await expect(getHeading(second, 'Enter your app password')).toBeVisible();
  await enterAppPassword(second, 'the first password');
  await finishSetup(second);
  await synchronizeDevices(first, second);

  expect(JSON.stringify((await second.dumpStorage()).keyValues)).toContain('GBP');
});

test('without the app password, a new phone erases the account and starts over', async ({
  createDevice,
  mailbox,
}) => {
  await startApp(createDevice, { mailbox });
  const device = await createDevice();
  await signIn(device, mailbox);
  await choosePin(device);

  await getButton(device, 'Forgot your app password?').click();
  await getButton(device, 'Erase and start over').click();
  await fillField(device, 'Code', await mailbox.readSignInCode());
  await getButton(device, 'Erase account').click();
  await expect(getHeading(device, 'Sign in again')).toBeVisible();
  await fillField(device, 'Code', await mailbox.readSignInCode());
  await createAppPassword(device, 'a different password');

  await finishSetup(device);
});
