import {
  chooseFromMenu,
  getButton,
  getField,
  startFinance,
  startTransaction,
} from '../finance/financeFlows';
import { openTab, unlockApp, type StartOptions } from '../support/flows';
import { test } from '../support/test';
import { PDF_FILE } from '../vault/vaultFlows';
import { captureScreen } from './captureScreen';

const STATES: Record<string, StartOptions> = {
  empty: {},
  populated: { includeRecords: true },
  'large-text': { includeRecords: true, settings: { textScale: 2 } },
};

for (const [stateName, options] of Object.entries(STATES)) {
  const allWidths = stateName === 'populated';

  test(`bills, ${stateName}`, async ({ createDevice }) => {
    const device = await startFinance(createDevice, options);
    await chooseFromMenu(device.page, 'Finance menu', 'Bills');
    await captureScreen(device, `bills-${stateName}`, { allWidths });
    await getButton(device.page, 'New bill').click();
    if (!options.includeRecords) await getButton(device.page, 'Save bill').click();
    await captureScreen(device, `bill-editor-${stateName}`, { allWidths });
  });

  test(`insights, ${stateName}`, async ({ createDevice }) => {
    const device = await startFinance(createDevice, options);
    await chooseFromMenu(device.page, 'Finance menu', 'Insights');
    await captureScreen(device, `insights-${stateName}`, { allWidths });
    if (!options.includeRecords) return;
    await device.page.getByText('Highest').scrollIntoViewIfNeeded();
    await captureScreen(device, `insights-trends-${stateName}`, { allWidths });
  });
}

test('overdue bills with a long name, on Home and in the calendar', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { includeRecords: true });
  const { page } = device;
  await openTab(device, 'Calendar');
  await getButton(page, /^Internet Bill/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'bills-calendar');
  await getButton(page, /^Internet Bill/).click();
  await captureScreen(device, 'bills-menu');
  await getButton(page, 'Edit bill').click();
  await getField(page, 'Name').fill('Internet, television and landline for the flat upstairs');
  await getButton(page, 'Save bill').click();
  await device.setClock('2027-01-15T10:00');
  await device.reload();
  await unlockApp(device);
  await getButton(page, /^Music streaming/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'bills-home', { allWidths: true });
});

test('a transaction with a receipt', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { includeRecords: true });
  await startTransaction(device.page, '42.80', 'Groceries');
  await captureScreen(device, 'receipt-none', { allWidths: true });
  await device.queuePickedFiles(PDF_FILE);
  await chooseFromMenu(device.page, 'Attach a receipt', 'Choose a file');
  await getButton(device.page, 'Remove receipt').waitFor();
  await captureScreen(device, 'receipt-picked');
});
