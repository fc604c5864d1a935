import { getButton } from '../entry/entryFlows';
import {
  addAccount,
  CARD_STATEMENT,
  confirmImport,
  openImport,
  PASSWORDS,
  pickFiles,
  STATEMENT,
} from '../import/importFlows';
import { getButtonByPrefix, getVisibleText } from '../settings/flows';
import type { Device } from '../support/Device';
import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { unlockVault } from '../vault/vaultFlows';
import { captureScreen } from './captureScreen';
import { suspendTimeSlices } from './suspendTimeSlices';

const LONG_STATEMENT = `Date,Description,Amount\n${'2027-01-04,Corner shop,-4.50\n'.repeat(20_000)}`;

async function previewStatement(device: Device, content: string): Promise<void> {
  await openImport(device);
  await pickFiles(device, 'Bank statement', { 'january.csv': content });
  await addAccount(device);
}

test('importing a statement', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openImport(device);
  await captureScreen(device, 'import');
  await pickFiles(device, 'Bank statement', { 'january.csv': STATEMENT });
  await addAccount(device);
  await captureScreen(device, 'import-preview', { allWidths: true });
  await getButtonByPrefix(device, 'Columns').click();
  await captureScreen(device, 'import-columns');
  await getButton(device, 'Use these columns').click();
  await device.page.getByRole('tab', { name: /^Skipped/ }).click();
  await captureScreen(device, 'import-skipped');
});

test('a refused file and a password import', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openTab(device, 'Tasks');
  await getButtonByPrefix(device, 'Import').click();
  await pickFiles(device, 'Choose a file', { 'tasks.pdf': '%PDF-1.7' });
  await captureScreen(device, 'import-refused');
  await pickFiles(device, 'Choose a file', { 'Chrome Passwords.csv': PASSWORDS });
  await unlockVault(device);
  await confirmImport(device, 'Import 1 password');
  await captureScreen(device, 'import-complete');
});

for (const textScale of [1, 2]) {
  test(`questions at ${textScale}x text`, async ({ createDevice }) => {
    const device = await startApp(createDevice, { settings: { textScale } });
    await openImport(device);
    await pickFiles(device, 'Bank statement', {
      'Card activity from January to March 2027 (2).csv': CARD_STATEMENT,
    });
    await expect(getButtonByPrefix(device, 'Columns')).toBeVisible();
    await captureScreen(device, `import-questions-${textScale}x`);
  });
}

test('a file that is being read', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openImport(device);
  await device.page.evaluate(() => {
    window.daykeep.services.fileSystem.readRange = () => new Promise(() => {});
  });
  await pickFiles(device, 'Bank statement', { 'january.csv': STATEMENT });
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(device, 'import-reading');
});

for (const textScale of [1, 2]) {
  test(`an import in progress at ${textScale}x text`, async ({ createDevice }) => {
    const device = await startApp(createDevice, { settings: { textScale } });
    await previewStatement(device, LONG_STATEMENT);
    const selector = '[aria-valuenow]:not([aria-valuenow="0"])[aria-label="january.csv"]';
    await suspendTimeSlices(device.page, selector, async () => {
      await getButton(device, 'Import 20,000 transactions').click();
      await expect(device.page.locator(selector)).toBeVisible();
    });
    await captureScreen(device, `import-progress-${textScale}x`);
  });

  test(`a failed import at ${textScale}x text`, async ({ createDevice }) => {
    const device = await startApp(createDevice, { settings: { textScale } });
    await previewStatement(device, STATEMENT);
    await device.setWritesFailing(true);
    await getButton(device, 'Import 2 transactions').click();
    await expect(getVisibleText(device, 'The import stopped partway')).toBeVisible();
    await captureScreen(device, `import-failed-${textScale}x`, { allWidths: textScale === 1 });
  });
}

test('a failed undo', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await previewStatement(device, STATEMENT);
  await confirmImport(device, 'Import 2 transactions');
  await device.setWritesFailing(true);
  await getButton(device, 'Undo this import').click();
  await getButton(device, 'Undo import').click();
  await expect(getVisibleText(device, 'Couldn’t undo all of it')).toBeVisible();
  await captureScreen(device, 'import-undo-failed');
});
