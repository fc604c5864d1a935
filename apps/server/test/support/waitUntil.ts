import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs)
      throw new Error(`condition was still false after ${TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
