import type { SecretKey } from '@daykeep/core/keys';
import type { CryptoService } from '@daykeep/core/platform';
import {
  forEachInSlices,
  SHORT_SLICE_DURATION_MS,
  yieldToEventLoop,
} from '@daykeep/core/scheduling';
import { groupBy } from '@daykeep/domain/collections';
import type { PasswordEntry } from '@daykeep/domain/passwords';
import { compareText, matchesSearchTerms, splitSearchTerms } from '@daykeep/domain/text';
import { memoizeByIdentity } from '../records';
import { decryptPasswordEntry, type DecryptedEntry } from './decryptedEntries';

export interface PasswordList {
  /** Ordered by title. Entries under a replaced vault key are left out. */
  entries: DecryptedEntry[];
  weakEntries: DecryptedEntry[];
  /** Each group holds two or more entries that share a password. */
  reusedGroups: DecryptedEntry[][];
}

// Keyed weakly by the vault key, so the plaintext is released together with the key.
const getListCache = memoizeByIdentity<SecretKey, WeakMap<readonly PasswordEntry[], PasswordList>>(
  () => new WeakMap(),
);

/** Returns null until `loadPasswordList` has finished for the same `vaultKey` and `records`. */
export function getLoadedPasswordList(
  vaultKey: SecretKey,
  records: readonly PasswordEntry[],
): PasswordList | null {
  return getListCache(vaultKey).get(records) ?? null;
}

export async function loadPasswordList(
  crypto: CryptoService,
  vaultKey: SecretKey,
  records: readonly PasswordEntry[],
): Promise<PasswordList> {
  const list =
    getLoadedPasswordList(vaultKey, records) ??
    (await createPasswordList(crypto, vaultKey, records));
  getListCache(vaultKey).set(records, list);
  return list;
}

async function createPasswordList(
  crypto: CryptoService,
  vaultKey: SecretKey,
  records: readonly PasswordEntry[],
): Promise<PasswordList> {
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
  await yieldToEventLoop();
  entries.sort((left, right) => compareText(left.searchText, right.searchText));
  // A conflict copy is the same account as its original, so it is no case of reuse.
  const checkedEntries = entries.filter(
    ({ record, content }) => content.password && !record.conflictOfId,
  );
  return {
    entries,
    weakEntries: checkedEntries.filter(({ strength }) => strength === 'weak'),
    reusedGroups: groupByPassword(checkedEntries).filter((group) => group.length > 1),
  };
}

function groupByPassword(entries: DecryptedEntry[]): DecryptedEntry[][] {
  return [...groupBy(entries, ({ content }) => content.password).values()];
}

/** Returns how many other entries have the password of the entry with `entryId`. */
export function countPasswordReuses({ reusedGroups }: PasswordList, entryId: string): number {
  const group = reusedGroups.find((entries) => entries.some(({ record }) => record.id === entryId));
  return group ? group.length - 1 : 0;
}

export function filterPasswordEntries(entries: DecryptedEntry[], query: string): DecryptedEntry[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return entries;
  return entries.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
}
