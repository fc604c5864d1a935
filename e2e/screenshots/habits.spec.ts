import { addFirstHabit, saveEditor } from '../habits/flows';
import type { Device } from '../support/Device';
import { openFromMore, startApp } from '../support/flows';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

const LONG_TITLE = 'Practise the cello for twenty minutes before anyone else in the house is awake';

function pressButton({ page }: Device, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('habits, empty and with long text', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Goals & Habits');
  await captureScreen(device, 'habits-empty');
  await addFirstHabit(device, LONG_TITLE, '06:30');
  await pressButton(device, 'Add goal');
  await pressButton(device, 'Save goal');
  await captureScreen(device, 'goal-editor-validation');
  await device.page.getByRole('textbox', { name: 'Name' }).fill(LONG_TITLE);
  await device.page.getByRole('textbox', { name: 'Target' }).fill('1000000');
  await saveEditor(device);
  await captureScreen(device, 'habits-long-text');
  await pressButton(device, /^0%/);
  await captureScreen(device, 'goal-detail-empty');
});

for (const textScale of [1, 2]) {
  const suffix = textScale === 1 ? '' : '-large-text';
  const options = { includeRecords: true, settings: { textScale } };
  const captureOptions = { allWidths: textScale === 1 };

  test(`habits at ${textScale}x text`, async ({ createDevice }) => {
    const device = await startApp(createDevice, options);
    await device.page.getByRole('checkbox', { name: /^Spanish/ }).scrollIntoViewIfNeeded();
    await captureScreen(device, `habits-home${suffix}`);
    await openFromMore(device, 'Goals & Habits');
    await captureScreen(device, `habits${suffix}`, captureOptions);
    await pressButton(device, 'Read, 12-day streak');
    await captureScreen(device, `habit-detail${suffix}`, captureOptions);
    await pressButton(device, 'Edit');
    await device.page.getByRole('tab', { name: 'Choose days' }).click();
    await pressButton(device, 'Save habit');
    await captureScreen(device, `habit-editor${suffix}`);
  });

  test(`goals at ${textScale}x text`, async ({ createDevice }) => {
    const device = await startApp(createDevice, options);
    await openFromMore(device, 'Goals & Habits');
    await pressButton(device, '64%, Lisbon trip');
    await captureScreen(device, `goal-detail${suffix}`, captureOptions);
    await pressButton(device, 'Log progress');
    await captureScreen(device, `goal-entry-editor${suffix}`);
    await pressButton(device, 'Cancel');
    await pressButton(device, 'Edit');
    await device.page.getByRole('tab', { name: 'An account' }).click();
    await captureScreen(device, `goal-editor-account${suffix}`);
  });
}
