import type { z } from 'zod';

export interface RecordMetadata {
  id: string;
  /** This and the other two times are ISO 8601 in UTC. */
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  versionId: string;
  /** Set on a conflict copy: the id of the record whose other version won. */
  conflictOfId?: string;
}

/** A stored record with the fields of `Schema`. */
export type RecordWith<Schema extends z.ZodType> = z.output<Schema> & RecordMetadata;

/** Everything the generic record path needs to know about one record type. */
export interface RecordDefinition<Schema extends z.ZodType> {
  /** Validates the fields. Its messages are shown to users. */
  schema: Schema;
  /**
   * Splits a large table, so that an edit replaces one small array. The result is part of the
   * storage key: it must depend on `fields` alone and contain no slash.
   */
  getPartition?: (fields: z.output<Schema>) => string;
  /** Whether Home can be shown before `partition` is loaded. */
  isLoadDeferred?: (partition: string, today: string) => boolean;
  /**
   * Keeps the record out of storage pages: because it is large, because an earlier version must not
   * outlive its edit, or because Home looks it up by id before its partition is loaded.
   */
  isStoredUnpaged?: (fields: z.output<Schema>) => boolean;
  /** The values that the id is derived from, for records that two devices can both create. */
  getIdentity?: (fields: z.output<Schema>) => string[] | null;
  getBlobKey?: (fields: z.output<Schema>) => string | null;
  keepsConflictCopies?: boolean;
}

export function defineRecord<Schema extends z.ZodType>(
  definition: RecordDefinition<Schema>,
): RecordDefinition<Schema> {
  return definition;
}
