import { z } from 'zod';
import { createAmountTextSchema, formatAmountInput } from '../money';
import {
  buildRepeatRule,
  createRepeatChoice,
  getRepeatEnd,
  splitRepeatRule,
  validateRepeatEnd,
} from '../recurrence';
import { billSchema, type Bill } from './records';

export type BillFields = z.output<typeof billSchema>;

export interface BillFormValues {
  title: string;
  type: Bill['type'];
  amountText: string;
  accountId: string | null;
  categoryId: string | null;
  /** The next due date. A changed schedule restarts here, so it has no earlier occurrence. */
  startDate: string;
  repeatRule: string;
  reminderDaysBefore: number | null;
}

export interface BillFormContext {
  bill: Bill | undefined;
  initialValues: BillFormValues;
  /** The bill's latest paid or skipped occurrence. */
  lastSettledDate: string | undefined;
  decimalSeparator: string;
  formatDate: (date: string) => string;
}

export function getNewBillFormValues(today: string, accountId: string | null): BillFormValues {
  return {
    title: '',
    type: 'expense',
    amountText: '',
    accountId,
    categoryId: null,
    startDate: today,
    repeatRule: buildRepeatRule(createRepeatChoice('monthly', today), today),
    reminderDaysBefore: 0,
  };
}

/** `nextDueDate` is undefined for a bill that has ended. */
export function getBillFormValues(
  bill: Bill,
  nextDueDate: string | undefined,
  decimalSeparator: string,
): BillFormValues {
  const { title, type, accountId, categoryId, reminderDaysBefore } = bill;
  const startDate = nextDueDate ?? bill.startDate;
  return {
    title,
    type,
    amountText: formatAmountInput(bill.amountCents, decimalSeparator),
    accountId,
    categoryId,
    startDate,
    repeatRule: splitRepeatRule(bill.repeatRule, bill.startDate, startDate).ruleAfter,
    reminderDaysBefore,
  };
}

/** An unchanged schedule keeps its stored start. A changed one must follow `lastSettledDate`. */
export function createBillFormSchema(
  context: BillFormContext,
): z.ZodType<BillFields, BillFormValues> {
  const { bill, initialValues, lastSettledDate, decimalSeparator, formatDate } = context;
  const { shape } = billSchema;
  return z
    .object({
      title: shape.title,
      type: shape.type,
      amountText: createAmountTextSchema(shape.amountCents, decimalSeparator),
      accountId: z.string().nullable().pipe(shape.accountId),
      categoryId: shape.categoryId.unwrap(),
      startDate: shape.startDate,
      repeatRule: shape.repeatRule,
      reminderDaysBefore: shape.reminderDaysBefore.unwrap(),
    })
    .transform(({ amountText: amountCents, ...values }, { addIssue }): BillFields => {
      const { startDate, repeatRule } = values;
      if (bill && startDate === initialValues.startDate && repeatRule === initialValues.repeatRule)
        return { ...values, amountCents, startDate: bill.startDate, repeatRule: bill.repeatRule };

      const message =
        lastSettledDate && startDate <= lastSettledDate
          ? `${formatDate(lastSettledDate)} is already paid or skipped. Choose a later due date.`
          : validateRepeatEnd(getRepeatEnd(repeatRule), startDate);
      if (message) addIssue({ code: 'custom', path: ['startDate'], message });
      return { ...values, amountCents };
    });
}
