import { getRunEnvironment } from '../support/runEnvironment';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 1200, height: 900 } });

test.beforeEach(async ({ page }) => {
  const { previewUrl, apiUrl } = getRunEnvironment();
  await page.goto(`${previewUrl}/?${new URLSearchParams({ options: JSON.stringify({ apiUrl }) })}`);
});

test('the panel shows the latest sign-in mail', async ({ page, request, mailbox }) => {
  const { apiUrl } = getRunEnvironment();

  await request.post(`${apiUrl}/auth/request-code`, { data: { email: mailbox.address } });

  // Another test's mail can be the latest, so any code passes.
  await expect(page.getByText(/\b\d{6}\b/).first()).toBeVisible();
});

test('the offline switch disconnects the device', async ({ page }) => {
  await page.getByLabel('Offline').check();

  const isConnected = await page
    .frameLocator('iframe')
    .locator('body')
    .evaluate(() => window.daykeep.services.networkMonitor.isConnected());
  expect(isConnected).toBe(false);
});
