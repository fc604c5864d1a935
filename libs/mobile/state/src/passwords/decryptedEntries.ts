import { decryptVaultText, type SecretKey } from '@daykeep/core/keys';
import type { CryptoService } from '@daykeep/core/platform';
import {
  getSiteHost,
  ratePasswordStrength,
  type PasswordContent,
  type PasswordEntry,
  type PasswordStrength,
} from '@daykeep/domain/passwords';
import { normalizeSearchText } from '@daykeep/domain/text';
import { memoizeByIdentity } from '../records';

/** Holds plaintext, so it must never enter Redux or navigation params. */
export interface DecryptedEntry {
  record: PasswordEntry;
  content: PasswordContent;
  siteHost: string | null;
  /** Null for an entry without a password. */
  strength: PasswordStrength | null;
  /** The normalized title, username and site. It also orders the list. */
  searchText: string;
}

// Keyed weakly by the vault key, so the plaintext is released together with the key.
const getCache = memoizeByIdentity<SecretKey, WeakMap<PasswordEntry, DecryptedEntry | null>>(
  () => new WeakMap(),
);

/** Returns null when `record` was not encrypted with `vaultKey`. */
export function decryptPasswordEntry(
  crypto: CryptoService,
  vaultKey: SecretKey,
  record: PasswordEntry,
): DecryptedEntry | null {
  const cache = getCache(vaultKey);
  if (!cache.has(record)) {
    const content = decryptContent(crypto, vaultKey, record);
    cache.set(record, content && describeEntry(record, content));
  }
  return cache.get(record) ?? null;
}

function decryptContent(
  crypto: CryptoService,
  vaultKey: SecretKey,
  { passwordCipher }: PasswordEntry,
): PasswordContent | null {
  try {
    return JSON.parse(decryptVaultText(crypto, vaultKey, passwordCipher));
  } catch {
    return null;
  }
}

function describeEntry(record: PasswordEntry, content: PasswordContent): DecryptedEntry {
  const { title, username, password, site } = content;
  const siteHost = getSiteHost(site);
  return {
    record,
    content,
    siteHost,
    strength: password ? ratePasswordStrength(password, `${title} ${username}`) : null,
    searchText: normalizeSearchText(`${title}\n${username}\n${siteHost ?? site}`),
  };
}
