import { createStoredData } from '../../benchmarks/screens/createStoredData';
import { launchHeavyDevice } from '../../benchmarks/screens/launchHeavyDevice';
import { openTab, unlockApp } from '../support/flows';
import { getRunEnvironment } from '../support/runEnvironment';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('the tabs with thousands of rows', async ({ browser }) => {
  const { previewUrl } = getRunEnvironment();
  const device = await launchHeavyDevice(browser, previewUrl, await createStoredData());
  await unlockApp(device);
  for (const tabName of ['Tasks', 'Calendar', 'Finance', 'More', 'Home'] as const) {
    await openTab(device, tabName);
    await expect(device.page.getByRole('heading').first()).toBeVisible();
    await captureScreen(device, `state-many-rows-${tabName.toLowerCase()}`);
  }
  await device.page.close();
});
