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
  /** Orders the list. */
  normalizedTitle: string;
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
  let entry = cache.get(record);
  if (entry === undefined) {
    const content = decryptContent(crypto, vaultKey, record);
    entry = content && { record, content, normalizedTitle: normalizeSearchText(content.title) };
    cache.set(record, entry);
  }
  return entry;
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

// The list's first frame needs neither of these. Each result is released with its entry.

/** Null for an entry without a password. */
export const getEntryStrength = memoizeByIdentity(
  ({ content: { title, username, password } }: DecryptedEntry): PasswordStrength | null =>
    password ? ratePasswordStrength(password, `${title} ${username}`) : null,
);

/** The normalized title, username and site. */
export const getEntrySearchText = memoizeByIdentity(
  ({ content: { title, username, site } }: DecryptedEntry): string =>
    normalizeSearchText(`${title}\n${username}\n${getSiteHost(site) ?? site}`),
);
