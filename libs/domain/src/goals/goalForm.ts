import { z } from 'zod';
import { formatAmountInput, parseAmountCents } from '../money';
import { goalEntrySchema, goalSchema, type Goal } from './records';

const { title, target, current, unit, dueDate, color } = goalSchema.shape;

/** Reads a number of up to two decimals as an amount is read, then applies `numberSchema`. */
function createNumberTextSchema(
  numberSchema: z.ZodType<number, number>,
  decimalSeparator: string,
): z.ZodType<number, string> {
  const message = `Enter a number such as 12 or 2${decimalSeparator}5.`;
  return z
    .string()
    .transform((text) => (parseAmountCents(text.trim() || '0', decimalSeparator) ?? NaN) / 100)
    .pipe(z.number(message))
    .pipe(numberSchema);
}

export function formatNumberInput(value: number, decimalSeparator: string): string {
  return formatAmountInput(Math.round(value * 100), decimalSeparator);
}

export interface GoalFormValues extends Pick<Goal, 'title' | 'unit' | 'dueDate' | 'color'> {
  trackingType: 'entries' | 'account' | 'project';
  target: string;
  current: string;
  sourceId: string | null;
}

/** A goal that follows a source has no starting value to enter, and a project has no target. */
export type GoalDraft = Pick<Goal, 'title' | 'dueDate' | 'color'> &
  (
    | { trackingType: 'entries'; target: number; current: number; unit: string }
    | { trackingType: 'account'; target: number; sourceId: string }
    | { trackingType: 'project'; sourceId: string }
  );

export function createGoalFormSchema(
  decimalSeparator: string,
): z.ZodType<GoalDraft, GoalFormValues> {
  const commonSchema = z.object({ title, dueDate, color });
  const targetText = createNumberTextSchema(target, decimalSeparator);
  const draftSchema = z.discriminatedUnion('trackingType', [
    commonSchema.extend({
      trackingType: z.literal('entries'),
      target: targetText,
      current: createNumberTextSchema(current.unwrap(), decimalSeparator),
      unit: unit.trim(),
    }),
    commonSchema.extend({
      trackingType: z.literal('account'),
      target: targetText,
      sourceId: z.string('Choose an account.'),
    }),
    commonSchema.extend({
      trackingType: z.literal('project'),
      sourceId: z.string('Choose a project.'),
    }),
  ]);
  // The form holds the fields of every tracking type, of which the union reads one set.
  return z.preprocess((values: GoalFormValues) => values, draftSchema);
}

export function createGoalEntryFormSchema(
  decimalSeparator: string,
  today: string,
): z.ZodType<{ amount: number; date: string }, { sign: number; amount: string; date: string }> {
  const entryShape = goalEntrySchema.shape;
  return z
    .object({
      sign: z.number(),
      amount: createNumberTextSchema(entryShape.amount, decimalSeparator),
      date: entryShape.date.refine((date) => date <= today, 'Choose today or an earlier day.'),
    })
    .transform(({ sign, amount, date }) => ({
      amount: sign < 0 ? -Math.abs(amount) : amount,
      date,
    }));
}
