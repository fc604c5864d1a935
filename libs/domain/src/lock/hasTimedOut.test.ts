import { hasTimedOut } from './hasTimedOut';

test.each([
  ['just before the timeout', 59_999, 59_999, false],
  ['exactly at the timeout', 60_000, 60_000, true],
  ['when the monotonic clock paused during sleep', 70_000, 1000, true],
  ['when the wall clock was set back past the last activity', -600_000, 10_000, true],
  ['when the wall clock was set back to hide a sleep', 1000, 30_000, true],
  ['after a small time correction', 8000, 10_000, false],
])('%s, a 1 min timeout gives the expected result', (_name, wallTime, monotonicTime, expected) => {
  const lastActive = { wallTime: 0, monotonicTime: 0 };

  expect(hasTimedOut(lastActive, { wallTime, monotonicTime }, 1)).toBe(expected);
});
