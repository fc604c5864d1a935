import { z } from 'zod';

/** Amounts are integer hundredths of the currency unit, whatever the currency. */
export const MAX_AMOUNT_CENTS = 99_999_999_999;

const TOO_LARGE_MESSAGE = 'The largest amount is 999,999,999.99.';

export const signedCentsSchema = z
  .int('Enter an amount.')
  .min(-MAX_AMOUNT_CENTS, TOO_LARGE_MESSAGE)
  .max(MAX_AMOUNT_CENTS, TOO_LARGE_MESSAGE);

export const positiveCentsSchema = signedCentsSchema.positive('Enter an amount more than 0.');
