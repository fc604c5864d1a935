import { openNewEvent, startCalendar } from '../calendar/calendarFlows';
import {
  choosePin,
  enterAppPassword,
  enterWrongPins,
  getButton,
  getHeading,
} from '../entry/entryFlows';
import { getLockHeading, startApp, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';

const MINUTE_MS = 60_000;

test('wrong PINs and their wait survive restarts, and the wait doubles', async ({
  createDevice,
}) => {
  const device = await createDevice({ sampleData: { includeRecords: false } });
  await enterWrongPins(device, 4);
  await device.reload();
  await enterWrongPins(device, 1);
  await device.reload();
  await expect(getButton(device, '1')).toBeDisabled();

  await device.advanceClock(30_000);
  await enterWrongPins(device, 1);

  await expect(device.page.getByText(/Try again in (60|[45]\d) seconds/)).toBeVisible();
});

test('a clock set back in the background locks the app', async ({ createDevice }) => {
  const device = await startApp(createDevice, { startTime: '2027-01-12T14:00' });
  await device.moveToBackground();

  await device.setClock('2027-01-12T13:50');
  await device.moveToForeground();

  await expect(getLockHeading(device)).toBeVisible();
});

test('the app switcher shows no content', async ({ createDevice }) => {
  const device = await startApp(createDevice);

  await device.moveToBackground();

  await expect(device.page.getByRole('img', { name: 'Daykeep' })).toBeVisible();
  await expect(getHeading(device, 'Today')).toBeHidden();
});

test('an idle timeout hides an open sheet until the app is unlocked', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await getButton(device, 'Add').click();
  await expect(device.page.getByRole('dialog')).toBeVisible();

  await device.advanceClock(5 * MINUTE_MS);
  await expect(getLockHeading(device)).toBeVisible();
  await expect(device.page.getByRole('dialog')).toBeHidden();
  await unlockApp(device);

  await expect(device.page.getByRole('dialog')).toBeVisible();
});

test('a touch inside a sheet restarts the idle timeout', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await getButton(device, 'Add').click();
  await device.advanceClock(3 * MINUTE_MS);

  await device.page.getByRole('dialog').getByRole('heading').click();
  await device.advanceClock(3 * MINUTE_MS);
  await getButton(device, 'Close').click();

  await expect(getHeading(device, 'Today')).toBeVisible();
});

test('typing restarts the idle timeout', async ({ createDevice }) => {
  const device = await startCalendar(createDevice);
  await openNewEvent(device.page, 'Den');
  await device.advanceClock(3 * MINUTE_MS);

  await device.page.keyboard.type('tist');
  await device.advanceClock(3 * MINUTE_MS);
  await getButton(device, 'Save event').click();

  await expect(device.page.getByRole('button', { name: /Dentist/ })).toBeVisible();
});

test('a draft survives a timeout', async ({ createDevice }) => {
  const device = await startCalendar(createDevice);
  await openNewEvent(device.page, 'Dentist');

  await device.moveToBackground();
  await device.advanceClock(5 * MINUTE_MS);
  await device.moveToForeground();
  await unlockApp(device);

  await expect(device.page.getByRole('textbox', { name: 'Title' })).toHaveValue('Dentist');
});

test('the app password sets a new PIN during a wait', async ({ createDevice }) => {
  const device = await createDevice({ sampleData: { includeRecords: false } });
  await enterWrongPins(device, 5);

  await getButton(device, 'Forgot your PIN?').click();
  await enterAppPassword(device);
  await choosePin(device, '24680');
  await expect(getHeading(device, 'Today')).toBeVisible();
  await device.reload();

  await unlockApp(device, '24680');
});

test('a PIN reset that outlasts the timeout asks for the app password again', async ({
  createDevice,
}) => {
  const device = await createDevice({ sampleData: { includeRecords: false } });
  await getButton(device, 'Forgot your PIN?').click();
  await enterAppPassword(device);
  await expect(getHeading(device, 'Choose a new PIN')).toBeVisible();

  await device.advanceClock(5 * MINUTE_MS);
  await choosePin(device, '2468');

  await expect(device.page.getByText('Enter your app password again')).toBeVisible();
});

test('someone who forgot both secrets erases the phone', async ({ createDevice }) => {
  const device = await createDevice({ sampleData: { includeRecords: true } });
  await getButton(device, 'Forgot your PIN?').click();

  await getButton(device, 'Erase and start over').click();
  await getButton(device, 'Erase everything').click();

  await expect(getButton(device, 'Use offline only')).toBeVisible();
  const { keyValues, files } = await device.dumpStorage();
  expect({ keyValues, files }).toEqual({ keyValues: { device: {} }, files: {} });
});
