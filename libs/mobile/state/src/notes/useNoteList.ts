import {
  groupNotes,
  hasTag,
  type Note,
  type NoteGroups,
  type TagCount,
} from '@daykeep/domain/notes';
import { useMemo, useState } from 'react';
import { useRuntime } from '../app';
import { getRecordSearch, useLiveIndex } from '../search';
import { useNoteCatalog } from './noteCatalog';

const SEARCH_PAGE_LENGTH = 100;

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
  /** Set while a search has more matches than `groups` holds. */
  loadMore?: () => void;
}

export function useNoteList({ terms, tag, isSearchActive }: NoteFilter): NoteList {
  const catalog = useNoteCatalog();
  const hasTerms = terms.length > 0;
  const search = useLiveIndex(
    getRecordSearch(useRuntime()).indexes.note,
    isSearchActive || hasTerms,
  );
  const tags = useMemo(() => catalog?.index.listTags() ?? [], [catalog]);
  const [page, setPage] = useState({ terms, limit: SEARCH_PAGE_LENGTH });
  const limit = page.terms === terms ? page.limit : SEARCH_PAGE_LENGTH;

  const list = useMemo(() => {
    const filterByTag = (notes: readonly Note[]): readonly Note[] =>
      tag === null ? notes : notes.filter((note) => hasTag(note.tags, tag));
    if (!hasTerms && tag === null) return { groups: catalog && catalog.index.listGroups() };
    if (!hasTerms) return { groups: catalog && groupNotes(filterByTag(catalog.index.listNotes())) };
    if (!search) return { groups: null };

    // Matches keep their ranking, so they are not grouped. A tag has to filter all of them.
    const matches = filterByTag(search.index.search(terms, tag === null ? limit + 1 : Infinity));
    return {
      groups: { conflicted: [], pinned: [], others: matches.slice(0, limit) },
      loadMore: matches.length > limit ? () => setPage({ terms, limit: limit * 2 }) : undefined,
    };
  }, [catalog, search, terms, hasTerms, tag, limit]);
  return { ...list, tags };
}
