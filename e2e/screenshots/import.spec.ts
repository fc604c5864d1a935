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
import { getButtonByPrefix } from '../settings/flows';
import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { unlockVault } from '../vault/vaultFlows';
import { captureScreen } from './captureScreen';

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
