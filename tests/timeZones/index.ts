declare const setProcessTimeZone: (timeZone?: string) => void;

export const TEST_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Australia/Sydney', 'Asia/Kolkata'];

/** Sets the zone of `Date` and `Intl` for the rest of a `*.test.ts` file. Undefined restores it. */
export function setTimeZone(timeZone?: string): void {
  setProcessTimeZone(timeZone);
}

/** Runs the tests that `defineTests` declares once in each of `TEST_TIME_ZONES`. */
export function describeInTimeZones(title: string, defineTests: (timeZone: string) => void): void {
  describe.each(TEST_TIME_ZONES)(`${title} in %s`, (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    afterEach(() => setTimeZone());
    defineTests(timeZone);
  });
}
