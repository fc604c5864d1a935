import { TEST_APP_PASSWORD } from '../../dev/testLogins';
import { getButton, getHeading } from '../entry/entryFlows';
import { submitPassword } from '../settings/flows';
import { startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { getRow, goBack } from '../vault/vaultFlows';
import { openPasswordsAfterReset } from './passwordFlows';

test('after a reset, the earlier app password recovers the entries', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openPasswordsAfterReset(device);
  await expect(device.page.getByText('6 passwords can’t be opened')).toBeVisible();

  await getButton(device, 'Recover or delete').click();
  await submitPassword(device, 'Earlier app password', TEST_APP_PASSWORD);

  await expect(getHeading(device, 'Nothing left to recover')).toBeVisible();
  await goBack(device);
  await expect(getRow(device, 'Northbank')).toBeVisible();
});

test('after a reset, what cannot be opened is counted and can be deleted', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openPasswordsAfterReset(device);
  await getButton(device, 'Recover or delete').click();

  await getButton(device, 'Delete them').click();
  await expect(device.page.getByText('Delete 6 passwords and 3 locked documents?')).toBeVisible();
  await getButton(device, 'Delete').click();

  await expect(getHeading(device, 'Nothing left to recover')).toBeVisible();
});
