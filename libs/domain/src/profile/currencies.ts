import { data as isoCurrencies } from 'currency-codes';

/** ISO 4217 also lists accounting units and funds, in which nobody keeps a budget. */
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];
/** The other codes that start with X are metals, bond units and test codes. */
const REGIONAL_CODES = ['XAF', 'XCD', 'XOF', 'XPF'];
/** More countries than this make too long a line. */
const MAX_COUNTRY_COUNT = 3;

export interface Currency {
  code: string;
  name: string;
  /** Empty for a currency of many countries. */
  countryNames: string[];
}

/** Lists `selectedCode` first, even when ISO's list lacks it, and the rest by code. */
export function listCurrencies(selectedCode: string): Currency[] {
  const currencies = isoCurrencies
    .filter(({ code }) =>
      code.startsWith('X') ? REGIONAL_CODES.includes(code) : !FUND_CODES.includes(code),
    )
    .map(({ code, currency, countries }) => ({
      code,
      name: currency.trim(),
      countryNames:
        countries.length > MAX_COUNTRY_COUNT
          ? []
          : countries.map((name) => name.replace(' (The)', '')),
    }));
  const selected = currencies.find(({ code }) => code === selectedCode);
  return [
    selected ?? { code: selectedCode, name: selectedCode, countryNames: [] },
    ...currencies.filter((currency) => currency !== selected),
  ];
}
