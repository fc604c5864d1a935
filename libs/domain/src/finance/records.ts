import { z } from 'zod';
import { positiveCentsSchema, signedCentsSchema } from '../money/amountSchemas';
import {
  colorSchema,
  createTextSchema,
  createTitleSchema,
  localDateSchema,
  localMonthSchema,
  recordIdSchema,
} from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const accountSchema = z.looseObject({
  name: createTitleSchema(60, 'Give the account a name.'),
  openingBalanceCents: signedCentsSchema,
  archived: z.boolean().default(false),
  /** The column mapping of the last statement imported into this account. */
  importMapping: z.json().optional(),
});
export type Account = RecordWith<typeof accountSchema>;

export const accountDefinition = defineRecord({ schema: accountSchema });

export const categorySchema = z.looseObject({
  name: createTitleSchema(40, 'Give the category a name.'),
  icon: z.string().max(40),
  color: colorSchema,
  /** Set by a merge: this category's transactions and budgets count toward that one. */
  mergedIntoId: recordIdSchema.optional(),
});
export type Category = RecordWith<typeof categorySchema>;

export const categoryDefinition = defineRecord({ schema: categorySchema });

export const budgetSchema = z.looseObject({
  categoryId: recordIdSchema,
  /** The limit holds from this month until the category's next budget record. */
  month: localMonthSchema,
  /** Null ends the budget. */
  limitCents: signedCentsSchema.min(0, 'A budget can’t be negative.').nullable(),
});
export type Budget = RecordWith<typeof budgetSchema>;

export const budgetDefinition = defineRecord({
  schema: budgetSchema,
  getIdentity: ({ categoryId, month }) => [categoryId, month],
});

const splitSchema = z.looseObject({
  categoryId: recordIdSchema.nullable(),
  amountCents: positiveCentsSchema,
});

export const transactionSchema = z.looseObject({
  accountId: recordIdSchema,
  amountCents: positiveCentsSchema,
  type: z.enum(['income', 'expense', 'transfer', 'refund']),
  categoryId: recordIdSchema.nullable().default(null),
  date: localDateSchema,
  note: createTextSchema(1000).nullable().default(null),
  destinationAccountId: recordIdSchema.optional(),
  splits: z.array(splitSchema).optional(),
  receiptDocumentId: recordIdSchema.optional(),
  /** Set on the payment of one occurrence of a bill. */
  occurrence: z.looseObject({ billId: recordIdSchema, date: localDateSchema }).optional(),
  /** Identifies the statement row that the transaction was imported from. */
  importKey: z.string().optional(),
});
export type Transaction = RecordWith<typeof transactionSchema>;

export const transactionDefinition = defineRecord({
  schema: transactionSchema,
  getPartition: ({ date }) => date.slice(0, 7),
  isLoadDeferred: (partition, today) => !today.startsWith(partition),
  getIdentity: ({ occurrence }) => (occurrence ? [occurrence.billId, occurrence.date] : null),
});
