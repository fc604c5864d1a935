import type { Action } from '../primitives/Action';
import type { ColorName } from '../theme/colors';

export type RowPosition = 'first' | 'middle' | 'last' | 'only';

export interface ListSection<Item> {
  key: string;
  title?: string;
  tone?: ColorName;
  /** Text at the header's trailing edge, such as a day's total. */
  detail?: string;
  action?: Action;
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { type: 'header'; key: string; section: ListSection<Item> }
  | { type: 'row'; key: string; item: Item; position: RowPosition };

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

/** Returns a header and the rows of each section, omitting sections without items. */
export function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section): ListEntry<Item>[] => [
      { type: 'header', key: section.key, section },
      ...section.items.map((item, index) => ({
        type: 'row' as const,
        key: `${section.key}/${getKey(item)}`,
        item,
        position: getRowPosition(index, section.items.length),
      })),
    ]);
}
