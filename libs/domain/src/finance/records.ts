import { z } from 'zod';
import { positiveCentsSchema, signedCentsSchema } from '../money/amountSchemas';
import { sumCents } from '../money/sumCents';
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

export const budgetLimitSchema = signedCentsSchema.min(0, 'A budget can’t be negative.');

export const budgetSchema = z.looseObject({
  categoryId: z.guid('Choose a category.'),
  /** The limit holds from this month until the category's next budget record. */
  month: localMonthSchema,
  /** Null ends the budget. */
  limitCents: budgetLimitSchema.nullable(),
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
export type Split = z.output<typeof splitSchema>;

const transactionFieldsSchema = z.looseObject({
  accountId: z.guid('Choose an account.'),
  amountCents: positiveCentsSchema,
  type: z.enum(['income', 'expense', 'transfer', 'refund']),
  categoryId: recordIdSchema.nullable().default(null),
  date: localDateSchema,
  note: createTextSchema(1000).nullable().default(null),
  destinationAccountId: recordIdSchema.optional(),
  /** Replaces `categoryId`. */
  splits: z.array(splitSchema).optional(),
  /** An income or expense that only corrects a balance: it counts as neither income nor spending. */
  isAdjustment: z.boolean().optional(),
  receiptDocumentId: recordIdSchema.optional(),
  /** Set on the payment of one occurrence of a bill. */
  occurrence: z.looseObject({ billId: recordIdSchema, date: localDateSchema }).optional(),
  /** Identifies the statement row that the transaction was imported from. */
  importKey: z.string().optional(),
  /** `csv`, `ofx` or `qif`. Absent on a row that an earlier app version imported. */
  importFormat: z.string().optional(),
});

export const transactionSchema = transactionFieldsSchema.superRefine((fields, context) => {
  const addIssue = (fieldName: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [fieldName], message });

  if (fields.type === 'transfer' && !fields.destinationAccountId) {
    addIssue('destinationAccountId', 'Choose the account that the money goes to.');
  }
  if (fields.type === 'transfer' && fields.destinationAccountId === fields.accountId) {
    addIssue('destinationAccountId', 'Choose two different accounts.');
  }
  if (
    fields.splits &&
    sumCents(fields.splits, (split) => split.amountCents) !== fields.amountCents
  ) {
    addIssue('splits', 'The parts must add up to the amount.');
  }
});
export type Transaction = RecordWith<typeof transactionSchema>;
export type TransactionType = Transaction['type'];

export const transactionDefinition = defineRecord({
  schema: transactionSchema,
  getPartition: ({ date }) => date.slice(0, 7),
  isLoadDeferred: (partition, today) => !today.startsWith(partition),
  isStoredUnpaged: ({ occurrence }) => occurrence !== undefined,
  getIdentity: ({ occurrence }) => (occurrence ? [occurrence.billId, occurrence.date] : null),
});
