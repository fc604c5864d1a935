import type { LocaleProvider } from '@daykeep/core/platform';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';

export const localeProvider: LocaleProvider = {
  getSettings: () => ({
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    currencyCode: getCurrencies()[0] ?? 'USD',
    firstDayOfWeek: getWeekStartByRegion(getCountry()),
    uses24HourClock: uses24HourClock(),
    timeZone: getTimeZone(),
  }),
};
