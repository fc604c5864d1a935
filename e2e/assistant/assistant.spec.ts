import { openFromMore, openTab, startApp, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  collectAssistantRequests,
  openAssistant,
  requestPlan,
  stubNextReply,
} from './assistantFlows';

const PLAN_REPLY = /Start with whatever is overdue/;

test('nothing is sent when the user declines the first request', async ({
  createDevice,
  mailbox,
}) => {
  const { page } = await startApp(createDevice, { mailbox });
  const requests = collectAssistantRequests(page);
  await openAssistant(page);
  await page.getByRole('button', { name: 'Plan my day' }).click();

  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByText('Before you ask')).toBeHidden();
  expect(requests).toEqual([]);
});

test('a suggested task is added once', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  const { page } = device;
  await requestPlan(page);

  await page.getByRole('button', { name: 'Add Take a 15-minute walk' }).dblclick();

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(device, 'Tasks');
  await expect(page.getByRole('checkbox', { name: /Take a 15-minute walk/ })).toHaveCount(1);
});

test('"See what was sent" shows the summary of the request', async ({ createDevice, mailbox }) => {
  const { page } = await startApp(createDevice, { mailbox, includeRecords: true });
  const requests = collectAssistantRequests(page);
  await requestPlan(page);

  await page.getByRole('button', { name: 'See what was sent' }).click();

  await expect(page.getByText(/^Now: /)).toHaveText(JSON.parse(requests[0]).summary);
});

test('the conversation survives a restart', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  await requestPlan(device.page);
  await expect(device.page.getByText(PLAN_REPLY)).toBeVisible();

  await device.reload();
  await unlockApp(device);
  await openAssistant(device.page);

  await expect(device.page.getByText(PLAN_REPLY)).toBeVisible();
});

test('the conversation can be cleared', async ({ createDevice, mailbox }) => {
  const { page } = await startApp(createDevice, { mailbox });
  await requestPlan(page);

  await page.getByRole('button', { name: 'Clear conversation' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();

  await expect(page.getByText('What can I help with?')).toBeVisible();
});

for (const [status, code, expectedMessage] of [
  [504, 'assistant_timeout', 'took too long'],
  [422, 'assistant_refused', 'declined this request'],
  [502, 'assistant_failed', 'couldn’t answer'],
]) {
  test(`Retry gets a reply after ${code}`, async ({ createDevice, mailbox }) => {
    const { page } = await startApp(createDevice, { mailbox });
    await stubNextReply(page, status, { error: { code } });
    await requestPlan(page);
    await expect(page.getByText(expectedMessage)).toBeVisible();

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText(PLAN_REPLY)).toBeVisible();
  });
}

for (const [status, code, expectedMessage] of [
  [429, 'assistant_limit', 'all 30 requests for today'],
  [503, 'assistant_unavailable', 'no assistant set up'],
]) {
  test(`${code} is explained`, async ({ createDevice, mailbox }) => {
    const { page } = await startApp(createDevice, { mailbox });
    await stubNextReply(page, status, { error: { code } });

    await requestPlan(page);

    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}

test('a request with no reply ends in a timeout message', async ({ createDevice, mailbox }) => {
  const { page } = await startApp(createDevice, { mailbox });
  await page.route('**/assistant', () => {});

  await requestPlan(page);

  await expect(page.getByText('took too long')).toBeVisible({ timeout: 45_000 });
});

test('without an account a typed question is kept and sign-in is offered', async ({
  createDevice,
}) => {
  const { page } = await startApp(createDevice);
  await openAssistant(page);
  await page.getByRole('textbox').fill('When am I free?');

  await page.getByRole('button', { name: 'Send question' }).click();

  await expect(page.getByText('Sign in to use the assistant')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('When am I free?');
});

test('turning the assistant off removes its prompt from Home', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openFromMore(device, 'Settings');

  await device.page.getByRole('switch', { name: /Assistant/ }).click();

  await openTab(device, 'Home');
  await expect(device.page.getByRole('button', { name: 'Add', exact: true })).toBeVisible();
  await expect(device.page.getByText('Ask about your day')).toBeHidden();
});
