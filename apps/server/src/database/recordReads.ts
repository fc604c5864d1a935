import { fillPlaceholders, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { ApiError } from '../errors';
import type { StoredEnvelope } from '../schemas/sync';
import { MIB, type SyncLimits } from '../sync/limits';
import { RECORD_TYPES, type RecordReference, type RecordType } from '../sync/recordTypes';
import type { Database, Executor } from './connection';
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
  ciphertext_base64: string | null;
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

const METADATA_COLUMNS = sql.raw(`id, created_at, updated_at, deleted_at, version_id,
  base_version_id, blob_key, original_record_id, server_updated_at`);

function convertRow(ownerId: string, row: RecordRow): StoredEnvelope {
  const record: StoredEnvelope = {
    id: row.id,
    type: row.type,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    versionId: row.version_id,
    baseVersionId: row.base_version_id,
    ciphertext: row.ciphertext_base64,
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

function selectOwnerRecords(type: RecordType, ownerId: string | Placeholder): SQL {
  return sql`select ${type}::text as type, ${METADATA_COLUMNS}, ciphertext
    from ${RECORD_TABLES[type]} where owner_id = ${ownerId}`;
}

/** Selects the oldest of `candidates` within both limits. */
function selectOldestRecords(
  candidates: SQL[],
  maxRecordCount: number | Placeholder,
  maxBytes: number | Placeholder,
): SQL {
  return sql`
    select type, ${METADATA_COLUMNS}, is_followed,
      replace(encode(ciphertext, 'base64'), chr(10), '') as ciphertext_base64
    from (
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
    order by server_updated_at`;
}

function convertPage(ownerId: string, rows: RecordRow[]): RecordPage {
  return {
    records: rows.map((row) => convertRow(ownerId, row)),
    hasMore: rows.at(-1)?.is_followed ?? false,
  };
}

/**
 * One statement, and therefore one snapshot, over every table. Each table's limit is a subquery
 * that the planner cannot evaluate, so it reads the index in order even with stale statistics.
 */
const PAGE_QUERY = new PgDialect().sqlToQuery(
  selectOldestRecords(
    RECORD_TYPES.map(
      (type) => sql`(${selectOwnerRecords(type, sql.placeholder('ownerId'))}
        and server_updated_at > ${sql.placeholder('since')}
        order by server_updated_at
        limit (select ${sql.placeholder('pageRecordCount')}::integer + 1))`,
    ),
    sql.placeholder('pageRecordCount'),
    sql.placeholder('pageBytes'),
  ),
);

export async function readRecordPage(
  database: Database,
  ownerId: string,
  since: number,
  limits: SyncLimits,
): Promise<RecordPage> {
  const { rows } = await database.$client.query<RecordRow>({
    name: 'read_record_page',
    text: PAGE_QUERY.sql,
    values: fillPlaceholders(PAGE_QUERY.params, { ownerId, since, ...limits }),
  });
  return convertPage(ownerId, rows);
}

export async function findRecords(
  executor: Executor,
  ownerId: string,
  references: RecordReference[],
): Promise<StoredEnvelope[]> {
  if (references.length === 0) return [];
  const candidates = [...new Set(references.map(({ type }) => type))].map((type) => {
    const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
    // One primary key lookup for each id; with stale statistics, `= any` scans all of the owner's rows.
    return sql`select stored.* from unnest(${sql.param(ids)}::uuid[]) as requested_id,
      lateral (${selectOwnerRecords(type, ownerId)} and id = requested_id limit 1) as stored`;
  });
  const { rows } = await executor.execute<RecordRow>(
    selectOldestRecords(candidates, references.length, MAX_LOOKUP_BYTES),
  );
  const page = convertPage(ownerId, rows);
  if (page.hasMore) {
    throw new ApiError(
      'payload_too_large',
      `The stored versions exceed ${MAX_LOOKUP_BYTES} bytes. Push fewer records.`,
    );
  }
  return page.records;
}
