import { toLocalDate } from '../dates';
import type { Transaction } from '../finance';
import { formatDecimalAmount } from '../money';
import type { Note } from '../notes';
import type { Task } from '../tasks';

export const EXPORT_COLUMNS = {
  finance: [
    'Date',
    'Type',
    'Amount',
    'Currency',
    'Account',
    'To account',
    'Category',
    'Note',
    'Daykeep ID',
  ],
  tasks: [
    'Title',
    'Status',
    'Priority',
    'Due',
    'Project',
    'Notes',
    'Checklist',
    'Repeat',
    'Created',
    'Done',
    'Daykeep ID',
  ],
  notes: ['Title', 'Tags', 'Pinned', 'Body', 'Created', 'Edited', 'Daykeep ID'],
} as const;

export type ExportScope = keyof typeof EXPORT_COLUMNS;

export type ExportRow<Scope extends ExportScope> = Record<
  (typeof EXPORT_COLUMNS)[Scope][number],
  string
>;

/** Local dates, both inclusive. */
export interface ExportRange {
  startDate: string;
  endDate: string;
}

/** Each lookup returns undefined for a record that was deleted. */
export interface FinanceNames {
  currencyCode: string;
  getAccountName(accountId: string | undefined): string | undefined;
  getCategoryName(categoryId: string | null): string | undefined;
}

export function isInRange(date: string, { startDate, endDate }: ExportRange): boolean {
  return date >= startDate && date <= endDate;
}

/** The range holds the day on which the task was created, is due or was done. */
export function isTaskInRange({ createdAt, dueAt, doneAt }: Task, range: ExportRange): boolean {
  const dates = [toLocalDate(createdAt), dueAt?.slice(0, 10), doneAt && toLocalDate(doneAt)];
  return dates.some((date) => date && isInRange(date, range));
}

/** The range holds the day on which the note was created or last edited. */
export function isNoteInRange({ createdAt, updatedAt }: Note, range: ExportRange): boolean {
  return isInRange(toLocalDate(createdAt), range) || isInRange(toLocalDate(updatedAt), range);
}

/** `Amount` is the change to the balance of `Account`. A split has one row for each part. */
export function createFinanceRows(
  transaction: Transaction,
  names: FinanceNames,
): ExportRow<'finance'>[] {
  const { type } = transaction;
  const sign = type === 'expense' || type === 'transfer' ? -1 : 1;
  return (transaction.splits ?? [transaction]).map(({ amountCents, categoryId }) => ({
    Date: transaction.date,
    Type: transaction.isAdjustment ? 'adjustment' : type,
    Amount: formatDecimalAmount(sign * amountCents, '.'),
    Currency: names.currencyCode,
    Account: names.getAccountName(transaction.accountId) ?? '',
    'To account': names.getAccountName(transaction.destinationAccountId) ?? '',
    Category: names.getCategoryName(categoryId) ?? '',
    Note: transaction.note ?? '',
    'Daykeep ID': transaction.id,
  }));
}

export function createTaskRow(task: Task, projectName: string | undefined): ExportRow<'tasks'> {
  const steps = task.checklist?.map(({ title, isDone }) => `[${isDone ? 'x' : ' '}] ${title}`);
  return {
    Title: task.title,
    Status: task.status,
    Priority: task.priority,
    Due: task.dueAt?.replace('T', ' ') ?? '',
    Project: projectName ?? '',
    Notes: task.notes ?? '',
    Checklist: steps?.join('\n') ?? '',
    Repeat: task.repeat?.rule ?? '',
    Created: task.createdAt,
    Done: task.doneAt ?? '',
    'Daykeep ID': task.id,
  };
}

export function createNoteRow(note: Note): ExportRow<'notes'> {
  return {
    Title: note.title,
    Tags: note.tags.join(', '),
    Pinned: note.pinned ? 'yes' : 'no',
    Body: note.body,
    Created: note.createdAt,
    Edited: note.updatedAt,
    'Daykeep ID': note.id,
  };
}
