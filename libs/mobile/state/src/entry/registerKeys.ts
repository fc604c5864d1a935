import { getApiErrorCode } from '@daykeep/api-client';
import { createSignInApi, type SignIn } from '@daykeep/core/database';
import { unwrapKeys, wrapKeys, type KeyBundle, type OwnerKeys } from '@daykeep/core/keys';
import type { PlatformServices } from '@daykeep/core/platform';

const FIRST_REVISION = 1;

export interface KeyRegistration {
  bundle: KeyBundle;
  /** Null when the account got `bundle` first, under another app password. */
  keys: OwnerKeys | null;
}

/** Wraps `newKeys` and, with a sign-in, stores them as the account's first bundle. */
export async function registerKeys(
  services: PlatformServices,
  signIn: SignIn | null,
  newKeys: OwnerKeys,
  appPassword: string,
): Promise<KeyRegistration> {
  const bundle = await wrapKeys(services.crypto, newKeys, appPassword, FIRST_REVISION);
  if (!signIn) return { bundle, keys: newKeys };

  const api = createSignInApi(services, signIn);
  try {
    await api.putKeyBundle(bundle);
    return { bundle, keys: newKeys };
  } catch (error) {
    if (getApiErrorCode(error) !== 'key_revision_conflict') throw error;
    // Another device was first, or the reply to this device's earlier request was lost.
    const accountBundle = await api.getKeyBundle();
    if (!accountBundle) throw error;
    const keys = await unwrapKeys(services.crypto, accountBundle, appPassword);
    return { bundle: accountBundle, keys };
  }
}
