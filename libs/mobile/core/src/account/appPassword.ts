import { getApiErrorCode, type ApiErrorCode } from '@daykeep/api-client';
import {
  adoptKeyBundle,
  publishKeyBundle,
  replaceKeyBundle,
  type LocalDatabase,
} from '../database';
import { createSecretKey, unwrapKeys, wrapKeys, type KeyBundle, type OwnerKeys } from '../keys';

export type AppPasswordOutcome =
  | 'saved'
  /** Another device set a password first. This device now uses that one. */
  | 'changedElsewhere'
  /** The server may or may not have stored the new password. The next sync settles it. */
  | 'unconfirmed'
  /** See `KeyBundleState`. */
  | 'codeRequired';

/** After these, the server may hold a bundle that this device has not seen. */
const INCONCLUSIVE_ERROR_CODES: (ApiErrorCode | null)[] = [
  'key_revision_conflict',
  'unreachable',
  'timeout',
  'unexpected_reply',
];

/** Rewraps `keys`, which the current password opened. A rejection leaves the password unchanged. */
export function changeAppPassword(
  database: LocalDatabase,
  keys: OwnerKeys,
  newPassword: string,
): Promise<AppPasswordOutcome> {
  // A sync may have replaced the vault key since `keys` were unwrapped.
  if (keys.vaultKey.id !== database.keys.get().bundle.vaultKeyId) {
    return Promise.resolve('changedElsewhere');
  }
  return saveAppPassword(database, keys, newPassword);
}

/** Replaces a forgotten password and, with it, the vault key. An account needs a fresh `code`. */
export function resetAppPassword(
  database: LocalDatabase,
  newPassword: string,
  code?: string,
): Promise<AppPasswordOutcome> {
  const keys = { syncKey: database.syncKey, vaultKey: createSecretKey(database.crypto) };
  return saveAppPassword(database, keys, newPassword, code);
}

async function saveAppPassword(
  database: LocalDatabase,
  keys: OwnerKeys,
  newPassword: string,
  code?: string,
): Promise<AppPasswordOutcome> {
  const currentBundle = database.keys.get().bundle;
  const bundle = await wrapKeys(database.crypto, keys, newPassword, currentBundle.revision + 1);
  if (database.syncSettings.get().account) {
    const outcome = await uploadKeyBundle(database, bundle, newPassword, code);
    if (outcome) return outcome;
  }
  database.keys.update(replaceKeyBundle(database.keys.get(), bundle));
  return 'saved';
}

/** Resolves to null when the server accepted `bundle`. */
async function uploadKeyBundle(
  database: LocalDatabase,
  bundle: KeyBundle,
  newPassword: string,
  code: string | undefined,
): Promise<AppPasswordOutcome | null> {
  /** A later bundle that `newPassword` opens is an upload of this device whose reply was lost. */
  async function getOutcomeOf(serverBundle: KeyBundle | null): Promise<AppPasswordOutcome | null> {
    if (!serverBundle) return null;
    const wasAdopted = adoptKeyBundle(database, serverBundle);
    const storedBundle = database.keys.get().bundle;
    if (!wasAdopted && storedBundle.revision < bundle.revision) return null;
    const keys = await unwrapKeys(database.crypto, storedBundle, newPassword);
    return keys ? 'saved' : 'changedElsewhere';
  }

  const serverBundle = await database.api.getKeyBundle();
  const earlierOutcome = await getOutcomeOf(serverBundle);
  if (earlierOutcome) return earlierOutcome;
  if (serverBundle && serverBundle.vaultKeyId !== bundle.vaultKeyId && !code) return 'codeRequired';
  try {
    await publishKeyBundle(database, bundle, serverBundle?.revision ?? 0, code);
    return null;
  } catch (error) {
    if (!INCONCLUSIVE_ERROR_CODES.includes(getApiErrorCode(error))) throw error;
    const latestBundle = await database.api.getKeyBundle().catch(() => null);
    return (await getOutcomeOf(latestBundle)) ?? 'unconfirmed';
  }
}
