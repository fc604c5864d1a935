import { enterWrongPins, getButton } from '../entry/entryFlows';
import { unlockApp } from '../support/flows';
import { expect, test } from '../support/test';

test('five wrong PINs disable input for 30 s', async ({ createDevice }) => {
  const device = await createDevice({ sampleData: { includeRecords: false } });

  await enterWrongPins(device, 5);

  await expect(device.page.getByText(/Try again in (30|[12]\d) seconds/)).toBeVisible();
  await expect(getButton(device, '1')).toBeDisabled();
  await device.advanceClock(30_000);
  await unlockApp(device);
});
