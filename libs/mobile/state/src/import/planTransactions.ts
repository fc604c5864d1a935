import type { RecordRepository } from '@daykeep/core/records';
import type {
  ImportedTransaction,
  ParsedItems,
  ParsedStatement,
  Steps,
} from '@daykeep/domain/import';
import type { AppState } from '../app';
import { selectTable } from '../records';
import { getReusableId } from './getReusableId';
import { findParentId, type ImportJournal } from './ImportJournal';
import { planAdditions, type ImportPlan } from './ImportPlan';

/** A row that the user turned into a transfer may now be on either side of it. */
function* listImportedKeys(state: AppState): Steps<Set<string>> {
  const keys = new Set<string>();
  for (const partition of Object.values(selectTable(state, 'transaction'))) {
    for (const { importKey, accountId, destinationAccountId } of partition) {
      if (importKey) keys.add(accountId + importKey);
      if (importKey && destinationAccountId) keys.add(destinationAccountId + importKey);
      yield;
    }
  }
  return keys;
}

function saveTransaction(
  journal: ImportJournal,
  item: ImportedTransaction,
  chosenAccountId: string,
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

/** `chosenAccountId` receives the items that name no account. */
export function* planTransactions(
  records: RecordRepository,
  state: AppState,
  parsed: ParsedItems<ImportedTransaction>,
  chosenAccountId = '',
): Steps<ImportPlan> {
  const importedKeys = yield* listImportedKeys(state);
  const accountIdsByName = new Map<string, string | undefined>([['', chosenAccountId]]);
  return yield* planAdditions(parsed, {
    summarize: ({ note, categoryName, accountName, date, signedCents }) => ({
      title: note || categoryName || 'No description',
      detail: [note && categoryName, accountName].filter(Boolean).join(' · '),
      date,
      signedCents,
    }),
    isDuplicate({ id, accountName, importKey }) {
      if (id) return records.get('transaction', id) !== undefined;
      if (!accountIdsByName.has(accountName)) {
        accountIdsByName.set(accountName, findParentId(state, 'account', accountName));
      }
      return importedKeys.has(`${accountIdsByName.get(accountName)}${importKey}`);
    },
    write: (journal, item) => saveTransaction(journal, item, chosenAccountId),
  });
}

/** The account remembers the statement's mapping, and an undo makes it forget. */
export function* planStatement(
  records: RecordRepository,
  state: AppState,
  statement: ParsedStatement,
  accountId: string | null,
): Steps<ImportPlan> {
  const plan = yield* planTransactions(records, state, statement, accountId ?? '');
  // JSON has no undefined, which stands for an unused column or an open choice.
  const importMapping = JSON.parse(JSON.stringify(statement.mapping));
  return {
    ...plan,
    prepare: (journal) => accountId && journal.update('account', accountId, { importMapping }),
  };
}
