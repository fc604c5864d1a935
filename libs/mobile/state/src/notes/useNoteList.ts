import { groupNotes, hasTag, type NoteGroups, type TagCount } from '@daykeep/domain/notes';
import { useMemo } from 'react';
import { useRuntime } from '../app';
import { getRecordSearch, useLiveIndex } from '../search';
import { useNoteCatalog } from './noteCatalog';

interface NoteFilter {
  /** From `splitSearchTerms`. */
  terms: string[];
  tag: string | null;
  /** Starts building the search index, which a list that is only browsed never needs. */
  isSearchActive: boolean;
}

interface NoteList {
  /** Null while the notes are being indexed. */
  groups: NoteGroups | null;
  tags: TagCount[];
}

export function useNoteList({ terms, tag, isSearchActive }: NoteFilter): NoteList {
  const catalog = useNoteCatalog();
  const hasTerms = terms.length > 0;
  const search = useLiveIndex(
    getRecordSearch(useRuntime()).indexes.note,
    isSearchActive || hasTerms,
  );
  const tags = useMemo(() => catalog?.index.listTags() ?? [], [catalog]);
  const groups = useMemo(() => {
    const notes = hasTerms ? search?.index.search(terms) : catalog?.index.listNotes();
    if (!notes) return null;
    const taggedNotes = tag === null ? notes : notes.filter((note) => hasTag(note.tags, tag));
    // Search results keep their ranking.
    return hasTerms
      ? { conflicted: [], pinned: [], others: [...taggedNotes] }
      : groupNotes(taggedNotes);
  }, [catalog, search, terms, hasTerms, tag]);
  return { groups, tags };
}
