import type { LocaleSettings } from '@daykeep/core/platform';

const EURO_REGIONS = 'AT BE CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** `Intl` has no mapping from a region to its currency. */
const CURRENCY_BY_REGION: Record<string, string> = {
  ...Object.fromEntries(EURO_REGIONS.map((region) => [region, 'EUR'])),
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
};

/** Not every browser has `getWeekInfo`. Its `firstDay` is 1 for Monday and 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export function getBrowserLocale(): LocaleSettings {
  // A POSIX locale appears as `en-US@posix`, which is not a BCP 47 tag.
  const languageTag = navigator.language.replace(/@.*/, '');
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag).maximize();
  const timeOptions = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  const firstDayOfWeek = (locale.getWeekInfo?.().firstDay ?? 7) % 7;
  return {
    languageTag,
    currencyCode: CURRENCY_BY_REGION[locale.region ?? ''] ?? 'USD',
    firstDayOfWeek: firstDayOfWeek as LocaleSettings['firstDayOfWeek'],
    uses24HourClock: !timeOptions.hour12,
    timeZone: timeOptions.timeZone,
  };
}
