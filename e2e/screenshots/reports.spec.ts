import { openFromMore, startApp } from '../support/flows';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

for (const [suffix, options] of [
  ['', { includeRecords: true }],
  ['-empty', {}],
  ['-large-text', { includeRecords: true, settings: { textScale: 2 } }],
]) {
  test(`reports${suffix}`, async ({ createDevice }) => {
    const device = await startApp(createDevice, options);
    await openFromMore(device, 'Reports');
    for (const name of ['Today', 'Goals', 'Exports']) {
      await device.page.getByRole('tab', { name, exact: true }).click();
      await captureScreen(device, `reports-${name.toLowerCase()}${suffix}`, { allWidths: !suffix });
    }
  });
}
