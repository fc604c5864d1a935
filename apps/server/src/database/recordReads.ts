import { sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../errors';
import type { StoredEnvelope } from '../schemas/sync';
import { MIB, type SyncLimits } from '../sync/limits';
import { RECORD_TYPES, type RecordReference, type RecordType } from '../sync/recordTypes';
import type { Executor } from './connection';
import { RECORD_TABLES } from './recordTables';

/** Bounds the memory of a small push that names many large stored records. */
const MAX_LOOKUP_BYTES = 64 * MIB;

type RecordRow = {
  type: RecordType;
  id: string;
  created_at: string;
  updated_at: string;
  deleted_at: string | null;
  version_id: string;
  base_version_id: string | null;
  ciphertext: Buffer | null;
  blob_key: string | null;
  original_record_id: string | null;
  server_updated_at: string;
  /** Whether another candidate row comes after this one. */
  is_followed: boolean;
};

export interface RecordPage {
  records: StoredEnvelope[];
  hasMore: boolean;
}

const RECORD_COLUMNS = sql.raw(`id, created_at, updated_at, deleted_at, version_id,
  base_version_id, ciphertext, blob_key, original_record_id, server_updated_at`);

function convertRow(ownerId: string, row: RecordRow): StoredEnvelope {
  const record: StoredEnvelope = {
    id: row.id,
    type: row.type,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    versionId: row.version_id,
    baseVersionId: row.base_version_id,
    ciphertext: row.ciphertext?.toString('base64') ?? null,
    ownerId,
    serverUpdatedAt: Number(row.server_updated_at),
  };
  if (row.blob_key) record.blobKey = row.blob_key;
  if (row.original_record_id) record.originalRecordId = row.original_record_id;
  return record;
}

export function joinUnion(queries: SQL[]): SQL {
  return sql.join(queries, sql` union all `);
}

function selectOwnerRecords(type: RecordType, ownerId: string): SQL {
  return sql`select ${type}::text as type, ${RECORD_COLUMNS}
    from ${RECORD_TABLES[type]} where owner_id = ${ownerId}`;
}

/** Reads the oldest of `candidates`, in one statement and therefore one snapshot. */
async function readOldestRecords(
  executor: Executor,
  ownerId: string,
  candidates: SQL[],
  maxRecordCount: number,
  maxBytes: number,
): Promise<RecordPage> {
  const { rows } = await executor.execute<RecordRow>(sql`
    select type, ${RECORD_COLUMNS}, is_followed from (
      select *,
        sum(octet_length(ciphertext)) over preceding_rows as preceding_bytes,
        lead(true, 1, false) over preceding_rows as is_followed
      from (${joinUnion(candidates)}) as candidates
      window preceding_rows as (
        order by server_updated_at rows between unbounded preceding and 1 preceding
      )
      order by server_updated_at
      limit ${maxRecordCount}
    ) as page
    where coalesce(preceding_bytes, 0) < ${maxBytes}
    order by server_updated_at`);
  return {
    records: rows.map((row) => convertRow(ownerId, row)),
    hasMore: rows.at(-1)?.is_followed ?? false,
  };
}

export function readRecordPage(
  executor: Executor,
  ownerId: string,
  since: number,
  limits: SyncLimits,
): Promise<RecordPage> {
  const candidates = RECORD_TYPES.map(
    (type) => sql`(${selectOwnerRecords(type, ownerId)} and server_updated_at > ${since}
      order by server_updated_at limit ${limits.pageRecordCount + 1})`,
  );
  return readOldestRecords(executor, ownerId, candidates, limits.pageRecordCount, limits.pageBytes);
}

export async function findRecords(
  executor: Executor,
  ownerId: string,
  references: RecordReference[],
): Promise<StoredEnvelope[]> {
  if (references.length === 0) return [];
  const candidates = [...new Set(references.map(({ type }) => type))].map((type) => {
    const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
    return sql`${selectOwnerRecords(type, ownerId)} and id = any(${sql.param(ids)}::uuid[])`;
  });
  const page = await readOldestRecords(
    executor,
    ownerId,
    candidates,
    references.length,
    MAX_LOOKUP_BYTES,
  );
  if (page.hasMore) {
    throw new ApiError(
      'payload_too_large',
      `The stored versions exceed ${MAX_LOOKUP_BYTES} bytes. Push fewer records.`,
    );
  }
  return page.records;
}
