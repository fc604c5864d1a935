/** A term in more words than this, for each text, is found sooner by scanning the texts. */
const MAX_POSTINGS_PER_TEXT = 4;
/** The cost of looking up a word, in postings. Text without spaces has many long, rare words. */
const WORD_LOOKUP_COST = 20;
/** A lookup this cheap is worth finishing, however few the texts are. */
const MIN_COST_LIMIT = 1000;

interface Postings {
  /** Ascending. It keeps the ids of removed texts until they are half of it. */
  textIds: number[];
  removedCount: number;
}

export interface WordMatches {
  /** By text id: equal to `indexedTermCount` for a text that holds all of those terms. */
  termCounts: Uint32Array;
  indexedTermCount: number;
  /** The terms that are too common to look up, which the caller has to check. */
  commonTerms: string[];
}

function splitWords(text: string): string[] {
  // Hermes splits at a string many times faster than at a regular expression.
  return text.replaceAll('\n', ' ').split(' ');
}

/**
 * An inverted index from words to texts. A term has no white space, so it is a substring of a text
 * exactly when it is a substring of one of the text's words.
 */
export class WordIndex {
  private readonly postingsByWord = new Map<string, Postings>();
  /** Each word that was ever added, between spaces. */
  private vocabulary = ' ';
  private readonly isLiveByTextId: boolean[] = [];
  private textCount = 0;

  /** Returns the text's id. */
  add(text: string): number {
    const textId = this.isLiveByTextId.push(true) - 1;
    this.textCount++;
    splitWords(text).forEach((word) => {
      const textIds = this.postingsByWord.get(word)?.textIds;
      if (!textIds) {
        this.postingsByWord.set(word, { textIds: [textId], removedCount: 0 });
        this.vocabulary += `${word} `;
      } else if (textIds[textIds.length - 1] !== textId) {
        textIds.push(textId);
      }
    });
    return textId;
  }

  /** `text` must be the one for which `add` returned `textId`. */
  remove(textId: number, text: string): void {
    this.isLiveByTextId[textId] = false;
    this.textCount--;
    new Set(splitWords(text)).forEach((word) => {
      const postings = this.postingsByWord.get(word) as Postings;
      if (++postings.removedCount * 2 < postings.textIds.length) return;
      postings.textIds = postings.textIds.filter((id) => this.isLiveByTextId[id]);
      postings.removedCount = 0;
    });
  }

  match(terms: string[]): WordMatches {
    const termCounts = new Uint32Array(this.isLiveByTextId.length);
    const commonTerms: string[] = [];
    let indexedTermCount = 0;
    for (const term of terms) {
      const textIdLists = this.findTextIdLists(term);
      if (!textIdLists) commonTerms.push(term);
      else countTerm(termCounts, indexedTermCount++, textIdLists);
    }
    return { termCounts, indexedTermCount, commonTerms };
  }

  /** Returns one list for each word that holds `term`, or null for a common term. */
  private findTextIdLists(term: string): number[][] | null {
    const { vocabulary } = this;
    const textIdLists: number[][] = [];
    let remainingCost = Math.max(MIN_COST_LIMIT, this.textCount * MAX_POSTINGS_PER_TEXT);
    let offset = vocabulary.indexOf(term);
    while (offset >= 0) {
      const endOffset = vocabulary.indexOf(' ', offset);
      const word = vocabulary.slice(vocabulary.lastIndexOf(' ', offset) + 1, endOffset);
      const { textIds } = this.postingsByWord.get(word) as Postings;
      textIdLists.push(textIds);
      remainingCost -= textIds.length + WORD_LOOKUP_COST;
      if (remainingCost < 0) return null;
      offset = vocabulary.indexOf(term, endOffset);
    }
    return textIdLists;
  }
}

/** Counts one more term for each listed text that holds the `termIndex` earlier ones. */
function countTerm(termCounts: Uint32Array, termIndex: number, textIdLists: number[][]): void {
  for (const textIds of textIdLists) {
    for (let index = 0; index < textIds.length; index++) {
      const textId = textIds[index] as number;
      if (termCounts[textId] === termIndex) termCounts[textId] = termIndex + 1;
    }
  }
}
