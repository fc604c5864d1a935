import { ImportError, type Steps } from '../importTypes';
import { createFixedCells, createFixedTable } from './createFixedTable';
import type { StatementRow, StatementTable } from './statementTypes';

const TRANSACTION_SECTION = /^!type:\s*(bank|cash|ccard|oth [al])/i;

/** `[Savings]` names the other account of a transfer, and `/` starts a class. */
function getCategoryName(text = ''): string {
  return /^(\[|--split--)/i.test(text) ? '' : (text.split('/')[0] ?? '');
}

export function* readQifStatement(text: string): Steps<StatementTable> {
  const rows: StatementRow[] = [];
  let section = '!Type:Bank';
  let account = '';
  let fields: Record<string, string> = {};
  let splits: NonNullable<StatementRow['splits']> = [];

  function endRecord(): void {
    if (/^!account/i.test(section)) account = fields.N ?? account;
    if (TRANSACTION_SECTION.test(section) && Object.keys(fields).length > 0) {
      const cells = createFixedCells({
        date: fields.D,
        amount: fields.T ?? fields.U,
        description: fields.P,
        memo: fields.M,
        category: getCategoryName(fields.L),
        account,
      });
      rows.push({ rowNumber: rows.length + 1, cells, splits });
    }
    fields = {};
    splits = [];
  }

  for (const [line] of text.matchAll(/\S[^\r\n]*/g)) {
    const code = line.charAt(0).toUpperCase();
    const value = line.slice(1).trim();
    const lastSplit = splits[splits.length - 1];
    if (/^!type:\s*invst/i.test(line)) {
      throw new ImportError(
        'This file holds an investment account. Export only bank, card and cash accounts.',
      );
    }
    if (code === '!') section = /^!(option|clear)/i.test(line) ? section : line;
    else if (code === '^') endRecord();
    else if (code === 'S') splits.push({ categoryName: getCategoryName(value), amountText: '' });
    else if (code === '$' && lastSplit) lastSplit.amountText = value;
    else if (/[A-Z]/.test(code)) fields[code] = value;
    yield;
  }
  endRecord();
  return createFixedTable('qif', rows);
}
