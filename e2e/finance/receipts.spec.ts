import type { Device } from '../support/Device';
import { openFromMore } from '../support/flows';
import { expect, test } from '../support/test';
import { PDF_FILE } from '../vault/vaultFlows';
import {
  chooseFromMenu,
  createFirstAccount,
  getButton,
  selectSegment,
  startFinance,
  startTransaction,
} from './financeFlows';

async function startExpenseWithReceipt(
  createDevice: Parameters<typeof startFinance>[0],
): Promise<Device> {
  const device = await startFinance(createDevice);
  const { page } = device;
  await selectSegment(page, 'Transactions');
  await startTransaction(page, '12');
  await createFirstAccount(page, 'Cash');
  await device.queuePickedFiles(PDF_FILE);
  await chooseFromMenu(page, 'Attach a receipt', 'Choose a file');
  await expect(page.getByText('Lease.pdf')).toBeVisible();
  return device;
}

async function discardEdits({ page }: Device): Promise<void> {
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
}

async function saveAndReopenExpense({ page }: Device): Promise<void> {
  await getButton(page, 'Save expense').click();
  await getButton(page, /^Expense .*12\.00/).click();
}

async function listFileContents(device: Device): Promise<string[]> {
  return Object.values((await device.dumpStorage()).files);
}

async function expectReceiptCountInVault(device: Device, count: number): Promise<void> {
  await openFromMore(device, 'Vault');
  await expect(getButton(device.page, 'New document').first()).toBeVisible();
  await expect(getButton(device.page, /^Receipt · Jan 12, 2027/)).toHaveCount(count);
}

test('a receipt is stored encrypted and opens from its transaction', async ({ createDevice }) => {
  const device = await startExpenseWithReceipt(createDevice);
  await saveAndReopenExpense(device);
  expect(await listFileContents(device)).not.toContain(PDF_FILE.content);

  await getButton(device.page, /^Receipt .*In your vault/).click();
  await getButton(device.page, 'Open or share').click();

  expect((await device.readSharedFile()).content.toString()).toBe(PDF_FILE.content);
});

test('cancelling leaves no document and no copy', async ({ createDevice }) => {
  const device = await startExpenseWithReceipt(createDevice);

  await discardEdits(device);

  await expect.poll(() => listFileContents(device)).toEqual([]);
  await expectReceiptCountInVault(device, 0);
});

test('saving a removal deletes the receipt from the vault', async ({ createDevice }) => {
  const device = await startExpenseWithReceipt(createDevice);
  await saveAndReopenExpense(device);

  await getButton(device.page, 'Remove receipt').click();
  await getButton(device.page, 'Save expense').click();

  await expectReceiptCountInVault(device, 0);
});

test('discarding a removal keeps the receipt', async ({ createDevice }) => {
  const device = await startExpenseWithReceipt(createDevice);
  await saveAndReopenExpense(device);

  await getButton(device.page, 'Remove receipt').click();
  await discardEdits(device);

  await expectReceiptCountInVault(device, 1);
});

test('a failed save keeps the picked file for another attempt', async ({ createDevice }) => {
  const device = await startExpenseWithReceipt(createDevice);
  await device.setWritesFailing(true);
  await getButton(device.page, 'Save expense').click();
  await expect(device.page.getByText(/^Couldn’t save/)).toBeVisible();

  await device.setWritesFailing(false);
  await getButton(device.page, 'Save expense').click();

  await expectReceiptCountInVault(device, 1);
});
