import { matchesSearchTerms, normalizeSearchText } from '../text';
import { SortedList } from './SortedList';
import { createTextMasks, FULL_TEXT_MASKS, type TextMasks } from './textMasks';
import { WordIndex } from './WordIndex';

/** Masks suit texts up to this length, and the word index suits longer ones. */
const MAX_SHORT_TEXT_LENGTH = 200;
/** A longer text is scanned, because indexing its words would delay each of its saves. */
const MAX_INDEXED_TEXT_LENGTH = 20_000;

export interface SearchableFields<Item> {
  getTitle(item: Item): string;
  getBody?(item: Item): string;
  /** Unique per item. Greater keys rank first. */
  getSortKey(item: Item): string;
}

interface IndexEntry<Item> extends TextMasks {
  item: Item;
  sortKey: string;
  title: string;
  /** The title and the body, or null without a body. */
  fullText: string | null;
  /** Null unless the word index holds the entry's text. */
  textId: number | null;
}

/** Finds terms as substrings, so it needs no word boundaries in Chinese or Japanese. */
export class SearchIndex<Item> {
  private readonly entries = new SortedList<IndexEntry<Item>>((entry) => entry.sortKey);
  private readonly words = new WordIndex();

  constructor(private readonly fields: SearchableFields<Item>) {}

  add(item: Item): void {
    const title = normalizeSearchText(this.fields.getTitle(item));
    const body = this.fields.getBody?.(item);
    const fullText = body ? `${title}\n${normalizeSearchText(body)}` : null;
    const sortKey = this.fields.getSortKey(item);
    const text = fullText ?? title;
    const isShort = text.length <= MAX_SHORT_TEXT_LENGTH;
    const { characterMask, bigramMask } = isShort ? createTextMasks([text]) : FULL_TEXT_MASKS;
    const textId = isShort || text.length > MAX_INDEXED_TEXT_LENGTH ? null : this.words.add(text);
    this.entries.add({ item, sortKey, title, fullText, textId, characterMask, bigramMask });
  }

  remove(item: Item): void {
    const { textId, fullText, title } = this.entries.remove(this.fields.getSortKey(item));
    if (textId !== null) this.words.remove(textId, fullText ?? title);
  }

  /** Returns the items that hold every one of `terms`, title matches first. */
  search(terms: string[], limit = Infinity): Item[] {
    if (terms.length === 0) return [];
    const { characterMask, bigramMask } = createTextMasks(terms);
    const { termCounts, indexedTermCount, commonTerms } = this.words.match(terms);
    const titleMatches: Item[] = [];
    const bodyMatches: Item[] = [];
    for (const entry of this.entries.items) {
      if ((entry.characterMask & characterMask) !== characterMask) continue;
      if ((entry.bigramMask & bigramMask) !== bigramMask) continue;
      const { item, title, fullText, textId } = entry;
      if (textId !== null && termCounts[textId] !== indexedTermCount) continue;
      if (matchesSearchTerms(title, terms)) {
        titleMatches.push(item);
        if (titleMatches.length >= limit) break;
      } else if (fullText !== null && bodyMatches.length < limit) {
        const uncheckedTerms = textId === null ? terms : commonTerms;
        if (matchesSearchTerms(fullText, uncheckedTerms)) bodyMatches.push(item);
      }
    }
    return titleMatches.concat(bodyMatches).slice(0, limit);
  }
}
