import { unlockApp, openTab } from '../support/flows';
import { expect, test } from '../support/test';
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
} from './calendarFlows';

test('a new event survives a restart', async ({ createDevice }) => {
  const device = await startCalendar(createDevice);
  const { page } = device;
  await getDay(page, 'January 14').click();
  await openNewEvent(page, 'Haircut');
  await pickValue(page, 'Start time', '16:30');
  await page.getByRole('textbox', { name: 'Location' }).fill('High Street');
  await saveEvent(page);

  await device.reload();
  await unlockApp(device);
  await openTab(device, 'Calendar');
  await getDay(page, 'January 14').click();

  await expect(getEvent(page, 'Haircut')).toHaveAccessibleName(
    /4:30\sPM 5:30\sPM Haircut High Street$/,
  );
});

test('a multi-day event is listed on its later days', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);
  await openNewEvent(page, 'Conference');
  await pickValue(page, 'End date', '2027-01-14');
  await saveEvent(page);

  await getDay(page, 'January 13').click();

  await expect(getEvent(page, 'Conference')).toHaveAccessibleName('All day Conference Day 2 of 3');
});

test('an end before the start is not saved', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);
  await openNewEvent(page, 'Haircut');
  await pickValue(page, 'End date', '2027-01-11');

  await getButton(page, 'Save event').click();

  await expect(page.getByRole('alert')).toHaveText('The end can’t be before the start.');
});

test('a custom reminder over 7 days gets an inline message', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);
  await openNewEvent(page, 'Haircut');
  await getRow(page, 'Reminders').click();
  await getButton(page, 'Custom').click();
  await page.getByRole('textbox', { name: 'How long before' }).fill('10081');

  await getButton(page, 'Add reminder').click();

  await expect(page.getByRole('alert')).toHaveText(
    'A reminder can be from 0 minutes to 7 days before.',
  );
});

test('a custom reminder is saved with the event', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);
  await getDay(page, 'January 14').click();
  await openNewEvent(page, 'Haircut');
  await getRow(page, 'Reminders').click();
  await getButton(page, 'Custom').click();
  await page.getByRole('textbox', { name: 'How long before' }).fill('3');
  await page.getByRole('tab', { name: 'Hours' }).click();
  await closeSheet(page);

  await saveEvent(page);

  await expect(getEvent(page, 'Haircut')).toHaveAccessibleName(/Reminder 3 hours before$/);
});

test('a failed save keeps the form, and a retry saves it', async ({ createDevice }) => {
  const device = await startCalendar(createDevice);
  const { page } = device;
  await openNewEvent(page, 'Haircut');
  await device.setWritesFailing(true);
  await getButton(page, 'Save event').click();
  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();

  await device.setWritesFailing(false);
  await saveEvent(page);

  await expect(getEvent(page, 'Haircut')).toHaveCount(1);
});

test('leaving an edited form asks first', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);
  await openNewEvent(page, 'Haircut');

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Keep editing')).toBeVisible();
});
