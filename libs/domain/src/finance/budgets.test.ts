import { getDailyAllowanceCents } from './budgets';

test.each([
  [68420, '2027-01-12', 3421],
  [1000, '2027-02-26', 333],
  [1000, '2027-01-31', 1000],
  [-1500, '2027-01-12', 0],
])('%i cents left on %s allow %i a day', (remainingCents, today, expectedCents) => {
  expect(getDailyAllowanceCents(remainingCents, today)).toBe(expectedCents);
});
