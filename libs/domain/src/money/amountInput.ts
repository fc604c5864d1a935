import { z } from 'zod';
import { MAX_AMOUNT_CENTS } from './amountSchemas';
import { formatAmountInput, parseAmountCents } from './parseAmountCents';

const MAX_WHOLE_DIGIT_COUNT = String(MAX_AMOUNT_CENTS).length - 2;

/** The schema of an amount field: it parses the text, then applies `centsSchema`. */
export function createAmountTextSchema(
  centsSchema: z.ZodType<number, number>,
  decimalSeparator: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const cents = parseAmountCents(text, decimalSeparator);
      if (cents !== null) return cents;
      const message = text.trim()
        ? `Enter an amount such as 12${decimalSeparator}50.`
        : 'Enter an amount.';
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    })
    .pipe(centsSchema);
}

/** Appends a digit or `decimalSeparator` to keypad text, unless the amount would be invalid. */
export function appendAmountKey(text: string, key: string, decimalSeparator: string): string {
  const [wholeText = '', fractionText] = text.split(decimalSeparator);
  if (key === decimalSeparator) return fractionText === undefined ? (wholeText || '0') + key : text;
  if (fractionText !== undefined) return fractionText.length < 2 ? text + key : text;
  if (wholeText === '0') return key;
  return wholeText.length < MAX_WHOLE_DIGIT_COUNT ? text + key : text;
}

/** Rewrites a pasted amount as keypad text, without its sign. Any other edit is kept as typed. */
export function applyAmountEdit(
  previousText: string,
  editedText: string,
  decimalSeparator: string,
): string {
  const isPaste = Math.abs(editedText.length - previousText.length) !== 1;
  const cents = isPaste ? parseAmountCents(editedText, decimalSeparator) : null;
  return cents === null ? editedText : formatAmountInput(Math.abs(cents), decimalSeparator);
}

/** Returns keypad text with its whole part grouped by `formatNumber`, for display only. */
export function groupAmountText(text: string, formatNumber: (value: number) => string): string {
  return text.replace(/^[1-9]\d{3,8}(?!\d)/, (wholeText) => {
    const groupedText = formatNumber(Number(wholeText));
    // The keypad's digits are Latin, so a locale's own digits would mix with them.
    return /^\d/.test(groupedText) ? groupedText : wholeText;
  });
}
