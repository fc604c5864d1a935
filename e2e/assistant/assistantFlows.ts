import type { Page } from '@playwright/test';

export function openAssistant(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Ask about your day' }).click();
}

/** Opens the chat from Home, asks for a plan and agrees to send the summary. */
export async function requestPlan(page: Page): Promise<void> {
  await openAssistant(page);
  await page.getByRole('button', { name: 'Plan my day' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Returns a list that collects the body of each later request to the assistant. */
export function collectAssistantRequests(page: Page): string[] {
  const bodies: string[] = [];
  page.on('request', (request) => {
    const body = request.postData();
    if (body && request.url().endsWith('/assistant')) bodies.push(body);
  });
  return bodies;
}

export async function stubNextReply(page: Page, status: number, json: object): Promise<void> {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/assistant', (route) => route.fulfill({ status, headers, json }), {
    times: 1,
  });
}
