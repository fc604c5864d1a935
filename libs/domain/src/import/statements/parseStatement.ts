import { MAX_AMOUNT_CENTS, sumCents } from '../../money';
import type { ParsedItems, SkippedItem, Steps } from '../importTypes';
import { forEachInSteps, mapInSteps } from '../steps';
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

/** Matches no single space, so that most cells need no replacement. */
const IRREGULAR_SPACES = /\s{2,}|[^\S ]/g;

function getText(row: StatementRow, columnIndex: number | undefined): string {
  const text = getCell(row, columnIndex);
  return text && text.replace(IRREGULAR_SPACES, ' ');
}

function joinNote(description: string, memo: string): string {
  if (description.includes(memo)) return description;
  return memo.includes(description) ? memo : `${description} · ${memo}`;
}

interface Entry {
  row: StatementRow;
  description: string;
  note: string;
}

/** A row with neither a date nor an amount continues the description of the row above. */
function* joinContinuationRows(rows: StatementRow[], columns: StatementColumns): Steps<Entry[]> {
  const entries: Entry[] = [];
  yield* forEachInSteps(rows, (row) => {
    const description = getText(row, columns.description);
    const note = joinNote(description, getText(row, columns.memo));
    const previousEntry = entries[entries.length - 1];
    const isContinuation =
      note && !getCell(row, columns.date) && getAmountTexts(row, columns).length === 0;
    if (previousEntry && isContinuation) previousEntry.note += ` ${note}`;
    else entries.push({ row, description, note });
  });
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
  { splits }: StatementRow,
  signedCents: number,
  decimalSeparator?: string,
): ImportedTransaction['splits'] {
  if (!splits || splits.length < 2) return undefined;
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
  const dateTexts = yield* mapInSteps(allEntries, ({ row }) => getCell(row, columns.date));
  const {
    dates,
    dateOrder,
    ambiguousText: ambiguousDate,
  } = yield* inferDates(dateTexts, givenMapping.dateOrder);

  const skippedItems: SkippedItem[] = [];
  const entries: (Entry & { date: string })[] = [];
  yield* forEachInSteps(allEntries, (entry, index) => {
    const date = dates[index];
    const dateText = dateTexts[index];
    const status = getCell(entry.row, columns.status) || dateText || '';
    if (UNSETTLED_STATUS.test(status)) {
      skippedItems.push(describeSkippedEntry(entry, `The bank marks it “${status}”.`));
    } else if (!date) {
      skippedItems.push(
        describeSkippedEntry(entry, dateText ? `“${dateText}” isn’t a date.` : 'It has no date.'),
      );
    } else {
      entries.push({ row: entry.row, description: entry.description, note: entry.note, date });
    }
  });

  const rows = yield* mapInSteps(entries, ({ row }) => row);
  const { decimalSeparator, ambiguousText: ambiguousNumber } = yield* inferDecimalSeparator(
    rows,
    givenMapping,
  );
  const amounts = yield* inferAmounts(rows, { ...givenMapping, decimalSeparator });
  const createImportKey = createImportKeyFactory();
  const items: ImportedTransaction[] = [];
  yield* forEachInSteps(entries, (entry, index) => {
    const { row, description, note, date } = entry;
    const signedCents = amounts.amountsCents[index] ?? null;
    if (!signedCents || Math.abs(signedCents) > MAX_AMOUNT_CENTS) {
      skippedItems.push(
        describeSkippedEntry(
          entry,
          describeInvalidAmount(getAmountTexts(row, columns), signedCents),
        ),
      );
      return;
    }
    const accountName = getCell(row, columns.account);
    const text = row.bankId || description.replaceAll(' ', '') || note;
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
  });

  const ambiguities: Ambiguity[] = [];
  if (ambiguousDate) ambiguities.push({ choice: 'dateOrder', example: ambiguousDate });
  if (ambiguousNumber) ambiguities.push({ choice: 'decimalSeparator', example: ambiguousNumber });
  if (amounts.ambiguousText && table.columnNames) {
    ambiguities.push({ choice: 'chargeSign', example: amounts.ambiguousText });
  }
  const mapping = { ...givenMapping, dateOrder, decimalSeparator, chargeSign: amounts.chargeSign };
  return { items, skippedItems, ambiguities, mapping };
}
