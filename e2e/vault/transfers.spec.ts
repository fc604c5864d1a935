import { randomBytes } from 'node:crypto';
import { getButton } from '../entry/entryFlows';
import { openFromMore, startApp, synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';
import { addFileDocument, getRow, PDF_FILE, unlockVault, waitForUploads } from './vaultFlows';

test('a locked file of exactly 25 MB arrives byte for byte on a second device', async ({
  createDevice,
  mailbox,
}) => {
  const content = randomBytes(26_214_400);
  const first = await startApp(createDevice, { mailbox });
  await openFromMore(first, 'Vault');
  await addFileDocument(first, { ...PDF_FILE, content }, { locked: true });
  await waitForUploads(first);

  const second = await startApp(createDevice, { mailbox });
  await openFromMore(second, 'Vault');
  await getRow(second, 'Lease PDF · 25 MB').click();
  await unlockVault(second);
  await getButton(second, 'Open or share').click();

  expect((await second.readSharedFile()).content.equals(content)).toBe(true);
});

test('a failed upload stays pending across a restart, and then reaches the other device', async ({
  createDevice,
  mailbox,
}) => {
  const first = await startApp(createDevice, { mailbox });
  const second = await startApp(createDevice, { mailbox });
  await first.page.route('**/media/*', (route) => route.abort());
  await openFromMore(first, 'Vault');
  await addFileDocument(first, PDF_FILE);
  await expect(getRow(first, 'Lease Waiting to upload')).toBeVisible();
  await synchronizeDevices(first, second);
  await openFromMore(second, 'Vault');
  await expect(second.page.getByText('No documents yet')).toBeVisible();

  await first.reload();
  await first.page.unroute('**/media/*');
  await waitForUploads(first);
  await synchronizeDevices(second);

  await expect(getRow(second, 'Lease')).toBeVisible();
});

test('a file that is not downloaded yet explains itself offline, and opens online', async ({
  createDevice,
  mailbox,
}) => {
  const first = await startApp(createDevice, { mailbox });
  await openFromMore(first, 'Vault');
  await addFileDocument(first, PDF_FILE);
  await waitForUploads(first);
  const second = await startApp(createDevice, { mailbox });
  await openFromMore(second, 'Vault');
  await getRow(second, 'Lease').click();

  await second.setOffline(true);
  await getButton(second, 'Open or share').click();
  await expect(second.page.getByText('Connect to the internet to download it.')).toBeVisible();

  await second.setOffline(false);
  await getButton(second, 'Open or share').click();
  expect((await second.readSharedFile()).content.toString()).toBe(PDF_FILE.content);
});
