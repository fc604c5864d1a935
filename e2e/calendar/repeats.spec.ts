import type { Page } from '@playwright/test';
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

async function chooseRepeat(page: Page, name: string): Promise<void> {
  await getRow(page, 'Repeat').click();
  await page.getByRole('radio', { name }).click();
}

/** Adds Yoga on 12, 19 and 26 January, and selects the 19th. */
async function addWeeklyEvent(page: Page): Promise<void> {
  await openNewEvent(page, 'Yoga');
  await chooseRepeat(page, 'Weekly');
  await page.getByRole('tab', { name: 'After' }).click();
  await page.getByRole('textbox', { name: 'Number of times' }).fill('3');
  await closeSheet(page);
  await saveEvent(page);
  await getDay(page, 'January 19').click();
}

function expectEventDays(page: Page, expectedDays: string[]): Promise<void> {
  return expect(page.getByRole('radio', { name: '1 event' })).toHaveText(expectedDays);
}

test('a weekly repeat occurs on the chosen days', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);
  await openNewEvent(page, 'Yoga');
  await chooseRepeat(page, 'Weekly');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, 'Increase interval').click();
  await closeSheet(page);

  await saveEvent(page);

  await expectEventDays(page, ['12', '15', '26', '29']);
});

test('a daily repeat stops on its last date', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);
  await openNewEvent(page, 'Course');
  await chooseRepeat(page, 'Daily');
  await page.getByRole('tab', { name: 'On a date' }).click();
  await getRow(page, 'Last date').click();
  await page.getByLabel('Date picker').fill('2027-01-14');
  await getButton(page, 'Done').last().click();
  await expect(getButton(page, 'Done')).toHaveCount(1);
  await closeSheet(page);

  await saveEvent(page);

  await expectEventDays(page, ['12', '13', '14']);
});

test('a monthly repeat moved to the 31st lands on the last day of February', async ({
  createDevice,
}) => {
  const { page } = await startCalendar(createDevice);
  await openNewEvent(page, 'Rent');
  await chooseRepeat(page, 'Monthly');
  await closeSheet(page);
  await pickValue(page, 'Start date', '2027-01-31');
  await saveEvent(page);

  await getButton(page, 'Next month').click();

  await expectEventDays(page, ['28']);
});

for (const { scopeLabel, expectedDays } of [
  { scopeLabel: 'This event only', expectedDays: ['12', '21', '26'] },
  { scopeLabel: 'This and following events', expectedDays: ['12', '21', '28'] },
  { scopeLabel: 'All events', expectedDays: ['14', '21', '28'] },
]) {
  test(`a move applies to "${scopeLabel}"`, async ({ createDevice }) => {
    const { page } = await startCalendar(createDevice);
    await addWeeklyEvent(page);
    await getEvent(page, 'Yoga').click();
    await pickValue(page, 'Start date', '2027-01-21');

    await saveEvent(page, scopeLabel);

    await expectEventDays(page, expectedDays);
  });
}

test('deleting the following events can be undone', async ({ createDevice }) => {
  const { page } = await startCalendar(createDevice);
  await addWeeklyEvent(page);
  await getEvent(page, 'Yoga').click();
  await getButton(page, 'Delete event').click();
  await getButton(page, 'This and following events').click();
  await expectEventDays(page, ['12']);

  await getButton(page, 'Undo').click();

  await expectEventDays(page, ['12', '19', '26']);
});

test('a swipe deletes one occurrence', async ({ createDevice }) => {
  const device = await startCalendar(createDevice);
  const { page } = device;
  await addWeeklyEvent(page);

  await device.swipe(getEvent(page, 'Yoga'), 'left');
  await getButton(page, 'Delete').click();
  await getButton(page, 'This event only').click();

  await expectEventDays(page, ['12', '26']);
});
