import type { Note } from './records';

/** A multimap that files each note under the keys that `getKeys` returns for it. */
export class NoteLookup {
  readonly notesByKey = new Map<string, Set<Note>>();

  constructor(private readonly getKeys: (note: Note) => string[]) {}

  add(note: Note): void {
    for (const key of this.getKeys(note)) {
      this.notesByKey.set(key, (this.notesByKey.get(key) ?? new Set<Note>()).add(note));
    }
  }

  remove(note: Note): void {
    for (const key of this.getKeys(note)) {
      const notes = this.notesByKey.get(key);
      notes?.delete(note);
      if (notes?.size === 0) this.notesByKey.delete(key);
    }
  }

  listNotes(key: string): Note[] {
    return [...(this.notesByKey.get(key) ?? [])];
  }
}
