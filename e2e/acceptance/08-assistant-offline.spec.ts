import { collectAssistantRequests, openAssistant } from '../assistant/assistantFlows';
import { startApp } from '../support/flows';
import { expect, test } from '../support/test';

test('offline, "Plan my day" asks for a connection and sends nothing', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { mailbox });
  const { page } = device;
  const requests = collectAssistantRequests(page);
  await device.setOffline(true);
  await openAssistant(page);

  await page.getByRole('button', { name: 'Plan my day' }).click();

  await expect(page.getByText('Assistant needs a connection.')).toBeVisible();
  expect(requests).toEqual([]);
});
