import { openTab, startApp } from '../support/flows';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

test('Home and More, empty', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await captureScreen(device, 'home-empty');
  await device.page.getByRole('button', { name: 'Add', exact: true }).click();
  await captureScreen(device, 'home-add-menu');
});

test('Home and More, with records', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await captureScreen(device, 'home', { allWidths: true });
  await openTab(device, 'More');
  await captureScreen(device, 'more', { allWidths: true });
});
