import type { Page } from '@playwright/test';

/** Runs in the page. Sliced work continues from a 0 ms timer, which this never fires. */
function dropZeroDelayTimers(selector: string): void {
  const { setTimeout } = window;
  window.setTimeout = ((handler: TimerHandler, delayMs?: number, ...args: unknown[]) =>
    delayMs === 0 && document.querySelector(selector)
      ? 0
      : setTimeout(handler, delayMs, ...args)) as typeof setTimeout;
  window.addEventListener('restoreTimers', () => (window.setTimeout = setTimeout));
}

/**
 * Stops for good the sliced work that yields during `action` while an element matches `selector`.
 * `action` may reload the page. Later timers run as usual, because axe needs them.
 */
export async function suspendTimeSlices(
  page: Page,
  selector: string,
  action: () => Promise<void>,
): Promise<void> {
  await page.addInitScript(dropZeroDelayTimers, selector);
  await page.evaluate(dropZeroDelayTimers, selector);
  await action();
  await page.evaluate(() => window.dispatchEvent(new Event('restoreTimers')));
}
