import type { KeyBundle } from '@daykeep/api-client';
import type { Argon2Parameters, CryptoService } from '../platform';

export type { KeyBundle };

export const MIN_APP_PASSWORD_LENGTH = 12;

const KEY_LENGTH = 32;
const SALT_LENGTH = 16;
const KDF_FLOOR: Argon2Parameters = { memoryKib: 65_536, passes: 5, parallelism: 1 };
const KDF_CEILING: Argon2Parameters = { memoryKib: 524_288, passes: 20, parallelism: 4 };

export interface SecretKey {
  id: string;
  bytes: Uint8Array;
}

export interface OwnerKeys {
  syncKey: SecretKey;
  vaultKey: SecretKey;
}

export function createSecretKey(crypto: CryptoService): SecretKey {
  return { id: crypto.createUuid(), bytes: crypto.getRandomBytes(KEY_LENGTH) };
}

export function createOwnerKeys(crypto: CryptoService): OwnerKeys {
  return { syncKey: createSecretKey(crypto), vaultKey: createSecretKey(crypto) };
}

/** Wraps `keys` under `appPassword` with a new salt. */
export async function wrapKeys(
  crypto: CryptoService,
  keys: OwnerKeys,
  appPassword: string,
  revision: number,
): Promise<KeyBundle> {
  const kdf = { salt: crypto.toText(crypto.getRandomBytes(SALT_LENGTH), 'base64'), ...KDF_FLOOR };
  const wrappingKey = await deriveWrappingKey(crypto, appPassword, kdf);
  const wrapKey = (purpose: keyof OwnerKeys): string => {
    const { id, bytes } = keys[purpose];
    const associatedData = getAssociatedData(crypto, purpose, id);
    return crypto.toText(crypto.encrypt(wrappingKey, bytes, associatedData), 'base64');
  };
  return signKeyBundle(crypto, keys.syncKey, {
    syncKeyId: keys.syncKey.id,
    vaultKeyId: keys.vaultKey.id,
    revision,
    kdf,
    wrappedSyncKey: wrapKey('syncKey'),
    wrappedVaultKey: wrapKey('vaultKey'),
  });
}

/** Resolves to null when `appPassword` is wrong. Rejects when the bundle itself is invalid. */
export async function unwrapKeys(
  crypto: CryptoService,
  bundle: KeyBundle,
  appPassword: string,
): Promise<OwnerKeys | null> {
  const wrappingKey = await deriveWrappingKey(crypto, appPassword, bundle.kdf);
  const unwrapKey = (purpose: keyof OwnerKeys, id: string, wrappedKey: string): SecretKey => {
    const associatedData = getAssociatedData(crypto, purpose, id);
    const bytes = crypto.decrypt(wrappingKey, crypto.toBytes(wrappedKey, 'base64'), associatedData);
    return { id, bytes };
  };
  let syncKey: SecretKey;
  try {
    syncKey = unwrapKey('syncKey', bundle.syncKeyId, bundle.wrappedSyncKey);
  } catch {
    return null;
  }
  if (!isKeyBundleAuthentic(crypto, syncKey, bundle)) throw new Error('key bundle MAC is invalid');
  return { syncKey, vaultKey: unwrapKey('vaultKey', bundle.vaultKeyId, bundle.wrappedVaultKey) };
}

export function signKeyBundle(
  crypto: CryptoService,
  syncKey: SecretKey,
  bundle: Omit<KeyBundle, 'mac'>,
): KeyBundle {
  return { ...bundle, mac: crypto.toText(computeBundleMac(crypto, syncKey, bundle), 'base64') };
}

export function isKeyBundleAuthentic(
  crypto: CryptoService,
  syncKey: SecretKey,
  bundle: KeyBundle,
): boolean {
  const expectedMac = computeBundleMac(crypto, syncKey, bundle);
  return crypto.areBytesEqual(expectedMac, crypto.toBytes(bundle.mac, 'base64'));
}

function computeBundleMac(
  crypto: CryptoService,
  syncKey: SecretKey,
  bundle: Omit<KeyBundle, 'mac'>,
): Uint8Array {
  const { salt, memoryKib, passes, parallelism } = bundle.kdf;
  const message = JSON.stringify([
    bundle.syncKeyId,
    bundle.vaultKeyId,
    bundle.revision,
    [salt, memoryKib, passes, parallelism],
    bundle.wrappedSyncKey,
    bundle.wrappedVaultKey,
  ]);
  const macKey = crypto.deriveSubkey(syncKey.bytes, 'daykeep/key-bundle-mac');
  return crypto.computeHmac(macKey, crypto.toBytes(message, 'utf8'));
}

async function deriveWrappingKey(
  crypto: CryptoService,
  appPassword: string,
  { salt, ...parameters }: KeyBundle['kdf'],
): Promise<Uint8Array> {
  for (const name of ['memoryKib', 'passes', 'parallelism'] as const) {
    const isInRange = parameters[name] >= KDF_FLOOR[name] && parameters[name] <= KDF_CEILING[name];
    if (!isInRange) throw new Error(`kdf.${name} ${parameters[name]} is outside the allowed range`);
  }
  const passwordBytes = crypto.toBytes(appPassword.normalize('NFKC'), 'utf8');
  return crypto.derivePasswordKey(passwordBytes, crypto.toBytes(salt, 'base64'), parameters);
}

function getAssociatedData(
  crypto: CryptoService,
  purpose: keyof OwnerKeys,
  keyId: string,
): Uint8Array {
  return crypto.toBytes(`daykeep/wrapped-key/1/${purpose}/${keyId}`, 'utf8');
}
