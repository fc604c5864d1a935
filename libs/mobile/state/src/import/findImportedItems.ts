import type { Transaction } from '@daykeep/domain/finance';
import {
  findRepeatedRows,
  forEachInSteps,
  parseImportKey,
  type ComparedRow,
  type ImportedTransaction,
  type Steps,
} from '@daykeep/domain/import';
import type { AppState } from '../app';
import { selectTable } from '../records';

/** A row that the user turned into a transfer may now be on either side of it. */
function* indexByImportKey(state: AppState, accountId: string): Steps<Map<string, Transaction>> {
  const transactionsByKey = new Map<string, Transaction>();
  for (const partition of Object.values(selectTable(state, 'transaction'))) {
    for (const transaction of partition) {
      const isInAccount =
        transaction.accountId === accountId || transaction.destinationAccountId === accountId;
      if (transaction.importKey && isInAccount)
        transactionsByKey.set(transaction.importKey, transaction);
    }
    yield;
  }
  return transactionsByKey;
}

/** The date and amount come from the key, because the user may have edited the transaction. */
function* listOtherFormatRows(
  transactionsByKey: Map<string, Transaction>,
  accountId: string,
  importFormat: string,
): Steps<ComparedRow[]> {
  const rows: ComparedRow[] = [];
  for (const [importKey, transaction] of transactionsByKey) {
    yield;
    if (transaction.importFormat === importFormat) continue;
    const { date, signedCents } = parseImportKey(importKey);
    const isIncoming = transaction.destinationAccountId === accountId;
    const isOtherSide = transaction.type === 'transfer' && isIncoming !== signedCents > 0;
    if (!isOtherSide) rows.push({ date, signedCents, note: transaction.note ?? '' });
  }
  return rows;
}

/**
 * Returns the `items` that the account already has: by their keys and, for a statement in
 * `importFormat`, by comparison with its other imported rows.
 */
export function* findImportedItems(
  state: AppState,
  accountId: string,
  items: ImportedTransaction[],
  importFormat: string | undefined,
): Steps<ComparedRow[]> {
  const unmatchedByKey = yield* indexByImportKey(state, accountId);
  if (unmatchedByKey.size === 0) return [];
  const knownItems: ImportedTransaction[] = [];
  const otherItems: ImportedTransaction[] = [];
  yield* forEachInSteps(items, (item) =>
    (unmatchedByKey.has(item.importKey) ? knownItems : otherItems).push(item),
  );
  if (!importFormat || otherItems.length === 0) return knownItems;
  yield* forEachInSteps(knownItems, ({ importKey }) => unmatchedByKey.delete(importKey));
  const storedRows = yield* listOtherFormatRows(unmatchedByKey, accountId, importFormat);
  return (yield* findRepeatedRows(otherItems, storedRows)).concat(knownItems);
}
