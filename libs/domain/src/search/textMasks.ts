/** Larger integers are heap-allocated on some engines. */
const MASK_BIT_COUNT = 28;
const FULL_MASK = 2 ** MASK_BIT_COUNT - 1;

/** Bloom filters that rule out most short texts without scanning them. */
export interface TextMasks {
  characterMask: number;
  bigramMask: number;
}

/** For a text so long that it would set nearly every bit. */
export const FULL_TEXT_MASKS: TextMasks = { characterMask: FULL_MASK, bigramMask: FULL_MASK };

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
