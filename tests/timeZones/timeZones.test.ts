import { describeInTimeZones } from '.';

const LOCAL_HOURS: Record<string, number> = {
  UTC: 12,
  'America/Los_Angeles': 4,
  'Australia/Sydney': 23,
  'Asia/Kolkata': 17,
};

describeInTimeZones('the test environment', (timeZone) => {
  test('changes the local time of Date', () => {
    expect(new Date('2027-01-15T12:00:00Z').getHours()).toBe(LOCAL_HOURS[timeZone]);
  });
});
