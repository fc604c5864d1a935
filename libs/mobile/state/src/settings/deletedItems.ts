import {
  DELETED_RETENTION_MS,
  type RecordEntry,
  type RecordRepository,
  type RecordStore,
} from '@daykeep/core/records';
import type { RecordOf, RecordType } from '@daykeep/domain/records';
import { compareText } from '@daykeep/domain/text';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * The types that Recently deleted lists, with the fields that name a parent without which the
 * record would not be shown. The other types are the app's own bookkeeping.
 */
const PARENT_FIELDS_BY_TYPE = {
  task: [],
  project: [],
  event: [],
  note: [],
  account: [],
  category: [],
  budget: ['categoryId'],
  transaction: ['accountId', 'destinationAccountId'],
  bill: ['accountId'],
  habit: [],
  goal: [],
  goalEntry: ['goalId'],
  folder: [],
  document: [],
  passwordEntry: [],
} satisfies Partial<Record<RecordType, string[]>>;

export type DeletedItemType = keyof typeof PARENT_FIELDS_BY_TYPE;

export type DeletedItem = {
  [Type in DeletedItemType]: { type: Type; record: RecordOf<Type> & { deletedAt: string } };
}[DeletedItemType];

/** Most recently deleted first. A delete over 30 days old is left out before its purge, too. */
export function listDeletedItems(entries: RecordEntry[], now: number): DeletedItem[] {
  const cutoffTime = new Date(now - DELETED_RETENTION_MS).toISOString();
  const items = entries.filter(
    ({ type, record }) => type in PARENT_FIELDS_BY_TYPE && (record.deletedAt ?? '') > cutoffTime,
  ) as DeletedItem[];
  return items.sort((left, right) => compareText(right.record.deletedAt, left.record.deletedAt));
}

/** From 1 to 30. */
export function countDaysUntilPurge(deletedAt: string, now: number): number {
  const remainingMs = Date.parse(deletedAt) + DELETED_RETENTION_MS - now;
  return Math.ceil(Math.min(Math.max(remainingMs, 1), DELETED_RETENTION_MS) / DAY_MS);
}

/** The live or deleted records that `item` cannot be shown without. */
export function listParentEntries(
  store: RecordStore,
  { type, record }: DeletedItem,
): RecordEntry[] {
  return PARENT_FIELDS_BY_TYPE[type].flatMap((fieldName) => {
    const parentId = record[fieldName];
    return (typeof parentId === 'string' && store.getEntry(parentId)) || [];
  });
}

/** Restores deleted parents first, so that an interruption leaves no record out of sight. */
export function restoreDeletedItem(records: RecordRepository, item: DeletedItem): void {
  records.store.runBatch(() => {
    for (const { type, record } of [...listParentEntries(records.store, item), item]) {
      records.restore(type, record.id);
    }
  });
}
