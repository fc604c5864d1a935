import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { ApiError } from '../errors';
import type { KeyBundle } from '../schemas/keys';
import type { Executor } from './connection';
import { currentSyncEpoch, ensureSyncEpoch } from './syncEpoch';
import { owners } from './tables';

type OwnerRow = typeof owners.$inferSelect;
type ActiveOwnerRow = OwnerRow & { email: string };

/** The signed-in owner, as read at the start of the request. */
export type Owner = ActiveOwnerRow & { syncEpoch: string };

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'The account has been deleted.');
}

function requireActiveOwner<Row extends OwnerRow>(row: Row | undefined): Row & ActiveOwnerRow {
  // A missing row means a restore from before the account existed, not a deletion.
  if (!row) throw new ApiError('unauthorized', 'The account is unknown.');
  if (row.email === null) throw createAccountDeletedError();
  return { ...row, email: row.email };
}

/** Every authorized request reads its owner, so the statement is prepared once. */
export function prepareOwnerQuery(executor: Executor): (ownerId: string) => Promise<Owner> {
  const query = executor
    .select({ ...getTableColumns(owners), syncEpoch: currentSyncEpoch })
    .from(owners)
    .where(eq(owners.id, sql.placeholder('ownerId')))
    .prepare('get_owner');
  return async (ownerId) => {
    const [row] = await query.execute({ ownerId });
    const owner = requireActiveOwner(row);
    return { ...owner, syncEpoch: owner.syncEpoch ?? (await ensureSyncEpoch(executor)) };
  };
}

/** Serializes every write to one owner's records and blobs, across instances. */
export async function lockOwner(
  transaction: Executor,
  ownerId: string,
): Promise<OwnerRow | undefined> {
  const [row] = await transaction
    .select()
    .from(owners)
    .where(eq(owners.id, ownerId))
    .for('no key update');
  return row;
}

export async function lockActiveOwner(
  transaction: Executor,
  ownerId: string,
): Promise<ActiveOwnerRow> {
  return requireActiveOwner(await lockOwner(transaction, ownerId));
}

/** Returns the id of the account with this address, creating it if needed. */
export async function upsertOwner(executor: Executor, email: string): Promise<string> {
  const [row] = await executor
    .insert(owners)
    .values({ email })
    .onConflictDoUpdate({ target: owners.email, set: { email } })
    .returning({ id: owners.id });
  if (!row) throw new Error('The owners upsert returned no row');
  return row.id;
}

/** Returns false unless the stored revision directly precedes the bundle's. */
export async function replaceKeyBundle(
  executor: Executor,
  ownerId: string,
  keyBundle: KeyBundle,
): Promise<boolean> {
  const storedRevision = sql`coalesce((${owners.keyBundle} ->> 'revision')::integer, 0)`;
  const { rowCount } = await executor
    .update(owners)
    .set({ keyBundle })
    .where(
      and(
        eq(owners.id, ownerId),
        isNotNull(owners.email),
        eq(storedRevision, keyBundle.revision - 1),
      ),
    );
  return rowCount === 1;
}

export async function addStorageBytes(
  executor: Executor,
  ownerId: string,
  byteCount: number,
): Promise<void> {
  await executor
    .update(owners)
    .set({ storageBytes: sql`${owners.storageBytes} + ${byteCount}` })
    .where(eq(owners.id, ownerId));
}

export async function markOwnerDeleted(executor: Executor, ownerId: string): Promise<void> {
  await executor
    .update(owners)
    .set({ email: null, keyBundle: null, lastServerUpdatedAt: 0, storageBytes: 0 })
    .where(eq(owners.id, ownerId));
}
