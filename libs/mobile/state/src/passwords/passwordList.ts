import type { SecretKey } from '@daykeep/core/keys';
import type { CryptoService } from '@daykeep/core/platform';
import { forEachInSlices, SHORT_SLICE_DURATION_MS } from '@daykeep/core/scheduling';
import type { PasswordEntry } from '@daykeep/domain/passwords';
import { compareText, matchesSearchTerms, splitSearchTerms } from '@daykeep/domain/text';
import { decryptPasswordEntry, getEntrySearchText, type DecryptedEntry } from './decryptedEntries';

function compareEntries(left: DecryptedEntry, right: DecryptedEntry): number {
  return (
    compareText(left.normalizedTitle, right.normalizedTitle) ||
    compareText(getEntrySearchText(left), getEntrySearchText(right))
  );
}

/** Ordered by title. Entries under a replaced vault key are left out. */
export async function loadPasswordEntries(
  crypto: CryptoService,
  vaultKey: SecretKey,
  records: readonly PasswordEntry[],
): Promise<DecryptedEntry[]> {
  const entries: DecryptedEntry[] = [];
  await forEachInSlices(
    records,
    (record) => {
      const entry = decryptPasswordEntry(crypto, vaultKey, record);
      if (entry) entries.push(entry);
    },
    undefined,
    SHORT_SLICE_DURATION_MS,
  );
  return entries.sort(compareEntries);
}

/** Normalizes the text of `entries` in time slices, so that the first keystroke does not have to. */
export function preparePasswordSearch(entries: DecryptedEntry[]): Promise<void> {
  return forEachInSlices(entries, getEntrySearchText, undefined, SHORT_SLICE_DURATION_MS);
}

export function filterPasswordEntries(entries: DecryptedEntry[], query: string): DecryptedEntry[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return entries;
  return entries.filter((entry) => matchesSearchTerms(getEntrySearchText(entry), terms));
}
