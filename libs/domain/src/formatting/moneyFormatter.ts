const MINUS_SIGN = '−';

export interface MoneyFormatOptions {
  /** Prefixes a positive amount with a plus sign. */
  showsPlusSign?: boolean;
  /** Leaves out the decimals of a whole amount. */
  trimsZeroCents?: boolean;
}

export interface MoneyFormatter {
  currencyCode: string;
  currencySymbol: string;
  decimalSeparator: string;
  formatMoney(amountCents: number, options?: MoneyFormatOptions): string;
  /** Formats a plain number with up to two decimals. */
  formatNumber(value: number): string;
}

export function createMoneyFormatter(languageTag: string, currencyCode: string): MoneyFormatter {
  const currencyOptions = { style: 'currency', currency: currencyCode } as const;
  const createCurrencyFormat = (digitCount: number): Intl.NumberFormat =>
    new Intl.NumberFormat(languageTag, {
      ...currencyOptions,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  const wholeFormat = createCurrencyFormat(0);
  const decimalFormat = createCurrencyFormat(2);
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const isWholeUnitCurrency =
    new Intl.NumberFormat(languageTag, currencyOptions).format(1) === wholeFormat.format(1);

  return {
    currencyCode,
    // Hermes on iOS has no formatToParts, so both symbols are read from formatted samples.
    currencySymbol: wholeFormat.format(0).replace(numberFormat.format(0), '').trim(),
    decimalSeparator: numberFormat.format(1.5).charAt(1),
    formatMoney(amountCents, { showsPlusSign = false, trimsZeroCents = false } = {}) {
      const omitsDecimals = amountCents % 100 === 0 && (isWholeUnitCurrency || trimsZeroCents);
      const format = omitsDecimals ? wholeFormat : decimalFormat;
      const text = format.format(Math.abs(amountCents) / 100);
      if (amountCents < 0) return MINUS_SIGN + text;
      return showsPlusSign && amountCents > 0 ? `+${text}` : text;
    },
    formatNumber: (value) => numberFormat.format(value).replace('-', MINUS_SIGN),
  };
}
