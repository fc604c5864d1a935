import { matchesSearchTerms, normalizeSearchText } from '../text';
import { SortedList } from './SortedList';
import {
  createTextFilters,
  createTextMasks,
  listNgramProbes,
  mayContainNgrams,
  type TextFilters,
} from './textFilters';

export interface SearchableFields<Item> {
  getTitle(item: Item): string;
  getBody?(item: Item): string;
  /** Unique per item. Greater keys rank first. */
  getSortKey(item: Item): string;
}

interface IndexEntry<Item> extends TextFilters {
  item: Item;
  sortKey: string;
  title: string;
  /** The title and the body, or null without a body. */
  fullText: string | null;
}

/** Finds terms as substrings, so it needs no word boundaries in Chinese or Japanese. */
export class SearchIndex<Item> {
  private readonly entries = new SortedList<IndexEntry<Item>>((entry) => entry.sortKey);

  constructor(private readonly fields: SearchableFields<Item>) {}

  add(item: Item): void {
    const title = normalizeSearchText(this.fields.getTitle(item));
    const body = this.fields.getBody?.(item);
    const fullText = body ? `${title}\n${normalizeSearchText(body)}` : null;
    const sortKey = this.fields.getSortKey(item);
    this.entries.add({ item, sortKey, title, fullText, ...createTextFilters(fullText ?? title) });
  }

  remove(item: Item): void {
    this.entries.remove(this.fields.getSortKey(item));
  }

  /** Returns the items that hold every one of `terms`, title matches first. */
  search(terms: string[], limit = Infinity): Item[] {
    if (terms.length === 0) return [];
    const { characterMask, bigramMask } = createTextMasks(terms);
    const probes = listNgramProbes(terms);
    const titleMatches: Item[] = [];
    const bodyMatches: Item[] = [];
    for (const entry of this.entries.items) {
      if ((entry.characterMask & characterMask) !== characterMask) continue;
      if ((entry.bigramMask & bigramMask) !== bigramMask) continue;
      if (entry.ngramFilter !== null && !mayContainNgrams(entry.ngramFilter, probes)) continue;
      const { item, title, fullText } = entry;
      if (matchesSearchTerms(title, terms)) {
        titleMatches.push(item);
        if (titleMatches.length >= limit) break;
      } else if (fullText !== null && bodyMatches.length < limit) {
        if (matchesSearchTerms(fullText, terms)) bodyMatches.push(item);
      }
    }
    return titleMatches.concat(bodyMatches).slice(0, limit);
  }
}
