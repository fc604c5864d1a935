import { openAssistant, requestPlan, stubNextReply } from '../assistant/assistantFlows';
import { startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('the assistant before its first request', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  const planChip = device.page.getByRole('button', { name: 'Plan my day' });
  await openAssistant(device.page);
  await captureScreen(device, 'assistant-empty');
  await device.setOffline(true);
  await planChip.click();
  await captureScreen(device, 'assistant-offline');
  await device.setOffline(false);
  await planChip.click();
  await captureScreen(device, 'assistant-consent');
});

test('a conversation', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox, includeRecords: true });
  const { page } = device;
  await requestPlan(page);
  await page.getByRole('button', { name: 'Add Take a 15-minute walk' }).click();
  await captureScreen(device, 'assistant', { allWidths: true });
  await page.getByRole('button', { name: 'See what was sent' }).click();
  await captureScreen(device, 'assistant-sent');
  await page.getByRole('button', { name: 'Close' }).click();
  await stubNextReply(page, 502, { error: { code: 'assistant_failed' } });
  await page.getByRole('button', { name: 'Focus tip' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(device, 'assistant-failed');
  await page.route('**/assistant', () => {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen(device, 'assistant-thinking');
});

test('a conversation at twice the text size', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox, settings: { textScale: 2 } });
  await requestPlan(device.page);
  await expect(device.page.getByText('Suggested tasks')).toBeVisible();
  await captureScreen(device, 'assistant-large-text');
});
