import type { Page } from '@playwright/test';

const IGNORED_MESSAGE_PATTERNS = [
  // Chromium reports every failed request and error status, including those that the app handles.
  /^Failed to load resource/,
  // react-native-web: a browser has no native animation driver.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Appends the page's uncaught errors, console errors and console warnings to `problems`. */
export function collectPageProblems(page: Page, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isIgnored = IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isIgnored) problems.push(`console.${message.type()}: ${message.text()}`);
  });
}
