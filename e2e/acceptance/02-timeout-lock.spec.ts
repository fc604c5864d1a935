import { finishSetup, getHeading, startOfflineSetup } from '../entry/entryFlows';
import { getLockHeading, openTab, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';

test('70 s in the background lock the app, and the PIN returns to the last screen', async ({
  device,
}) => {
  await startOfflineSetup(device);
  await device.page.getByRole('tab', { name: '1 min', exact: true }).click();
  await finishSetup(device);
  await openTab(device, 'More');

  await device.moveToBackground();
  await device.advanceClock(70_000);
  await device.moveToForeground();

  await expect(getLockHeading(device)).toBeVisible();
  await expect(getHeading(device, 'More')).toBeHidden();
  await unlockApp(device);
  await expect(getHeading(device, 'More')).toBeVisible();
});
