import { isKeyBundleAuthentic, signKeyBundle, type KeyBundle } from '../keys';
import type { LocalDatabase, StoredKeys } from './LocalDatabase';

/** `codeRequired`: a restored server holds an earlier vault key, and replacing it takes a code. */
export type KeyBundleState = 'current' | 'codeRequired';

/** Keeps the previous bundle when `bundle` has another vault key, so its ciphertext stays usable. */
export function replaceKeyBundle(previous: StoredKeys, bundle: KeyBundle): StoredKeys {
  const replacedBundles = [...previous.replacedBundles, previous.bundle].filter(
    ({ vaultKeyId }) => vaultKeyId !== bundle.vaultKeyId,
  );
  return { bundle, replacedBundles };
}

/** Takes `serverBundle` if it is authentic and follows the device's. Returns whether it did. */
export function adoptKeyBundle(
  { keys, crypto, syncKey }: LocalDatabase,
  serverBundle: KeyBundle,
): boolean {
  const { bundle } = keys.get();
  // After a server restore, two different bundles can have one revision. The server's then wins.
  if (serverBundle.revision < bundle.revision || serverBundle.mac === bundle.mac) return false;
  if (!isKeyBundleAuthentic(crypto, syncKey, serverBundle)) return false;
  keys.update(replaceKeyBundle(keys.get(), serverBundle));
  return true;
}

/**
 * Uploads `bundle` once for each revision after `serverRevision`. The server takes only the next
 * revision, and other devices ignore one below their own.
 */
export async function publishKeyBundle(
  { api, crypto, syncKey }: LocalDatabase,
  bundle: KeyBundle,
  serverRevision: number,
  code?: string,
): Promise<void> {
  for (let revision = serverRevision + 1; revision <= bundle.revision; revision++) {
    await api.putKeyBundle(signKeyBundle(crypto, syncKey, { ...bundle, revision }), code);
  }
}

/** Takes the server's bundle after a password change elsewhere, or updates a restored server's. */
export async function refreshKeyBundle(
  database: LocalDatabase,
  code?: string,
): Promise<KeyBundleState> {
  const serverBundle = await database.api.getKeyBundle();
  if (serverBundle) adoptKeyBundle(database, serverBundle);
  const { bundle } = database.keys.get();
  const serverRevision = serverBundle?.revision ?? 0;
  if (serverRevision >= bundle.revision) return 'current';
  if (serverBundle && serverBundle.vaultKeyId !== bundle.vaultKeyId && !code) return 'codeRequired';
  await publishKeyBundle(database, bundle, serverRevision, code);
  return 'current';
}
