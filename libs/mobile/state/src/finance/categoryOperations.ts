import type { RecordRepository } from '@daykeep/core/records';
import {
  findCategoryByName,
  getBudgetKey,
  listActiveBudgets,
  resolveCategoryId,
  suggestCategoryStyle,
  type Category,
} from '@daykeep/domain/finance';
import type { RecordInput } from '@daykeep/domain/records';
import type { AppState } from '../app';
import { selectRecords } from '../records';
import { selectCategoryIndex } from './selectors';

/** Inside one store batch `state` lacks the batch's own writes: create each name only once there. */
export function findOrCreateCategory(
  records: RecordRepository,
  state: AppState,
  name: string,
): Category {
  const index = selectCategoryIndex(state);
  return (
    findCategoryByName(index, name) ??
    records.create('category', { name, ...suggestCategoryStyle(name, index.categories.length) })
  );
}

/** Applies `write` to each record behind a visible category: one, unless devices duplicated it. */
function writeMembers(
  records: RecordRepository,
  state: AppState,
  categoryId: string,
  write: (memberId: string) => void,
): void {
  const memberIds = selectCategoryIndex(state).memberIdsById.get(categoryId) ?? [];
  records.store.runBatch(() => memberIds.forEach((memberId) => write(memberId)));
}

/** Duplicates take the new name too, or the rename would separate them. */
export function saveCategoryEdits(
  records: RecordRepository,
  state: AppState,
  loadedCategory: Category,
  editedFields: Partial<RecordInput<'category'>>,
): void {
  records.store.runBatch(() => {
    const { id, name } = records.saveEdits('category', loadedCategory, editedFields);
    writeMembers(records, state, id, (memberId) => {
      if (memberId !== id) records.update('category', memberId, { name });
    });
  });
}

function updateCategory(
  records: RecordRepository,
  state: AppState,
  categoryId: string,
  changes: Partial<RecordInput<'category'>>,
): void {
  writeMembers(records, state, categoryId, (id) => records.update('category', id, changes));
}

/** Returns the function that undoes the merge. */
export function mergeCategory(
  records: RecordRepository,
  state: AppState,
  sourceId: string,
  targetId: string,
): () => void {
  updateCategory(records, state, sourceId, { mergedIntoId: targetId });
  return () => updateCategory(records, state, sourceId, { mergedIntoId: undefined });
}

/** Its transactions keep the id and read as uncategorized. Returns the function that undoes it. */
export function deleteCategory(
  records: RecordRepository,
  state: AppState,
  categoryId: string,
): () => void {
  writeMembers(records, state, categoryId, (id) => records.remove('category', id));
  return () => writeMembers(records, state, categoryId, (id) => records.restore('category', id));
}

/** Sets a visible category's whole limit from `month` on. A null `limitCents` ends the budget. */
export function setBudget(
  records: RecordRepository,
  state: AppState,
  budget: { categoryId: string; month: string; limitCents: number | null },
): void {
  const { categoryId, month } = budget;
  const index = selectCategoryIndex(state);
  const mergedBudgets = listActiveBudgets(selectRecords(state, 'budget'), index, month).filter(
    (other) =>
      resolveCategoryId(index, other.categoryId) === categoryId &&
      getBudgetKey(index, other.categoryId) !== getBudgetKey(index, categoryId),
  );
  records.store.runBatch(() => {
    records.create('budget', budget);
    for (const merged of mergedBudgets) {
      records.create('budget', { categoryId: merged.categoryId, month, limitCents: null });
    }
  });
}
