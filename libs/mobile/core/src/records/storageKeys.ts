import { getRecordDefinition, getRecordPartition, isRecordType } from '@daykeep/domain/records';
import type { RecordEntry } from './recordEntry';

/** `record/<type>/<partition>/<id>` holds one entry. */
const ENTRY_KEY_PREFIX = 'record/';
/** `page/<type>/<partition>/<number>/<id suffixes>` holds many entries of one partition. */
const PAGE_KEY_PREFIX = 'page/';
export const COMPACTION_REQUEST_KEY = 'isCompactionRequested';

const DELETED_PARTITION = 'deleted';
const ID_LENGTH = 36;
/** Among 100,000 ids, another one has the same suffix for 1 lookup in 170. */
const ID_SUFFIX_LENGTH = 6;

export interface PageDescriptor {
  key: string;
  /** `<type>/<partition>` */
  partitionPath: string;
  /** Unique, and greater for a later page. */
  pageNumber: number;
}

export const isEntryKey = (key: string): boolean => key.startsWith(ENTRY_KEY_PREFIX);
export const isPageKey = (key: string): boolean => key.startsWith(PAGE_KEY_PREFIX);

export function isRecordStoreKey(key: string): boolean {
  return isEntryKey(key) || isPageKey(key) || key === COMPACTION_REQUEST_KEY;
}

export function getPartitionPath({ type, record }: RecordEntry): string {
  return `${type}/${record.deletedAt ? DELETED_PARTITION : getRecordPartition(type, record)}`;
}

/** Whether Home can be shown on `today` before the partition is loaded. */
export function isPartitionDeferred(partitionPath: string, today: string): boolean {
  const [type = '', partition = ''] = partitionPath.split('/');
  if (!isRecordType(type)) throw new Error(`storage holds records of unknown type ${type}`);
  if (partition === DELETED_PARTITION) return true;
  return getRecordDefinition(type).isLoadDeferred?.(partition, today) ?? false;
}

export function getEntryKey(entry: RecordEntry): string {
  return `${ENTRY_KEY_PREFIX}${getPartitionPath(entry)}/${entry.record.id}`;
}

export function getEntryKeyId(key: string): string {
  return key.slice(-ID_LENGTH);
}

export function getEntryKeyPartitionPath(key: string): string {
  return key.slice(ENTRY_KEY_PREFIX.length, -ID_LENGTH - 1);
}

/** The key lists the end of each id, so that a lookup reads only the pages that can hold it. */
export function createPageKey(
  partitionPath: string,
  pageNumber: number,
  entries: readonly RecordEntry[],
): string {
  const idSuffixes = entries.map(({ record }) => getIdSuffix(record.id));
  return `${PAGE_KEY_PREFIX}${partitionPath}/${pageNumber}/${idSuffixes.join('')}`;
}

export function parsePageKey(key: string): PageDescriptor {
  const [, type, partition, pageNumber] = key.split('/');
  return { key, partitionPath: `${type}/${partition}`, pageNumber: Number(pageNumber) };
}

export function getPageEntryCount({ key }: PageDescriptor): number {
  return (key.length - key.lastIndexOf('/') - 1) / (ID_SUFFIX_LENGTH + 1);
}

/** The form in which a page key lists `id`. */
export function getIdSuffix(id: string): string {
  return `${id.slice(-ID_SUFFIX_LENGTH)},`;
}
