import { getCountry } from 'react-native-localize';
import { localeProvider } from './localeProvider';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getCurrencies: () => ['EUR'],
  getLocales: () => [{ languageTag: 'en-US' }],
  getTimeZone: () => 'Europe/Berlin',
  uses24HourClock: () => true,
}));

test.each([
  ['US', 0],
  ['DE', 1],
  ['EG', 6],
])('the week in region %s starts on day %d, whatever the language', (region, expectedDay) => {
  jest.mocked(getCountry).mockReturnValue(region);

  expect(localeProvider.getSettings().firstDayOfWeek).toBe(expectedDay);
});
