// Bloom filters that rule out most texts without scanning them. They have false positives, but
// never false negatives.

const HASH_MULTIPLIER = 0x9e3779b1;
/** Larger integers are heap-allocated on some engines. */
const MASK_BIT_COUNT = 28;
const FULL_MASK = 2 ** MASK_BIT_COUNT - 1;
const NGRAM_HASH_BIT_COUNT = 12;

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
  const ngramFilter = text.length <= MAX_FILTERED_TEXT_LENGTH ? createNgramFilter(text) : null;
  return { characterMask: FULL_MASK, bigramMask: FULL_MASK, ngramFilter };
}

/** Hashes each run of two and of three code units. */
export function listNgramHashes(text: string): number[] {
  const { imul } = Math;
  const shift = 32 - NGRAM_HASH_BIT_COUNT;
  const hashes: number[] = [];
  let bigram = 0;
  let previousCode = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (index >= 2) hashes.push(imul((bigram << 10) ^ code, HASH_MULTIPLIER) >>> shift);
    bigram = (previousCode << 10) ^ code;
    if (index >= 1) hashes.push(imul(bigram, HASH_MULTIPLIER) >>> shift);
    previousCode = code;
  }
  return hashes;
}

export function mayContainNgrams(filter: Int32Array, hashes: number[]): boolean {
  for (const hash of hashes) {
    if (((filter[hash >>> 5] as number) & (1 << (hash & 31))) === 0) return false;
  }
  return true;
}

function createNgramFilter(text: string): Int32Array {
  const filter = new Int32Array(2 ** NGRAM_HASH_BIT_COUNT / 32);
  for (const hash of listNgramHashes(text)) {
    filter[hash >>> 5] = (filter[hash >>> 5] as number) | (1 << (hash & 31));
  }
  return filter;
}
