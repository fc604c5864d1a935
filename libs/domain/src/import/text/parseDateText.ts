import { normalizeSearchText } from '../../text';
import { fromEpochDay } from '../../timeZones';

export type DateOrder = 'dayFirst' | 'monthFirst';
/** The local date that a text means in each order, or null where it is not a date. */
export type DateReadings = Record<DateOrder, string | null>;

/** English, German, French, Spanish, Italian, Portuguese and Dutch, without accents. */
const MONTH_NAMES = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz|mrt|maa|maer)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^a(ug|ou|go)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[ei][cz]/,
];
const YEAR_FIRST = /^(\d{4})[-/. 年] ?(\d\d?)[-/. 月] ?(\d\d?)(?!\d)/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:\d{4}|\d{6}(?:\.\d+)?|[T ]\d.*)? ?(?:\[.*\]|Z)?$/;
/** Quicken pads with spaces and writes an apostrophe before the year: `1/ 1' 5`. */
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)(?:[-/. ] ?(\d{4}|\d\d)|' ?(\d{4}|\d\d?))(?:$|[\sT]|, )/;
const DAY_THEN_NAME =
  /^(\d\d?)(?:st|nd|rd|th|er)?[-/. ]*(?:de |of )?([a-z]{3,10})[-/., ']*(?:de )?(\d{4}|\d\d)(?!\d)/;
const NAME_THEN_DAY = /^([a-z]{3,10})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ']+(\d{4}|\d\d)(?![\d:])/;
const YEAR_THEN_NAME = /^(\d{4})[-/. ]([a-z]{3,10})[-/. ]+(\d\d?)(?!\d)/;
const WEEKDAY_PREFIX = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|[a-z]+\.?,) +/;
/** Days since 1899-12-30, from 1982 to 2064, as a spreadsheet writes an unformatted date. */
export const SERIAL_DATE = /^[3-5]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_OF_EPOCH = 25_569;
const TWO_DIGIT_YEAR_PIVOT = 70;

function createDate(yearText = '', month: number, day: number): string | null {
  const shortYear = Number(yearText);
  const century = shortYear < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const year = yearText.length <= 2 ? century + shortYear : shortYear;
  if (year < 1900 || year > 2200 || month < 1 || month > 12) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day ? date.toISOString().slice(0, 10) : null;
}

function createNamedDate(yearText = '', monthName = '', dayText = ''): string | null {
  const month = MONTH_NAMES.findIndex((pattern) => pattern.test(monthName)) + 1;
  return createDate(yearText, month, Number(dayText));
}

function parseUnambiguousDate(text: string): string | null {
  const numeric = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (numeric) return createDate(numeric[1], Number(numeric[2]), Number(numeric[3]));
  if (SERIAL_DATE.test(text)) return fromEpochDay(parseInt(text, 10) - SERIAL_DATE_OF_EPOCH);
  const words = normalizeSearchText(text).replace(WEEKDAY_PREFIX, '');
  const dayFirst = DAY_THEN_NAME.exec(words);
  if (dayFirst) return createNamedDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = NAME_THEN_DAY.exec(words);
  if (monthFirst) return createNamedDate(monthFirst[3], monthFirst[1], monthFirst[2]);
  const yearFirst = YEAR_THEN_NAME.exec(words);
  return yearFirst && createNamedDate(yearFirst[1], yearFirst[2], yearFirst[3]);
}

/** A time or an offset after the date is ignored: the date stays as the bank wrote it. */
export function parseDateText(text: string): DateReadings {
  const compactText = text.replace(/\s+/g, ' ').trim();
  const match = YEAR_LAST.exec(compactText.replace(/^[A-Za-z]{2,9}\.?,? /, ''));
  if (!match) {
    const date = parseUnambiguousDate(compactText);
    return { dayFirst: date, monthFirst: date };
  }
  const [first, second, year] = [Number(match[1]), Number(match[2]), match[3] ?? match[4]];
  return { dayFirst: createDate(year, second, first), monthFirst: createDate(year, first, second) };
}

export function isDateText(text: string): boolean {
  const { dayFirst, monthFirst } = parseDateText(text);
  return (dayFirst ?? monthFirst) !== null;
}
