import { createCalendarText } from '../../dev/testing/createCalendarText';
import { getButton } from '../entry/entryFlows';
import { getButtonByPrefix, getVisibleText } from '../settings/flows';
import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { listFilePaths, unlockVault } from '../vault/vaultFlows';
import {
  addAccount,
  CARD_STATEMENT,
  confirmImport,
  openImport,
  PASSWORDS,
  pickFiles,
  STATEMENT,
} from './importFlows';

test('a statement is previewed, imported and shown in Finance', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openImport(device);
  await pickFiles(device, 'Bank statement', { 'january.csv': STATEMENT });
  await expect(getButton(device, 'Choose an account first')).toBeDisabled();
  await addAccount(device);
  await device.page.getByRole('tab', { name: 'Skipped (1)' }).click();
  await expect(getVisibleText(device, 'The bank marks it “Pending”.')).toBeVisible();

  await confirmImport(device, 'Import 2 transactions');

  await getButton(device, 'Done').click();
  await openTab(device, 'Finance');
  await expect(getVisibleText(device, /\$42\.50/).first()).toBeVisible();
});

test('questions are asked once for an account', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openImport(device);
  await pickFiles(device, 'Bank statement', { 'card.csv': CARD_STATEMENT });
  await addAccount(device);
  await expect(getButton(device, 'Answer 2 questions first')).toBeDisabled();
  await device.page.getByRole('radio', { name: 'Jan 3, 2027' }).click();
  await device.page.getByRole('radio', { name: 'Spent' }).click();
  await confirmImport(device, 'Import 1 transaction');

  await getButton(device, 'Import another file').click();
  await pickFiles(device, 'Bank statement', { 'card.csv': CARD_STATEMENT.replace('03', '04') });

  await expect(getButton(device, 'Import 1 transaction')).toBeEnabled();
  await expect(getVisibleText(device, '−$27.00')).toBeVisible();
  await expect(device.page.getByRole('radio', { name: 'Jan 4, 2027' })).toBeChecked();
});

test('a corrected column changes the preview', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openImport(device);
  await pickFiles(device, 'Bank statement', { 'january.csv': STATEMENT });

  await getButtonByPrefix(device, 'Columns').click();
  await getButtonByPrefix(device, 'More detail').click();
  await device.page.getByRole('radio', { name: 'Not used' }).click();
  await expect(device.page.getByRole('button', { name: /^More detail.*Not used/ })).toBeVisible();
  await getButton(device, 'Use these columns').click();

  await expect(getVisibleText(device, /^Corner shop$/)).toBeVisible();
});

test('passwords need the app password, and leave no plaintext copy', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openImport(device);
  await pickFiles(device, 'Passwords', { 'chrome.csv': PASSWORDS });
  await unlockVault(device);

  await confirmImport(device, 'Import 1 password');

  await expect(getVisibleText(device, 'Delete the file you exported')).toBeVisible();
  expect((await listFilePaths(device, '')).filter((path) => path.includes('chrome'))).toEqual([]);
});

test('the last import can be undone after leaving the screen', async ({ createDevice }) => {
  const notes = { 'Lisbon.md': 'See [[Porto]]', 'Porto.md': '#travel' };
  const device = await startApp(createDevice);
  await openImport(device);
  await pickFiles(device, 'Notes', notes);
  await confirmImport(device, 'Import 2 notes');
  await getButton(device, 'Done').click();

  await getButtonByPrefix(device, 'Import').click();
  await getButtonByPrefix(device, '2 files').click();
  await getButton(device, 'Undo this import').click();
  await getButton(device, 'Undo import').click();

  await expect(getVisibleText(device, 'Import undone')).toBeVisible();
  await getButton(device, 'Import another file').click();
  await pickFiles(device, 'Notes', notes);
  await expect(getButton(device, 'Import 2 notes')).toBeEnabled();
});

test('a calendar that was already imported has nothing to import', async ({ createDevice }) => {
  const files = { 'work.ics': createCalendarText(['UID:a', 'SUMMARY:Yoga', 'DTSTART:20270115']) };
  const device = await startApp(createDevice);
  await openImport(device);
  await pickFiles(device, 'Calendar', files);
  await confirmImport(device, 'Import 1 event');

  await getButton(device, 'Import another file').click();
  await pickFiles(device, 'Calendar', files);

  await expect(getButton(device, 'Nothing to import')).toBeDisabled();
  await expect(getVisibleText(device, 'It’s already in Daykeep.')).toBeVisible();
});

test('a file of the wrong type is refused with the cause', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openImport(device);

  await pickFiles(device, 'Bank statement', { 'january.pdf': '%PDF-1.7' });

  await expect(getVisibleText(device, /“january.pdf” is a PDF/)).toBeVisible();
});
