import { groupBy } from '../collections';
import { COMMON_WORDS } from './commonWords';

export type PasswordStrength = 'weak' | 'fair' | 'strong';

const FAIR_BITS = 45;
const STRONG_BITS = 70;
/** The cost of guessing a listed word or a year, whatever its length. */
const TOKEN_BITS = 8;
const PREDICTABLE_CHARACTER_BITS = 1;
const WORD_LETTER_BITS = 2.5;
const MIN_TOKEN_LENGTH = 4;
/** Bounds the work. Later characters cannot weaken a password. */
const MAX_RATED_LENGTH = 64;

const SEQUENCES = 'abcdefghijklmnopqrstuvwxyz 01234567890 qwertyuiop asdfghjkl zxcvbnm !@#$%^&*()';
const KEYBOARD_COLUMNS = '1qaz2wsx3edc4rfv 1q2w3e4r5t6y';
const LETTERS_BY_SUBSTITUTE: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '7': 't',
  '@': 'a',
  $: 's',
};
const CLASS_SIZES: [RegExp, number][] = [
  [/[a-z]/, 26],
  [/[A-Z]/, 26],
  [/\d/, 10],
  [/[^a-zA-Z\d]/, 20],
];

const commonWordsByPrefix = groupBy(COMMON_WORDS, (word) => word.slice(0, MIN_TOKEN_LENGTH));

const predictablePairs = new Set<string>();
for (const sequence of `${SEQUENCES} ${KEYBOARD_COLUMNS}`.split(' ')) {
  for (let index = 1; index < sequence.length; index++) {
    const [previous, current] = [sequence.charAt(index - 1), sequence.charAt(index)];
    predictablePairs.add(previous + current).add(current + previous);
  }
}

/**
 * Estimates how many guesses a password takes from its patterns. `relatedText`, such as the title
 * and the username, holds words that an attacker would try.
 */
export function ratePasswordStrength(password: string, relatedText = ''): PasswordStrength {
  const bits = estimateBits(password.slice(0, MAX_RATED_LENGTH), relatedText);
  if (bits < FAIR_BITS) return 'weak';
  return bits < STRONG_BITS ? 'fair' : 'strong';
}

function estimateBits(password: string, relatedText: string): number {
  const alphabetSize = CLASS_SIZES.reduce(
    (sum, [pattern, size]) => sum + (pattern.test(password) ? size : 0),
    0,
  );
  const text = password.toLowerCase();
  const letters = text.replace(/[013457@$]/g, (digit) => LETTERS_BY_SUBSTITUTE[digit] ?? digit);
  const relatedWords: string[] = relatedText.toLowerCase().match(/[a-z]{4,}/g) ?? [];
  const wordLetterIndexes = findWordLetterIndexes(password);

  function getCharacterBits(index: number): number {
    const [previous, current] = [text.charAt(index - 1), text.charAt(index)];
    if (previous === current || predictablePairs.has(previous + current)) {
      return PREDICTABLE_CHARACTER_BITS;
    }
    return wordLetterIndexes.has(index) ? WORD_LETTER_BITS : Math.log2(alphabetSize);
  }

  let bits = 0;
  for (let index = 0; index < text.length;) {
    const tokenLength = Math.max(
      getWordLength(letters, index, relatedWords),
      getYearLength(text, index),
      getRepetitionLength(text, index),
    );
    bits += tokenLength > 0 ? TOKEN_BITS : getCharacterBits(index);
    index += tokenLength || 1;
  }
  return bits;
}

function getWordLength(letters: string, index: number, relatedWords: string[]): number {
  const isAtIndex = (word: string): boolean => letters.startsWith(word, index);
  const commonWords = commonWordsByPrefix.get(letters.slice(index, index + MIN_TOKEN_LENGTH));
  return (relatedWords.find(isAtIndex) ?? commonWords?.find(isAtIndex))?.length ?? 0;
}

function getYearLength(text: string, index: number): number {
  const year = Number(text.slice(index, index + 4));
  return year >= 1930 && year < 2050 ? 4 : 0;
}

/** Returns the length of the text at `index` that repeats earlier text, or 0 if it is short. */
function getRepetitionLength(text: string, index: number): number {
  const sourceIndex = text.indexOf(text.slice(index, index + MIN_TOKEN_LENGTH));
  if (sourceIndex === index) return 0;
  let length = 0;
  while (index + length < text.length && text[sourceIndex + length] === text[index + length]) {
    length++;
  }
  return length >= MIN_TOKEN_LENGTH ? length : 0;
}

/** A pronounceable run of letters is probably a word, even if no list here has it. */
function findWordLetterIndexes(password: string): Set<number> {
  const indexes = new Set<number>();
  for (const { 0: run, index } of password.matchAll(/[A-Za-z][a-z]{3,}/g)) {
    if (/[^aeiouy]{4}/i.test(run)) continue;
    for (let offset = 0; offset < run.length; offset++) indexes.add(index + offset);
  }
  return indexes;
}
