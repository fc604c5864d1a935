import {
  DELETED_RETENTION_MS,
  type RecordEntry,
  type RecordRepository,
  type RecordStore,
} from '@daykeep/core/records';
import type { RecordOf, RecordType } from '@daykeep/domain/records';
import { compareText } from '@daykeep/domain/text';
import { DAY_MS } from '@daykeep/domain/timeZones';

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

/** Deletes are not linked in storage, so those this close in time count as one action. */
const CASCADE_WINDOW_MS = 30_000;

export type DeletedItemType = keyof typeof PARENT_FIELDS_BY_TYPE;

export type DeletedItem = {
  [Type in DeletedItemType]: { type: Type; record: RecordOf<Type> & { deletedAt: string } };
}[DeletedItemType];

/** An event's exclusions are deleted and restored with it, but are not items to the user. */
function isListed({ type, record }: RecordEntry): boolean {
  return type in PARENT_FIELDS_BY_TYPE && !record.isExclusion;
}

/** Most recently deleted first. A delete over 30 days old is left out before its purge, too. */
export function listDeletedItems(entries: RecordEntry[], now: number): DeletedItem[] {
  const cutoffTime = new Date(now - DELETED_RETENTION_MS).toISOString();
  const items = entries.filter(
    (entry) => isListed(entry) && (entry.record.deletedAt ?? '') > cutoffTime,
  ) as DeletedItem[];
  return items.sort((left, right) => compareText(right.record.deletedAt, left.record.deletedAt));
}

/** From 1 to 30. */
export function countDaysUntilPurge(deletedAt: string, now: number): number {
  const remainingMs = Date.parse(deletedAt) + DELETED_RETENTION_MS - now;
  return Math.ceil(Math.min(Math.max(remainingMs, 1), DELETED_RETENTION_MS) / DAY_MS);
}

/** The live or deleted records that `item` cannot be shown without. */
function listParentEntries(store: RecordStore, { type, record }: DeletedItem): RecordEntry[] {
  return PARENT_FIELDS_BY_TYPE[type].flatMap((fieldName) => {
    const parentId = record[fieldName];
    return (typeof parentId === 'string' && store.getEntry(parentId)) || [];
  });
}

export function getParentName(store: RecordStore, item: DeletedItem): string | undefined {
  const parent = listParentEntries(store, item)[0]?.record;
  return (parent?.name ?? parent?.title) as string | undefined;
}

/** The id of the project, document or series along with which a record is deleted. */
function getContainerId({ type, record }: RecordEntry): string | null | undefined {
  if (type === 'event') return (record as RecordOf<'event'>).occurrence?.seriesId;
  if (type !== 'task') return null;
  const { sourceDocumentId, projectId } = record as RecordOf<'task'>;
  return sourceDocumentId ?? projectId;
}

function listChildEntries(store: RecordStore, { record }: DeletedItem): RecordEntry[] {
  const deletionTime = Date.parse(record.deletedAt);
  return store
    .listRestorableEntries()
    .filter((entry) => getContainerId(entry) === record.id)
    .filter(
      (entry) => Math.abs(Date.parse(entry.record.updatedAt) - deletionTime) <= CASCADE_WINDOW_MS,
    );
}

/**
 * Also restores the item's deleted parents and what was deleted along with it, and resolves to
 * their count. The item goes last, so an interrupted run can be repeated.
 */
export async function restoreDeletedItem(
  records: RecordRepository,
  item: DeletedItem,
): Promise<number> {
  const { store } = records;
  const parents = listParentEntries(store, item).filter(
    ({ record, isPurged }) => record.deletedAt && !isPurged,
  );
  const relatedEntries = [...parents, ...listChildEntries(store, item)];
  await store.forEachInBatches([...relatedEntries, item], ({ type, record }) =>
    records.restore(type, record.id),
  );
  return relatedEntries.filter(isListed).length;
}
