import { eq, getTableColumns, sql, type SQL, type WithSubquery } from 'drizzle-orm';
import type { StoredEnvelope } from '../schemas/sync';
import type { PushPlan } from '../sync/planPush';
import type { RecordType } from '../sync/recordTypes';
import type { Executor } from './connection';
import { RECORD_TABLES } from './recordTables';
import { owners } from './tables';

const REPLACED_COLUMNS = Object.fromEntries(
  Object.entries(getTableColumns(RECORD_TABLES.note))
    .filter(([field]) => field !== 'ownerId' && field !== 'id')
    .map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`]),
);

/** Sends one array for each column, in the table's column order. */
function selectFromArrays(ownerId: string, records: StoredEnvelope[]): SQL {
  const getColumn = (field: keyof StoredEnvelope): SQL =>
    sql`${sql.param(records.map((record) => record[field] ?? null))}`;
  return sql`
    select ${ownerId}::uuid, id, created_at, updated_at, deleted_at, version_id, base_version_id,
      decode(ciphertext, 'base64'), blob_key, original_record_id, server_updated_at
    from unnest(
      ${getColumn('id')}::uuid[],
      ${getColumn('createdAt')}::text[],
      ${getColumn('updatedAt')}::text[],
      ${getColumn('deletedAt')}::text[],
      ${getColumn('versionId')}::uuid[],
      ${getColumn('baseVersionId')}::uuid[],
      ${getColumn('ciphertext')}::text[],
      ${getColumn('blobKey')}::uuid[],
      ${getColumn('originalRecordId')}::uuid[],
      ${getColumn('serverUpdatedAt')}::bigint[]
    ) as pushed (id, created_at, updated_at, deleted_at, version_id, base_version_id,
      ciphertext, blob_key, original_record_id, server_updated_at)`;
}

function buildUpsert(
  executor: Executor,
  ownerId: string,
  type: RecordType,
  records: StoredEnvelope[],
): WithSubquery {
  const table = RECORD_TABLES[type];
  return executor.$with(`${type}_upsert`).as(
    executor
      .insert(table)
      .select(selectFromArrays(ownerId, records))
      .onConflictDoUpdate({ target: [table.ownerId, table.id], set: REPLACED_COLUMNS }),
  );
}

/** Writes every table's rows and the owner's counters in one statement. */
export async function writePushPlan(
  transaction: Executor,
  ownerId: string,
  plan: PushPlan,
): Promise<void> {
  if (plan.writes.size === 0) return;
  const records = [...plan.writes.values()];
  const upserts = [...new Set(records.map(({ type }) => type))].map((type) =>
    buildUpsert(
      transaction,
      ownerId,
      type,
      records.filter((record) => record.type === type),
    ),
  );
  await transaction
    .with(...upserts)
    .update(owners)
    .set({ lastServerUpdatedAt: plan.lastServerUpdatedAt, storageBytes: plan.storageBytes })
    .where(eq(owners.id, ownerId));
}

export async function deleteOwnerRecords(transaction: Executor, ownerId: string): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await transaction.delete(table).where(eq(table.ownerId, ownerId));
  }
}
