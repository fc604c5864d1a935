const NEGATIVE_MARKS = /[-−–(]/;
const SIGN_MARKS = /[-−–+()]/g;
const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Spaces, apostrophes and the Arabic thousands separator only ever group digits. */
const GROUP_MARKS = /[\s'’\u066c]/g;
/** The digits and separators, with whatever precedes and follows them. */
const AMOUNT_PARTS = /^(\D*?)([.,]?\d(?:[\d.,\s'’\u066c]*\d)?[.,]?)(\D*)$/;
/** A currency symbol or code such as `€`, `R$`, `CHF` or `kr.`, but not the multiplier in `5k`. */
const CURRENCY_AFFIX = /^(?![kKmM]$)([^.,\s]{1,4}\.?)?$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/;

/**
 * Parses a typed or pasted amount into signed integer cents, or returns null. Either `.` or `,` may
 * be the decimal separator; the locale's `decimalSeparator` decides only the ambiguous `1,234`.
 * The range is left to the amount schemas.
 */
export function parseAmountCents(text: string, decimalSeparator: string): number | null {
  const [, prefix = '', numberText, suffix = ''] = AMOUNT_PARTS.exec(toLatinDigits(text)) ?? [];
  if (numberText === undefined || !isCurrencyAffix(prefix) || !isCurrencyAffix(suffix)) return null;

  const compactText = numberText.replace(GROUP_MARKS, '');
  const decimalIndex = findDecimalIndex(compactText, decimalSeparator === ',' ? ',' : '.');
  const wholeText = compactText.slice(0, decimalIndex);
  const fractionText = compactText.slice(decimalIndex + 1).padEnd(2, '0');
  if (!/^\d*$/.test(wholeText) && !GROUPED_DIGITS.test(wholeText)) return null;
  if (!/^\d\d0*$/.test(fractionText)) return null;

  const cents = Number(wholeText.replace(/[.,]/g, '') + fractionText.slice(0, 2));
  if (!Number.isSafeInteger(cents)) return null;
  return cents > 0 && NEGATIVE_MARKS.test(prefix + suffix) ? -cents : cents;
}

/** Returns two fraction digits and no grouping: -5 gives `-0.05`. */
export function formatDecimalAmount(amountCents: number, decimalSeparator: string): string {
  const digits = String(Math.abs(amountCents)).padStart(3, '0');
  return (amountCents < 0 ? '-' : '') + digits.slice(0, -2) + decimalSeparator + digits.slice(-2);
}

/** Returns the text that an amount field starts with, which `parseAmountCents` reads back. */
export function formatAmountInput(amountCents: number, decimalSeparator: string): string {
  return amountCents % 100 === 0
    ? String(amountCents / 100)
    : formatDecimalAmount(amountCents, decimalSeparator);
}

function toLatinDigits(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}

function isCurrencyAffix(affix: string): boolean {
  return CURRENCY_AFFIX.test(affix.replace(SIGN_MARKS, '').trim());
}

/** Returns the length of `numberText` when it has no decimal separator. */
function findDecimalIndex(numberText: string, localeSeparator: string): number {
  const lastIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (lastIndex < 0) return numberText.length;
  const separator = numberText.charAt(lastIndex);
  const isRepeated = numberText.indexOf(separator) < lastIndex;
  const isOnlySeparator = numberText.search(/[.,]/) === lastIndex;
  const groupsThousands =
    isOnlySeparator && separator !== localeSeparator && numberText.length - lastIndex === 4;
  return isRepeated || groupsThousands ? numberText.length : lastIndex;
}
