import type { ExportRow } from '../../exports';
import { MAX_AMOUNT_CENTS } from '../../money';
import { collectItems } from '../collectItems';
import { ImportError, type ParsedItems, type Steps } from '../importTypes';
import { parseStatementAmount } from '../statements/amountText';
import { createImportKeyFactory } from '../statements/createImportKeyFactory';
import type { ImportedTransaction } from '../statements/statementTypes';
import { forEachInSteps } from '../steps';
import { inferExportDates } from './inferExportDates';
import { getExportedId } from './readExportTable';

const SIGNS_BY_TYPE = { income: 1, refund: 1, expense: -1, transfer: -1 };
const DELETED_ACCOUNT_NAME = 'Deleted account';

function getType(typeText: string, signedCents: number): ImportedTransaction['type'] {
  if (typeText === 'adjustment') return signedCents < 0 ? 'expense' : 'income';
  if (Object.keys(SIGNS_BY_TYPE).includes(typeText)) return typeText as ImportedTransaction['type'];
  throw new ImportError(`“${typeText}” isn’t a type of transaction.`);
}

function readRow(
  row: ExportRow<'finance'>,
  date: string | undefined,
): Omit<ImportedTransaction, 'importKey'> {
  const cents = parseStatementAmount(row.Amount.trim());
  if (!date) throw new ImportError(`“${row.Date}” isn’t a date.`);
  if (!cents || Math.abs(cents) > MAX_AMOUNT_CENTS)
    throw new ImportError(`“${row.Amount}” isn’t an amount.`);
  const typeText = row.Type.trim().toLowerCase();
  const type = getType(typeText, cents);
  const accountName = row.Account.trim() || DELETED_ACCOUNT_NAME;
  const destinationAccountName = row['To account'].trim() || DELETED_ACCOUNT_NAME;
  return {
    id: getExportedId(row),
    date,
    type,
    signedCents: Math.abs(cents) * SIGNS_BY_TYPE[type],
    note: row.Note.slice(0, 1000),
    categoryName: row.Category.trim(),
    accountName,
    destinationAccountName: type === 'transfer' ? destinationAccountName : undefined,
    isAdjustment: typeText === 'adjustment' || undefined,
  };
}

function getSplits({
  splits,
  categoryName,
  signedCents,
}: ImportedTransaction): NonNullable<ImportedTransaction['splits']> {
  return splits ?? [{ categoryName, amountCents: Math.abs(signedCents) }];
}

/** Rows that share an id are the parts of one split transaction. */
export function* parseFinanceExport(
  rows: ExportRow<'finance'>[],
): Steps<ParsedItems<ImportedTransaction>> {
  const datesByText = yield* inferExportDates(rows, (row) => row.Date);
  const { items: parts, skippedItems } = yield* collectItems(
    rows,
    (row) => row.Note || row.Category || row.Date,
    (row) => readRow(row, datesByText.get(row.Date)),
  );
  const createImportKey = createImportKeyFactory();
  const transactionsByKey = new Map<string, ImportedTransaction>();
  const items: ImportedTransaction[] = [];
  yield* forEachInSteps(parts, (part) => {
    const transaction = { ...part, importKey: createImportKey({ ...part, text: part.note }) };
    const key = part.id ?? part.accountName + transaction.importKey;
    const firstPart = transactionsByKey.get(key);
    if (firstPart) {
      firstPart.splits = [...getSplits(firstPart), ...getSplits(transaction)];
      firstPart.signedCents += Math.sign(firstPart.signedCents) * Math.abs(part.signedCents);
    } else {
      transactionsByKey.set(key, transaction);
      items.push(transaction);
    }
  });
  return { items, skippedItems };
}
