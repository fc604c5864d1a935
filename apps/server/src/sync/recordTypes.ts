export const RECORD_TYPES = [
  'profile',
  'project',
  'task',
  'event',
  'account',
  'transaction',
  'category',
  'budget',
  'bill',
  'billSkip',
  'folder',
  'document',
  'passwordEntry',
  'note',
  'goal',
  'goalEntry',
  'habit',
  'habitCheck',
  'assistantMessage',
  'notification',
] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

/** Types whose losing version in a conflict is kept as a copy. */
export const CONFLICT_COPY_TYPES: readonly RecordType[] = ['note', 'passwordEntry', 'document'];

export interface RecordReference {
  type: RecordType;
  id: string;
}

export function getRecordKey({ type, id }: RecordReference): string {
  return `${type}:${id}`;
}
