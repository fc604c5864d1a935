import { replaceKeyBundle, type Owner } from '../database/owners';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { KeyBundle } from '../schemas/keys';
import { requireFreshCode } from './signInCodes';

function createRevisionError(): ApiError {
  return new ApiError('key_revision_conflict', 'revision must be the stored revision plus 1.');
}

export function getKeyBundle(owner: Owner): KeyBundle {
  if (!owner.keyBundle) throw new ApiError('keys_not_found', 'The account has no key bundle.');
  return owner.keyBundle;
}

export async function saveKeyBundle(
  dependencies: Dependencies,
  owner: Owner,
  bundle: KeyBundle,
  code: string | undefined,
): Promise<void> {
  const stored = owner.keyBundle;
  // Checked before the code, so that a stale request does not use the code up.
  if (bundle.revision !== (stored?.revision ?? 0) + 1) throw createRevisionError();
  if (stored && bundle.syncKeyId !== stored.syncKeyId) {
    throw new ApiError('sync_key_mismatch', 'syncKeyId cannot change.');
  }
  if (stored && bundle.vaultKeyId !== stored.vaultKeyId) {
    await requireFreshCode(dependencies, owner, code);
  }
  const isReplaced = await replaceKeyBundle(dependencies.database, owner.id, bundle);
  if (!isReplaced) throw createRevisionError();
}
