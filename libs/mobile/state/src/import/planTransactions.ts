import type { RecordRepository } from '@daykeep/core/records';
import { appendToGroup } from '@daykeep/domain/collections';
import {
  forEachInSteps,
  type ComparedRow,
  type ImportedTransaction,
  type ParsedItems,
  type ParsedStatement,
  type Steps,
} from '@daykeep/domain/import';
import type { AppState } from '../app';
import { findImportedItems } from './findImportedItems';
import { getReusableId } from './getReusableId';
import { findParentId, type ImportJournal } from './ImportJournal';
import { planAdditions, type ImportPlan } from './ImportPlan';

interface StatementOrigin {
  /** Receives the items that name no account. */
  chosenAccountId: string;
  importFormat?: string;
}

/** An item with an id is recognized by that instead. */
function* findDuplicates(
  state: AppState,
  items: ImportedTransaction[],
  { chosenAccountId, importFormat }: StatementOrigin,
): Steps<Set<ComparedRow>> {
  const duplicates = new Set<ComparedRow>();
  const itemsByAccountName = new Map<string, ImportedTransaction[]>();
  yield* forEachInSteps(items, (item) => {
    if (!item.id) appendToGroup(itemsByAccountName, item.accountName, item);
  });
  for (const [name, accountItems] of itemsByAccountName) {
    yield;
    const accountId = name ? findParentId(state, 'account', name) : chosenAccountId;
    if (!accountId) continue;
    const importedItems = yield* findImportedItems(state, accountId, accountItems, importFormat);
    yield* forEachInSteps(importedItems, (item) => duplicates.add(item));
  }
  return duplicates;
}

function saveTransaction(
  journal: ImportJournal,
  item: ImportedTransaction,
  { chosenAccountId, importFormat }: StatementOrigin,
): void {
  const { accountName, destinationAccountName, splits } = item;
  const resolveCategoryId = (name: string): string | null =>
    name ? journal.resolveParentId('category', name) : null;
  const accountId = accountName ? journal.resolveParentId('account', accountName) : chosenAccountId;
  let destinationAccountId =
    destinationAccountName && journal.resolveParentId('account', destinationAccountName);
  // An export names accounts, and two of them can have the same name.
  if (destinationAccountId === accountId) {
    destinationAccountId = journal.resolveParentId('account', `Second ${destinationAccountName}`);
  }
  const input = {
    accountId,
    type: item.type,
    amountCents: Math.abs(item.signedCents),
    categoryId: splits ? null : resolveCategoryId(item.categoryName),
    date: item.date,
    note: item.note || null,
    importKey: item.importKey,
    ...(importFormat && { importFormat }),
    ...(destinationAccountId && { destinationAccountId }),
    ...(item.isAdjustment && { isAdjustment: true }),
    ...(splits && {
      splits: splits.map(({ categoryName, amountCents }) => ({
        categoryId: resolveCategoryId(categoryName),
        amountCents,
      })),
    }),
  };
  journal.create('transaction', input, getReusableId(journal.records, 'transaction', item.id));
}

export function* planTransactions(
  records: RecordRepository,
  state: AppState,
  parsed: ParsedItems<ImportedTransaction>,
  origin: StatementOrigin = { chosenAccountId: '' },
): Steps<ImportPlan> {
  const duplicates = yield* findDuplicates(state, parsed.items, origin);
  return yield* planAdditions(parsed, {
    summarize: ({ note, categoryName, accountName, date, signedCents }) => ({
      title: note || categoryName || 'No description',
      detail: [note && categoryName, accountName].filter(Boolean).join(' · '),
      date,
      signedCents,
    }),
    isDuplicate: (item) =>
      item.id ? records.get('transaction', item.id) !== undefined : duplicates.has(item),
    write: (journal, item) => saveTransaction(journal, item, origin),
  });
}

/** The account remembers the statement's mapping, and an undo makes it forget. */
export function* planStatement(
  records: RecordRepository,
  state: AppState,
  statement: ParsedStatement,
  accountId: string | null,
): Steps<ImportPlan> {
  const [importFormat] = statement.mapping.layout.split(':');
  const origin = { chosenAccountId: accountId ?? '', importFormat };
  const plan = yield* planTransactions(records, state, statement, origin);
  // JSON has no undefined, which stands for an unused column or an open choice.
  const importMapping = JSON.parse(JSON.stringify(statement.mapping));
  return {
    ...plan,
    prepare: (journal) => accountId && journal.update('account', accountId, { importMapping }),
  };
}
