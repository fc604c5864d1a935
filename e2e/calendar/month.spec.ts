import { openTab, startApp, synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';
import {
  getButton,
  getDay,
  getEvent,
  getRow,
  openNewEvent,
  pickValue,
  saveEvent,
  startCalendar,
} from './calendarFlows';

test('a swipe changes the month, and Today returns', async ({ createDevice }) => {
  const device = await startCalendar(createDevice);
  const { page } = device;

  await device.swipe(page.getByRole('group', { name: 'January 2027' }), 'left');
  await expect(getDay(page, 'February 1')).toBeChecked();
  await getButton(page, 'Today').click();

  await expect(getDay(page, 'January 12')).toBeChecked();
});

test('the week starts on the first day of the locale', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice, { locale: 'en-GB' });

  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Monday,? 28 December/);
});

test('Go to date opens a distant day', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);

  await pickValue(page, 'Go to date', '2031-06-05');

  await expect(page.getByRole('group', { name: 'June 2031' })).toBeVisible();
});

test('the day list shows the tasks due', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await getButton(page, 'Add task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Post the letter');
  await getRow(page, 'Save').click();

  await openTab(device, 'Calendar');

  await expect(getDay(page, 'January 12')).toHaveAccessibleName(/1 task$/);
  await expect(page.getByRole('checkbox', { name: 'Post the letter' })).toBeVisible();
});

test('Home counts down to the next event', async ({ createDevice }) => {
  const { page } = await startApp(createDevice, { includeRecords: true });

  await expect(getEvent(page, 'Design review')).toHaveAccessibleName(/In 1\d minutes/);
});

test('an all-day event made in Tokyo is on the same day in Los Angeles', async ({
  createDevice,
  mailbox,
}) => {
  const tokyo = await startCalendar(createDevice, { mailbox, timezoneId: 'Asia/Tokyo' });
  await pickValue(tokyo.page, 'Go to date', '2027-03-10');
  await openNewEvent(tokyo.page, 'Holiday');
  await tokyo.page.getByRole('switch', { name: 'All day' }).click();
  await saveEvent(tokyo.page);
  const losAngeles = await startCalendar(createDevice, {
    mailbox,
    timezoneId: 'America/Los_Angeles',
  });

  await synchronizeDevices(tokyo, losAngeles);
  await pickValue(losAngeles.page, 'Go to date', '2027-03-01');

  for (const { page } of [tokyo, losAngeles]) {
    await expect(page.getByRole('radio', { name: '1 event' })).toHaveAccessibleName(/March 10/);
  }
});

test('the header opens the Reminders list', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);

  await getButton(page, 'Reminders').click();

  await expect(page.getByRole('heading', { name: 'Reminders', exact: true })).toBeVisible();
});
