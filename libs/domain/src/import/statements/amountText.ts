import { parseAmountCents } from '../../money';
import { normalizeSearchText } from '../../text';

/** -1 is money leaving the account, 1 is money arriving, and 0 is unknown. */
export type Direction = -1 | 0 | 1;

const DEBIT_WORDS =
  /^(debit|debet|debito|dbit|dr|db|d|s|soll|af|out|money out|paid out|outflow|withdrawal|expense|charge|purchase|sale|cargo|addebito|belastung|ausgabe|lastschrift|-)\.?$/;
const CREDIT_WORDS =
  /^(credit|credito|crdt|cr|c|h|haben|bij|in|money in|paid in|inflow|deposit|income|refund|return|abono|accredito|gutschrift|einnahme|\+)\.?$/;
const DIRECTION_MARK = /^(CR|DR)\b\.?|(CR|DR|DB|\s[SHCD])\.?$/i;
const PLAIN_AMOUNT = /^-?\d{1,12}\.\d\d$/;
/** A spreadsheet's exponent or binary rounding error, such as 1.5E+03 or 19.989999999999998. */
const FLOAT_TEXT = /^-?\d+(([.,]\d+)?e[-+]?\d\d?|[.,]\d\d(0{6}|9{6})\d*)$/i;
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/;

export function parseDirection(text: string): Direction {
  const word = normalizeSearchText(text);
  if (DEBIT_WORDS.test(word)) return -1;
  return CREDIT_WORDS.test(word) ? 1 : 0;
}

/** Reads a mark within an amount, as in `12.00 CR` or `+ £12.00`. */
export function parseAmountDirection(text: string): Direction {
  const mark = DIRECTION_MARK.exec(text)?.[0];
  if (mark) return parseDirection(mark.trim());
  return text.includes('+') ? 1 : 0;
}

/** Returns the cents with the sign as written, or null. */
export function parseStatementAmount(text: string, decimalSeparator = '.'): number | null {
  if (PLAIN_AMOUNT.test(text)) return Number(text.replace('.', ''));
  if (FLOAT_TEXT.test(text)) return Math.round(Number(text.replace(',', '.')) * 100);
  const narrowText = FULL_WIDTH_CHARACTER.test(text) ? text.normalize('NFKC') : text;
  const amountText = narrowText.replace(DIRECTION_MARK, '').replace(/^['=]|"/g, '');
  return parseAmountCents(amountText, decimalSeparator);
}

/** Returns the decimal separator that `text` proves, which `1,234` and `12` do not. */
export function findDecimalSeparator(text: string): '.' | ',' | undefined {
  const match =
    /([.,])(?:\d\d?|\d{4,})\D*$/.exec(text) ?? /(?:\d{4}|^\D*0)([.,])\d{3}\D*$/.exec(text);
  return match?.[1] as '.' | ',' | undefined;
}
