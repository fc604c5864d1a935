// Bloom filters that rule out most texts without scanning them. They have false positives, but
// never false negatives.

/** Larger integers are heap-allocated on some engines. */
const MASK_BIT_COUNT = 28;
const FULL_MASK = 2 ** MASK_BIT_COUNT - 1;
const NGRAM_FILTER_BIT_COUNT = 4096;
const NGRAM_HASH_BASE = 37;

/** Masks suit texts up to this length, and an n-gram filter suits longer ones. */
const MAX_SHORT_TEXT_LENGTH = 200;
/** A longer text would set nearly every bit. */
const MAX_FILTERED_TEXT_LENGTH = 20_000;

export interface TextMasks {
  characterMask: number;
  bigramMask: number;
}

/** A text that holds all of `texts` has every bit of their masks. */
export function createTextMasks(texts: string[]): TextMasks {
  let characterMask = 0;
  let bigramMask = 0;
  for (const text of texts) {
    let previousCode = 0;
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      characterMask |= 1 << (code % MASK_BIT_COUNT);
      if (index > 0) bigramMask |= 1 << ((previousCode * 11 + code) % MASK_BIT_COUNT);
      previousCode = code;
    }
  }
  return { characterMask, bigramMask };
}

export interface TextFilters extends TextMasks {
  ngramFilter: Int32Array | null;
}

export function createTextFilters(text: string): TextFilters {
  if (text.length <= MAX_SHORT_TEXT_LENGTH)
    return { ...createTextMasks([text]), ngramFilter: null };
  const ngramFilter = text.length <= MAX_FILTERED_TEXT_LENGTH ? createNgramFilter([text]) : null;
  return { characterMask: FULL_MASK, bigramMask: FULL_MASK, ngramFilter };
}

/** The bits that one word of a text's n-gram filter must have. */
export interface NgramProbe {
  wordIndex: number;
  bits: number;
}

export function listNgramProbes(terms: string[]): NgramProbe[] {
  const words = Array.from(createNgramFilter(terms), (bits, wordIndex) => ({ wordIndex, bits }));
  return words.filter(({ bits }) => bits !== 0);
}

export function mayContainNgrams(filter: Int32Array, probes: NgramProbe[]): boolean {
  for (const { wordIndex, bits } of probes) {
    if (((filter[wordIndex] as number) & bits) !== bits) return false;
  }
  return true;
}

/** Sets one bit for each run of two and of three code units. */
function createNgramFilter(texts: string[]): Int32Array {
  const filter = new Int32Array(NGRAM_FILTER_BIT_COUNT / 32);
  const hashMask = NGRAM_FILTER_BIT_COUNT - 1;
  for (const text of texts) {
    let previousCode = text.charCodeAt(0);
    let bigram = 0;
    for (let index = 1; index < text.length; index++) {
      const code = text.charCodeAt(index);
      const trigram = (bigram * NGRAM_HASH_BASE + code) & hashMask;
      bigram = (previousCode * NGRAM_HASH_BASE + code) & hashMask;
      previousCode = code;
      (filter[bigram >> 5] as number) |= 1 << (bigram & 31);
      if (index > 1) (filter[trigram >> 5] as number) |= 1 << (trigram & 31);
    }
  }
  return filter;
}
