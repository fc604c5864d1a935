import { compareText } from '../text';
import type { Category } from './records';

/** Resolves the raw category ids that records hold to the categories that users see. */
export interface CategoryIndex {
  /** One per visible category, by name. */
  categories: readonly Category[];
  /** Lacks the ids of deleted categories and of those merged into a deleted one. */
  categoriesByRawId: ReadonlyMap<string, Category>;
  categoriesByName: ReadonlyMap<string, Category>;
  /** The unmerged records behind each visible id: several if devices created the same name. */
  memberIdsById: ReadonlyMap<string, readonly string[]>;
  /** The normalized name of every live record, merged ones included. */
  namesByRawId: ReadonlyMap<string, string>;
}

export function normalizeCategoryName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function createCategoryIndex(records: readonly Category[]): CategoryIndex {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const namesByRawId = new Map(records.map(({ id, name }) => [id, normalizeCategoryName(name)]));
  const getName = ({ id }: Category): string => namesByRawId.get(id) ?? '';
  const categoriesByName = new Map<string, Category>();
  const memberIdsById = new Map<string, string[]>();

  // The oldest record represents its name, so every device chooses the same one.
  const roots = records.filter((record) => findMergeRoot(record, recordsById) === record);
  for (const root of roots.sort(compareOldestFirst)) {
    const category = categoriesByName.get(getName(root)) ?? root;
    categoriesByName.set(getName(root), category);
    memberIdsById.set(category.id, [...(memberIdsById.get(category.id) ?? []), root.id]);
  }

  const categoriesByRawId = new Map<string, Category>();
  for (const record of records) {
    const root = findMergeRoot(record, recordsById);
    const category = root && categoriesByName.get(getName(root));
    if (category) categoriesByRawId.set(record.id, category);
  }
  const categories = [...categoriesByName.values()].sort((left, right) =>
    getName(left).localeCompare(getName(right)),
  );
  return { categories, categoriesByRawId, categoriesByName, memberIdsById, namesByRawId };
}

/** Returns undefined when the id stands for no category. */
export function resolveCategory(
  index: CategoryIndex,
  rawId: string | null | undefined,
): Category | undefined {
  return rawId ? index.categoriesByRawId.get(rawId) : undefined;
}

export function resolveCategoryId(
  index: CategoryIndex,
  rawId: string | null | undefined,
): string | null {
  return resolveCategory(index, rawId)?.id ?? null;
}

export function findCategoryByName(index: CategoryIndex, name: string): Category | undefined {
  return index.categoriesByName.get(normalizeCategoryName(name));
}

function compareOldestFirst(left: Category, right: Category): number {
  return compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id);
}

/** Two devices can merge categories into each other: such a cycle ends at its oldest record. */
function findMergeRoot(
  record: Category,
  recordsById: ReadonlyMap<string, Category>,
): Category | undefined {
  const path: Category[] = [];
  let current: Category | undefined = record;
  while (current?.mergedIntoId) {
    if (path.includes(current))
      return path.slice(path.indexOf(current)).sort(compareOldestFirst)[0];
    path.push(current);
    current = recordsById.get(current.mergedIntoId);
  }
  return current;
}
