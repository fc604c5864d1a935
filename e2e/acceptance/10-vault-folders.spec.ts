import { fillField, getButton } from '../entry/entryFlows';
import { openFromMore, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { createFolder, getRow, saveDocument } from '../vault/vaultFlows';

const SCREEN_WIDTH = 320;
const FOLDER_NAMES = ['Identity', 'Home', 'Health', 'Taxes', 'Car', 'Travel', 'Work', 'Warranties'];

test('8 folder chips wrap on a narrow screen, and a text document is saved to the chosen one', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice, { viewport: { width: SCREEN_WIDTH, height: 693 } });
  const { page } = device;
  await openFromMore(device, 'Vault');
  for (const name of FOLDER_NAMES) await createFolder(device, name);

  const chipBoxes = await page
    .getByRole('radio')
    .evaluateAll((chips) => chips.map((chip) => chip.getBoundingClientRect().toJSON()));
  expect(chipBoxes).toHaveLength(9);
  expect(new Set(chipBoxes.map(({ top }) => top)).size).toBeGreaterThan(1);
  expect(Math.max(...chipBoxes.map(({ right }) => right))).toBeLessThanOrEqual(SCREEN_WIDTH);

  await getButton(device, 'New document').click();
  await fillField(device, 'Title', 'Tyre sizes');
  await fillField(device, 'Text', '205/55 R16');
  await page.getByRole('radio', { name: 'Car' }).click();
  await saveDocument(device);

  await page.getByRole('radio', { name: 'Home' }).click();
  await expect(getRow(device, 'Tyre sizes')).toBeHidden();
  await page.getByRole('radio', { name: 'Car' }).click();
  await getRow(device, 'Tyre sizes').click();
  await expect(page.getByText('205/55 R16')).toBeVisible();
});
