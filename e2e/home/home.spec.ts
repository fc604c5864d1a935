import { openTab, startApp, synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';

test('Home shows the new day after a night in the background', async ({ createDevice }) => {
  const device = await startApp(createDevice, { startTime: '2027-01-12T23:58' });
  await device.moveToBackground();

  await device.advanceClock(3 * 60_000);
  await device.moveToForeground();

  await expect(device.page.getByText('Wednesday, January 13')).toBeVisible();
});

test('the tab bar opens More', async ({ createDevice }) => {
  const device = await startApp(createDevice);

  await openTab(device, 'More');

  await expect(device.page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('a second device receives the profile of the first', async ({ createDevice, mailbox }) => {
  const first = await startApp(createDevice, { mailbox, locale: 'en-GB' });
  const second = await startApp(createDevice, { mailbox, locale: 'en-US' });

  await synchronizeDevices(first, second);

  expect(JSON.stringify((await second.dumpStorage()).keyValues)).toContain('GBP');
});
