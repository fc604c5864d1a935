import { deleteAssistantUsage } from '../database/assistantUsage';
import { discardStoredBlobs } from '../database/blobs';
import { runTransaction } from '../database/connection';
import { lockActiveOwner, markOwnerDeleted, type Owner } from '../database/owners';
import { deleteOwnerRecords } from '../database/recordWrites';
import type { Dependencies } from '../dependencies';
import { removeDiscardedBlobs } from './media';
import { requireFreshCode } from './signInCodes';

/** Keeps only the owner id and the hashed refresh tokens, to answer other devices with 410. */
export async function deleteAccount(
  dependencies: Dependencies,
  owner: Owner,
  code: string | undefined,
): Promise<void> {
  await requireFreshCode(dependencies, owner, code);
  await runTransaction(dependencies.database, async (transaction) => {
    await lockActiveOwner(transaction, owner.id);
    await deleteOwnerRecords(transaction, owner.id);
    await discardStoredBlobs(transaction, owner.id);
    await deleteAssistantUsage(transaction, owner.id);
    await markOwnerDeleted(transaction, owner.id);
  });
  await removeDiscardedBlobs(dependencies, owner.id);
}
