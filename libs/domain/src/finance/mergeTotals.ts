import { resolveCategoryId, type CategoryIndex } from './categoryIndex';
import type { ValuesByCategoryId } from './transactionTotals';

export function addToTotal<Key>(totals: Map<Key, number>, key: Key, value: number): void {
  totals.set(key, (totals.get(key) ?? 0) + value);
}

/** Re-keys values from raw category ids to the ids of visible categories. */
export function foldByCategory(
  valuesByRawId: ValuesByCategoryId,
  index: CategoryIndex,
): ValuesByCategoryId {
  const values = new Map<string | null, number>();
  valuesByRawId.forEach((value, rawId) =>
    addToTotal(values, resolveCategoryId(index, rawId), value),
  );
  return values;
}

export function mergeTotals<Key>(maps: readonly ReadonlyMap<Key, number>[]): Map<Key, number> {
  const merged = new Map<Key, number>();
  for (const map of maps) map.forEach((value, key) => addToTotal(merged, key, value));
  return merged;
}
