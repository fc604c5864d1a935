import { isKeyBundleAuthentic } from '../keys';
import type { LocalDatabase } from './LocalDatabase';

/** Takes the server's bundle when it is newer and authentic, as after a password change. */
export async function refreshKeyBundle(
  { api, keys, crypto, syncKey }: LocalDatabase,
  serverRevision: number,
): Promise<void> {
  if (serverRevision <= keys.get().bundle.revision) return;
  const serverBundle = await api.getKeyBundle();
  const { bundle, replacedBundles } = keys.get();
  if (!serverBundle || serverBundle.revision <= bundle.revision) return;
  if (!isKeyBundleAuthentic(crypto, syncKey, serverBundle)) return;
  const hasNewVaultKey = serverBundle.vaultKeyId !== bundle.vaultKeyId;
  keys.update({
    bundle: serverBundle,
    replacedBundles: hasNewVaultKey ? [...replacedBundles, bundle] : replacedBundles,
  });
}
