import { choosePin, createAppPassword, finishSetup, signIn } from '../entry/entryFlows';
import { expect, test } from '../support/test';

test('after sign-in and setup, Home shows its empty states', async ({ createDevice, mailbox }) => {
  const device = await createDevice({ startTime: 'real' });

  await signIn(device, mailbox);
  await choosePin(device, '1234');
  await createAppPassword(device);
  await finishSetup(device);

  await expect(device.page.getByText('No events today')).toBeVisible();
  await expect(device.page.getByText('No tasks due')).toBeVisible();
  await expect(device.page.getByText('No habits yet')).toBeVisible();
});
