// A Bloom filter of a text's trigrams. It rules out most long texts without scanning them.

const HASH_BIT_COUNT = 12;
const FILTER_WORD_COUNT = 2 ** HASH_BIT_COUNT / 32;
const HASH_MULTIPLIER = 0x9e3779b1;

/** A shorter text is as quick to scan, and a longer one would set nearly every bit. */
const MIN_TEXT_LENGTH = 200;
const MAX_TEXT_LENGTH = 20_000;

export function listTrigramHashes(text: string): number[] {
  const hashes: number[] = [];
  let trigram = 0;
  for (let index = 0; index < text.length; index++) {
    // Eleven bits per code unit: the shift drops the one that has left the trigram.
    trigram = (trigram << 11) ^ text.charCodeAt(index);
    if (index >= 2) hashes.push(Math.imul(trigram, HASH_MULTIPLIER) >>> (32 - HASH_BIT_COUNT));
  }
  return hashes;
}

/** Returns null for a text whose length makes a filter useless. */
export function createTrigramFilter(text: string): Int32Array | null {
  if (text.length < MIN_TEXT_LENGTH || text.length > MAX_TEXT_LENGTH) return null;
  const filter = new Int32Array(FILTER_WORD_COUNT);
  for (const hash of listTrigramHashes(text)) {
    filter[hash >>> 5] = (filter[hash >>> 5] as number) | (1 << (hash & 31));
  }
  return filter;
}

/** False means that the text lacks one of the trigrams. True can be a false positive. */
export function mayContainTrigrams(filter: Int32Array, hashes: number[]): boolean {
  for (const hash of hashes) {
    if (((filter[hash >>> 5] as number) & (1 << (hash & 31))) === 0) return false;
  }
  return true;
}
