import { groupBy } from '../collections';
import type { Note } from './records';

export interface NoteGroups {
  /** Each note that has conflict copies, followed by them, and the copies of deleted notes. */
  conflicted: readonly Note[];
  pinned: readonly Note[];
  others: readonly Note[];
}

/** Keeps the order of `notes` within each group. */
export function groupNotes(notes: readonly Note[]): NoteGroups {
  const copies = notes.filter((note) => note.conflictOfId);
  const conflictsByOriginalId = groupBy(copies, (copy) => copy.conflictOfId as string);
  // Conflicts are rare, and a lookup for each of 5,000 notes is half of a save on Hermes.
  const hasConflicts = conflictsByOriginalId.size > 0;
  const pinned: Note[] = [];
  const others: Note[] = [];
  notes.forEach((note) => {
    if (hasConflicts && note.conflictOfId) return;
    const versions = hasConflicts && conflictsByOriginalId.get(note.id);
    if (versions) versions.unshift(note);
    else if (note.pinned) pinned.push(note);
    else others.push(note);
  });
  return { conflicted: [...conflictsByOriginalId.values()].flat(), pinned, others };
}
