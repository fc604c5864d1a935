import type { StatementRow, StatementTable } from './statementTypes';

export interface FixedFields {
  date?: string;
  amount?: string;
  description?: string;
  memo?: string;
  category?: string;
  account?: string;
}

/** Lists `fields` in the column order of `createFixedTable`. */
export function createFixedCells(fields: FixedFields): string[] {
  const { date, amount, description, memo, category, account } = fields;
  return [date, amount, description, memo, category, account].map((cell) => cell ?? '');
}

/** For formats that name their fields and write charges as negative amounts. */
export function createFixedTable(layout: string, rows: StatementRow[]): StatementTable {
  const columns = { date: 0, amount: 1, description: 2, memo: 3, category: 4 };
  const accountIndex = 5;
  const firstAccountName = rows[0]?.cells[accountIndex];
  const hasSeveralAccounts = rows.some(({ cells }) => cells[accountIndex] !== firstAccountName);
  return {
    rows,
    columnNames: null,
    detectedMapping: {
      layout,
      columns: hasSeveralAccounts ? { ...columns, account: accountIndex } : columns,
      chargeSign: 'negative',
    },
  };
}
