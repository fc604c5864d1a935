import { z } from 'zod';

export const COLOR_NAMES = [
  'blue',
  'teal',
  'green',
  'amber',
  'orange',
  'pink',
  'indigo',
  'slate',
] as const;

export const colorSchema = z.enum(COLOR_NAMES);
export type ColorName = z.output<typeof colorSchema>;

export const recordIdSchema = z.guid();
export const instantSchema = z.iso.datetime();
export const localDateSchema = z.iso.date('Choose a date.');
export const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });
export const localMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Choose a month.');

/** `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` on the wall clock of wherever the phone is. */
export const localDateOrTimeSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}(T([01]\d|2[0-3]):[0-5]\d)?$/, 'Choose a date.');

/** The value of an RFC 5545 RRULE, such as `FREQ=WEEKLY;BYDAY=MO`. */
export const repeatRuleSchema = z.string().max(500);

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** A trimmed, required name or title. */
export function createTitleSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}
