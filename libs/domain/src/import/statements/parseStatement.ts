import { MAX_AMOUNT_CENTS, sumCents } from '../../money';
import type { ParsedItems, SkippedItem, Steps } from '../importTypes';
import { parseStatementAmount } from './amountText';
import { createImportKeyFactory } from './createImportKeyFactory';
import { getAmountTexts, inferAmounts, inferDecimalSeparator } from './inferAmounts';
import { inferDates } from './inferDates';
import {
  getCell,
  type Ambiguity,
  type ImportedTransaction,
  type StatementColumns,
  type StatementMapping,
  type StatementRow,
  type StatementTable,
} from './statementTypes';

const MAX_NOTE_LENGTH = 1000;
const UNSETTLED_STATUS = /^(pending|declined|reverted|failed|cancell?ed|denied|void|vorgemerkt)/i;

export interface ParsedStatement extends ParsedItems<ImportedTransaction> {
  /** The given mapping, with the choices that the rows prove. */
  mapping: StatementMapping;
  /** Includes those that `mapping` answers. While one is unanswered, `items` are provisional. */
  ambiguities: Ambiguity[];
}

export function listOpenAmbiguities({ ambiguities, mapping }: ParsedStatement): Ambiguity[] {
  return ambiguities.filter(({ choice }) => mapping[choice] === undefined);
}

function getNote(row: StatementRow, columns: StatementColumns): string {
  const description = getCell(row, columns.description).replace(/\s+/g, ' ');
  const memo = getCell(row, columns.memo).replace(/\s+/g, ' ');
  if (description.includes(memo)) return description;
  return memo.includes(description) ? memo : `${description} · ${memo}`;
}

interface Entry {
  row: StatementRow;
  note: string;
}

/** A row with neither a date nor an amount continues the description of the row above. */
function* joinContinuationRows(rows: StatementRow[], columns: StatementColumns): Steps<Entry[]> {
  const entries: Entry[] = [];
  for (const row of rows) {
    const note = getNote(row, columns);
    const previousEntry = entries[entries.length - 1];
    const isContinuation =
      note && !getCell(row, columns.date) && getAmountTexts(row, columns).length === 0;
    if (previousEntry && isContinuation) previousEntry.note += ` ${note}`;
    else entries.push({ row, note });
    yield;
  }
  return entries;
}

function describeSkippedEntry({ row, note }: Entry, reason: string): SkippedItem {
  return { title: `Row ${row.rowNumber}${note && `: ${note}`}`, reason };
}

function describeInvalidAmount(texts: string[], signedCents: number | null): string {
  if (texts.length === 0) return 'It has no amount.';
  if (signedCents === null) return `“${texts.join(' ')}” isn’t an amount.`;
  return signedCents === 0 ? 'Its amount is zero.' : 'Its amount is over the limit.';
}

/** Parts that differ in sign or do not add up have no form in Daykeep, which keeps the total. */
function getSplits(
  { splits = [] }: StatementRow,
  signedCents: number,
  decimalSeparator?: string,
): ImportedTransaction['splits'] {
  if (splits.length < 2) return undefined;
  const parts = splits.map(({ categoryName, amountText }) => ({
    categoryName,
    amountCents: (parseStatementAmount(amountText, decimalSeparator) ?? 0) * Math.sign(signedCents),
  }));
  const addsUp = sumCents(parts, ({ amountCents }) => amountCents) === Math.abs(signedCents);
  return addsUp && parts.every(({ amountCents }) => amountCents > 0) ? parts : undefined;
}

export function* parseStatement(
  table: StatementTable,
  givenMapping: StatementMapping,
): Steps<ParsedStatement> {
  const { columns } = givenMapping;
  const allEntries = yield* joinContinuationRows(table.rows, columns);
  const dateTexts = allEntries.map(({ row }) => getCell(row, columns.date));
  yield;
  const {
    dates,
    dateOrder,
    ambiguousText: ambiguousDate,
  } = yield* inferDates(dateTexts, givenMapping.dateOrder);

  const skippedItems: SkippedItem[] = [];
  const entries: (Entry & { date: string })[] = [];
  for (const [index, entry] of allEntries.entries()) {
    const [date, dateText] = [dates[index], dateTexts[index]];
    const status = getCell(entry.row, columns.status) || dateText || '';
    if (UNSETTLED_STATUS.test(status)) {
      skippedItems.push(describeSkippedEntry(entry, `The bank marks it “${status}”.`));
    } else if (!date) {
      skippedItems.push(
        describeSkippedEntry(entry, dateText ? `“${dateText}” isn’t a date.` : 'It has no date.'),
      );
    } else {
      entries.push({ row: entry.row, note: entry.note, date });
    }
    yield;
  }

  const rows = entries.map(({ row }) => row);
  const { decimalSeparator, ambiguousText: ambiguousNumber } = yield* inferDecimalSeparator(
    rows,
    givenMapping,
  );
  const amounts = yield* inferAmounts(rows, { ...givenMapping, decimalSeparator });
  const createImportKey = createImportKeyFactory();
  const items: ImportedTransaction[] = [];
  for (const [index, entry] of entries.entries()) {
    yield;
    const { row, note, date } = entry;
    const signedCents = amounts.amountsCents[index] ?? null;
    if (!signedCents || Math.abs(signedCents) > MAX_AMOUNT_CENTS) {
      skippedItems.push(
        describeSkippedEntry(
          entry,
          describeInvalidAmount(getAmountTexts(row, columns), signedCents),
        ),
      );
      continue;
    }
    const accountName = getCell(row, columns.account);
    const text = row.bankId || getCell(row, columns.description).replace(/\s+/g, '') || note;
    items.push({
      importKey: createImportKey({ accountName, date, signedCents, text }),
      date,
      type: signedCents < 0 ? 'expense' : 'income',
      signedCents,
      note: note.slice(0, MAX_NOTE_LENGTH),
      categoryName: getCell(row, columns.category),
      accountName,
      splits: getSplits(row, signedCents, decimalSeparator),
    });
  }

  const ambiguities: Ambiguity[] = [];
  if (ambiguousDate) ambiguities.push({ choice: 'dateOrder', example: ambiguousDate });
  if (ambiguousNumber) ambiguities.push({ choice: 'decimalSeparator', example: ambiguousNumber });
  if (amounts.ambiguousText && table.columnNames) {
    ambiguities.push({ choice: 'chargeSign', example: amounts.ambiguousText });
  }
  const mapping = { ...givenMapping, dateOrder, decimalSeparator, chargeSign: amounts.chargeSign };
  return { items, skippedItems, ambiguities, mapping };
}
