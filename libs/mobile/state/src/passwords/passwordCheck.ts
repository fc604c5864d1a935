import { forEachInSlices, SHORT_SLICE_DURATION_MS } from '@daykeep/core/scheduling';
import { groupBy } from '@daykeep/domain/collections';
import { getEntryStrength, type DecryptedEntry } from './decryptedEntries';

export interface PasswordCheck {
  weakEntries: DecryptedEntry[];
  /** Each group holds two or more entries that share a password. */
  reusedGroups: DecryptedEntry[][];
}

/** Keeps the order of `entries`. */
export async function checkPasswords(entries: DecryptedEntry[]): Promise<PasswordCheck> {
  // A conflict copy is the same account as its original, so it is no case of reuse.
  const checkedEntries = entries.filter(
    ({ record, content }) => content.password && !record.conflictOfId,
  );
  await forEachInSlices(checkedEntries, getEntryStrength, undefined, SHORT_SLICE_DURATION_MS);
  const groups = [...groupBy(checkedEntries, ({ content }) => content.password).values()];
  return {
    weakEntries: checkedEntries.filter((entry) => getEntryStrength(entry) === 'weak'),
    reusedGroups: groups.filter((group) => group.length > 1),
  };
}

/** Returns how many other entries have the password of the entry with `entryId`. */
export function countPasswordReuses({ reusedGroups }: PasswordCheck, entryId: string): number {
  const group = reusedGroups.find((entries) => entries.some(({ record }) => record.id === entryId));
  return group ? group.length - 1 : 0;
}
