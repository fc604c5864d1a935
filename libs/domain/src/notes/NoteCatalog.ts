import { getRecencyKey, SearchIndex, SortedList } from '../search';
import { compareText, splitSearchTerms } from '../text';
import { groupNotes, type NoteGroups } from './noteGroups';
import { NoteLookup } from './NoteLookup';
import type { Note } from './records';
import { getTagKey, type TagCount } from './tags';
import { findWikiLinks, getTitleKey } from './wikiLinks';

/** Finds notes by recency, title, link, tag and conflict. An edit updates only its own entries. */
export class NoteCatalog {
  private readonly recentNotes = new SortedList<Note>(getRecencyKey);
  private readonly pinnedNotes = new SortedList<Note>(getRecencyKey);
  private readonly unpinnedNotes = new SortedList<Note>(getRecencyKey);
  private readonly titles = new SearchIndex<Note>({
    getTitle: ({ title }) => title,
    getSortKey: getRecencyKey,
  });
  private readonly notesByTitle = new NoteLookup(({ title }) => [getTitleKey(title)]);
  private readonly notesByTag = new NoteLookup(({ tags }) => tags.map(getTagKey));
  private readonly notesByLinkedTitle = new NoteLookup(({ body }) =>
    findWikiLinks(body).map(({ title }) => getTitleKey(title)),
  );
  private readonly copiesByOriginalId = new NoteLookup(({ conflictOfId }) =>
    conflictOfId ? [conflictOfId] : [],
  );
  private readonly indexes = [
    this.titles,
    this.notesByTitle,
    this.notesByTag,
    this.notesByLinkedTitle,
    this.copiesByOriginalId,
  ];

  add(note: Note): void {
    this.recentNotes.add(note);
    (note.pinned ? this.pinnedNotes : this.unpinnedNotes).add(note);
    this.indexes.forEach((index) => index.add(note));
  }

  remove(note: Note): void {
    this.recentNotes.remove(getRecencyKey(note));
    (note.pinned ? this.pinnedNotes : this.unpinnedNotes).remove(getRecencyKey(note));
    this.indexes.forEach((index) => index.remove(note));
  }

  /** The most recently edited come first. */
  listNotes(): readonly Note[] {
    return this.recentNotes.items;
  }

  /** `groupNotes` of every note. It visits each note only while there is a conflict. */
  listGroups(): NoteGroups {
    if (this.copiesByOriginalId.notesByKey.size > 0) return groupNotes(this.listNotes());
    return { conflicted: [], pinned: this.pinnedNotes.items, others: this.unpinnedNotes.items };
  }

  /** Of several notes with `title`, a link leads to the oldest that is not a conflict copy. */
  findLinkTarget(title: string): Note | undefined {
    const getRank = (note: Note): string =>
      (note.conflictOfId ? '1' : '0') + note.createdAt + note.id;
    return this.notesByTitle
      .listNotes(getTitleKey(title))
      .sort((left, right) => compareText(getRank(left), getRank(right)))[0];
  }

  /** The other notes whose links lead to `note`, the most recently edited first. */
  listBacklinks(note: Note): Note[] {
    if (this.findLinkTarget(note.title)?.id !== note.id) return [];
    return this.notesByLinkedTitle
      .listNotes(getTitleKey(note.title))
      .filter(({ id }) => id !== note.id)
      .sort((left, right) => compareText(right.updatedAt, left.updatedAt));
  }

  listConflictCopies(noteId: string): Note[] {
    return this.copiesByOriginalId.listNotes(noteId);
  }

  /** The most used come first. */
  listTags(): TagCount[] {
    return [...this.notesByTag.notesByKey]
      .map(([tagKey, notes]) => {
        const [note] = notes;
        const tag = note?.tags.find((candidate) => getTagKey(candidate) === tagKey) ?? tagKey;
        return { tag, noteCount: notes.size };
      })
      .sort((left, right) => right.noteCount - left.noteCount || compareText(left.tag, right.tag));
  }

  /** The titles that match `query`, or the most recent ones when it is blank. */
  suggestTitles(query: string, limit: number, excludedNoteId?: string): string[] {
    const terms = splitSearchTerms(query);
    const notes =
      terms.length > 0
        ? this.titles.search(terms, limit + 1)
        : this.recentNotes.items.slice(0, limit + 1);
    const titles = notes.filter(({ id }) => id !== excludedNoteId).map(({ title }) => title);
    return [...new Set(titles)].slice(0, limit);
  }
}
