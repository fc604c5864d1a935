import { z } from 'zod';
import type { TransactionType } from '../../finance';
import type { CsvRow } from '../text/parseCsv';

const columnSchema = z.int().min(0).optional();

const columnsSchema = z.object({
  date: columnSchema,
  amount: columnSchema,
  debit: columnSchema,
  credit: columnSchema,
  /** Says whether an amount is a debit or a credit. */
  direction: columnSchema,
  description: columnSchema,
  memo: columnSchema,
  category: columnSchema,
  account: columnSchema,
  status: columnSchema,
});
export type StatementColumns = z.output<typeof columnsSchema>;
export type ColumnRole = keyof StatementColumns;

/** The value of an account's `importMapping`. An absent choice is inferred from the rows. */
export const statementMappingSchema = z.object({
  /** Identifies the files that `columns` fits. */
  layout: z.string(),
  columns: columnsSchema,
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  decimalSeparator: z.enum(['.', ',']).optional(),
  /** The sign that the file gives to money leaving the account. */
  chargeSign: z.enum(['negative', 'positive']).optional(),
});
export type StatementMapping = z.output<typeof statementMappingSchema>;
export type StatementChoice = 'dateOrder' | 'decimalSeparator' | 'chargeSign';

export interface StatementRow extends CsvRow {
  /** The bank's own id of the transaction. */
  bankId?: string;
  splits?: { categoryName: string; amountText: string }[];
}

/** The form into which every statement format is read. */
export interface StatementTable {
  rows: StatementRow[];
  /** Null when the format fixes the columns. A column without a header has an empty name. */
  columnNames: string[] | null;
  detectedMapping: StatementMapping;
}

/** A choice that the rows do not settle. `example` is a cell that shows it. */
export interface Ambiguity {
  choice: StatementChoice;
  example: string;
}

export interface ImportedTransaction {
  /** Set by Daykeep's own exports. */
  id?: string;
  importKey: string;
  date: string;
  type: TransactionType;
  /** The change to the account's balance. */
  signedCents: number;
  note: string;
  categoryName: string;
  /** Empty for the account that the user chose. */
  accountName: string;
  destinationAccountName?: string;
  isAdjustment?: boolean;
  splits?: { categoryName: string; amountCents: number }[];
}

export function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex]?.trim() ?? '');
}
