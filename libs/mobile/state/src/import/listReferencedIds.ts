import type { Steps } from '@daykeep/domain/import';
import type { AppState } from '../app';
import { selectRecords } from '../records';

/** Returns the ids of the accounts, categories and projects that live records refer to. */
export function* listReferencedIds(state: AppState): Steps<Set<unknown>> {
  const ids = new Set<unknown>();
  for (const type of ['transaction', 'budget', 'bill', 'task', 'category'] as const) {
    for (const record of selectRecords(state, type)) {
      const { accountId, destinationAccountId, categoryId, projectId, mergedIntoId } = record;
      for (const id of [accountId, destinationAccountId, categoryId, projectId, mergedIntoId])
        ids.add(id);
      if (Array.isArray(record.splits)) record.splits.forEach((split) => ids.add(split.categoryId));
      yield;
    }
  }
  return ids;
}
