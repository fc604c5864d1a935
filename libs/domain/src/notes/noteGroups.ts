import type { Note } from './records';

export interface NoteGroups {
  /** Each note that has conflict copies, followed by them, and the copies of deleted notes. */
  conflicted: Note[];
  pinned: Note[];
  others: Note[];
}

/** Keeps the order of `notes` within each group. */
export function groupNotes(notes: readonly Note[]): NoteGroups {
  const conflictsByOriginalId = new Map<string, Note[]>();
  for (const note of notes) {
    if (!note.conflictOfId) continue;
    const versions = conflictsByOriginalId.get(note.conflictOfId) ?? [];
    conflictsByOriginalId.set(note.conflictOfId, [...versions, note]);
  }
  const pinned: Note[] = [];
  const others: Note[] = [];
  for (const note of notes) {
    if (note.conflictOfId) continue;
    const versions = conflictsByOriginalId.get(note.id);
    if (versions) versions.unshift(note);
    else if (note.pinned) pinned.push(note);
    else others.push(note);
  }
  return { conflicted: [...conflictsByOriginalId.values()].flat(), pinned, others };
}
