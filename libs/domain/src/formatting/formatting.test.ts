import { createDateFormatter } from './dateFormatter';
import { createMoneyFormatter } from './moneyFormatter';

test.each([
  ['en-US', 'USD', -1500, '−$15.00'],
  ['en-US', 'USD', -0, '$0.00'],
  ['en-US', 'USD', 99_999_999_999, '$999,999,999.99'],
  ['de-DE', 'EUR', 460, '4,60\u00a0€'],
  ['en-US', 'JPY', 7_880_000, '¥78,800'],
  ['en-US', 'JPY', 1250, '¥12.50'],
])('%s shows %s %i as %s', (languageTag, currencyCode, amountCents, expectedText) => {
  expect(createMoneyFormatter(languageTag, currencyCode).formatMoney(amountCents)).toBe(
    expectedText,
  );
});

test('the currency symbol and decimal separator follow the locale', () => {
  expect(createMoneyFormatter('de-DE', 'EUR')).toMatchObject({
    currencySymbol: '€',
    decimalSeparator: ',',
  });
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-15', 'Friday'],
  ['2027-01-19', '19 Jan'],
  ['2026-12-24', '24 Dec 2026'],
])('on 12 January 2027, %s reads as %s', (date, expectedText) => {
  expect(createDateFormatter('en-GB', true).formatRelativeDate(date, '2027-01-12')).toBe(
    expectedText,
  );
});

test('a 24-hour clock shows midnight as 00', () => {
  expect(createDateFormatter('en-US', true).formatTime('00:05')).toBe('00:05');
});
