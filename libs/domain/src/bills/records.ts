import { z } from 'zod';
import { positiveCentsSchema } from '../money/amountSchemas';
import {
  createTitleSchema,
  localDateSchema,
  recordIdSchema,
  repeatRuleSchema,
} from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const billSchema = z.looseObject({
  title: createTitleSchema(80, 'Give the bill a name.'),
  type: z.enum(['income', 'expense']),
  amountCents: positiveCentsSchema,
  accountId: z.guid('Choose an account.'),
  categoryId: recordIdSchema.nullable().default(null),
  startDate: localDateSchema,
  repeatRule: repeatRuleSchema,
  reminderDaysBefore: z.int().min(0).max(7).nullable().default(0),
});
export type Bill = RecordWith<typeof billSchema>;

export const billDefinition = defineRecord({ schema: billSchema });

export const billSkipSchema = z.looseObject({ billId: recordIdSchema, date: localDateSchema });
export type BillSkip = RecordWith<typeof billSkipSchema>;

export const billSkipDefinition = defineRecord({
  schema: billSkipSchema,
  getIdentity: ({ billId, date }) => [billId, date],
});
