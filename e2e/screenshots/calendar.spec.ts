import {
  closeSheet,
  getButton,
  getDay,
  getEvent,
  getRow,
  openNewEvent,
  pickValue,
  saveEvent,
  startCalendar,
} from '../calendar/calendarFlows';
import { openTab } from '../support/flows';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

test('Calendar, empty, and a new event', async ({ createDevice }) => {
  const device = await startCalendar(createDevice);
  const { page } = device;
  await captureScreen(device, 'calendar-empty');
  await getButton(page, 'New event').click();
  await captureScreen(device, 'event-new', { allWidths: true });
  await pickValue(page, 'End time', '08:00');
  await getButton(page, 'Save event').click();
  await captureScreen(device, 'event-invalid');
  await getRow(page, 'Repeat').click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('tab', { name: 'On a date' }).click();
  await captureScreen(device, 'event-repeat-weekly', { allWidths: true });
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('tab', { name: 'After' }).click();
  await captureScreen(device, 'event-repeat-monthly');
  await closeSheet(page);
  await getRow(page, 'Reminders').click();
  await page.getByRole('checkbox', { name: '10 minutes before' }).click();
  await getButton(page, 'Custom').click();
  await page.getByRole('textbox', { name: 'How long before' }).fill('20000');
  await getButton(page, 'Add reminder').click();
  await captureScreen(device, 'event-reminders');
});

test('Calendar, with records', async ({ createDevice }) => {
  const device = await startCalendar(createDevice, { includeRecords: true, locale: 'en-GB' });
  const { page } = device;
  await captureScreen(device, 'calendar', { allWidths: true });
  await getEvent(page, 'Design review').click();
  await captureScreen(device, 'event-edit');
  await getButton(page, 'Delete event').click();
  await captureScreen(device, 'event-delete-scope');
});

test('Calendar, with long text', async ({ createDevice }) => {
  const device = await startCalendar(createDevice, {
    includeRecords: true,
    startTime: '2027-09-14T09:41',
  });
  const { page } = device;
  await getDay(page, 'September 24').click();
  await openNewEvent(
    page,
    'Annual general meeting of the allotment association and harvest supper',
  );
  await page
    .getByRole('textbox', { name: 'Location' })
    .fill('The old town hall, second floor, entrance through the garden');
  await pickValue(page, 'End date', '2027-09-25');
  await saveEvent(page);
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await getEvent(page, 'Annual').scrollIntoViewIfNeeded();
  await captureScreen(device, 'calendar-long-text', { allWidths: true });
});

test('Calendar, at twice the text size', async ({ createDevice }) => {
  const device = await startCalendar(createDevice, {
    includeRecords: true,
    settings: { textScale: 2 },
  });
  const { page } = device;
  await captureScreen(device, 'calendar-large-text');
  await openTab(device, 'Home');
  await getEvent(page, 'Design review').click();
  await captureScreen(device, 'event-large-text');
  await getRow(page, 'Repeat').click();
  await captureScreen(device, 'event-repeat-large-text');
});
