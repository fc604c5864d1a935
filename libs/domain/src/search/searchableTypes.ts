import { formatTags } from '../notes/tags';
import type { RecordMetadata, RecordOf } from '../records';
import type { SearchableFields } from './SearchIndex';

/** In the order of the result groups. */
export const SEARCHABLE_TYPES = [
  'task',
  'event',
  'note',
  'transaction',
  'goal',
  'habit',
  'document',
] as const;
export type SearchableType = (typeof SEARCHABLE_TYPES)[number];

/** Transactions have their own search, which also matches categories and amounts. */
export type IndexedType = Exclude<SearchableType, 'transaction'>;

export function getRecencyKey({ updatedAt, id }: RecordMetadata): string {
  return updatedAt + id;
}

function joinLines(lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

const TITLE_FIELDS: SearchableFields<{ title: string } & RecordMetadata> = {
  getTitle: ({ title }) => title,
  getSortKey: getRecencyKey,
};

/** An allowlist: search reads no other type or field, so no password or document content. */
export const SEARCHABLE_FIELDS: { [Type in IndexedType]: SearchableFields<RecordOf<Type>> } = {
  task: {
    ...TITLE_FIELDS,
    getBody: ({ notes, checklist = [] }) =>
      joinLines([notes, ...checklist.map((step) => step.title)]),
    getSortKey: (task) => (task.status === 'done' ? '0' : '1') + getRecencyKey(task),
  },
  event: {
    getTitle: ({ title, isExclusion }) => (isExclusion ? '' : title),
    getBody: ({ location, notes, isExclusion }) =>
      isExclusion ? '' : joinLines([location, notes]),
    getSortKey: ({ startAt, id }) => `${startAt} ${id}`,
  },
  note: {
    ...TITLE_FIELDS,
    getBody: ({ body, tags }) => joinLines([body, formatTags(tags)]),
  },
  goal: TITLE_FIELDS,
  habit: TITLE_FIELDS,
  document: TITLE_FIELDS,
};
