import { openFromMore, startApp, type StartOptions } from '../support/flows';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

const STATES: Record<string, StartOptions> = {
  empty: {},
  populated: { includeRecords: true },
  denied: { includeRecords: true, settings: { notificationPermission: 'denied' } },
  'large-text': { includeRecords: true, settings: { textScale: 2 } },
};

for (const [stateName, options] of Object.entries(STATES)) {
  test(`notifications and reminders, ${stateName}`, async ({ createDevice }) => {
    const device = await startApp(createDevice, options);
    const allWidths = stateName === 'populated';
    await openFromMore(device, 'Notifications');
    await captureScreen(device, `notifications-${stateName}`, { allWidths });
    await device.page.getByRole('button', { name: 'Upcoming reminders' }).click();
    await captureScreen(device, `reminders-${stateName}`, { allWidths });
  });
}
