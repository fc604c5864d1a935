export const MIN_GENERATED_LENGTH = 8;
export const MAX_GENERATED_LENGTH = 64;

const CHARACTERS_BY_CLASS = {
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  symbols: '!#$%&*+-=?@^_',
};
const BYTE_VALUE_COUNT = 256;

export type CharacterClass = keyof typeof CHARACTERS_BY_CLASS;

export interface GeneratorOptions {
  length: number;
  characterClasses: readonly CharacterClass[];
}

export const DEFAULT_GENERATOR_OPTIONS: GeneratorOptions = {
  length: 20,
  characterClasses: ['lowercase', 'uppercase', 'digits', 'symbols'],
};

type RandomSource = (byteCount: number) => Uint8Array;

/** Draws uniformly from the passwords that contain every class in `characterClasses`. */
export function generatePassword(
  { length, characterClasses }: GeneratorOptions,
  getRandomBytes: RandomSource,
): string {
  if (!(length >= MIN_GENERATED_LENGTH && length <= MAX_GENERATED_LENGTH)) {
    throw new RangeError(
      `length ${length} is outside ${MIN_GENERATED_LENGTH} to ${MAX_GENERATED_LENGTH}`,
    );
  }
  if (characterClasses.length === 0) throw new RangeError('characterClasses is empty');

  const classAlphabets = characterClasses.map((name) => CHARACTERS_BY_CLASS[name]);
  // Inserting a missing class would bias the result, so such a candidate is drawn again.
  for (;;) {
    const characters = drawCharacters(classAlphabets.join(''), length, getRandomBytes);
    const hasEveryClass = classAlphabets.every((alphabet) =>
      characters.some((character) => alphabet.includes(character)),
    );
    if (hasEveryClass) return characters.join('');
  }
}

function drawCharacters(alphabet: string, count: number, getRandomBytes: RandomSource): string[] {
  // Bytes from the last, partial multiple of the alphabet's length would cause modulo bias.
  const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
  const characters: string[] = [];
  while (characters.length < count) {
    for (const byte of getRandomBytes(count - characters.length)) {
      if (byte < byteLimit) characters.push(alphabet.charAt(byte % alphabet.length));
    }
  }
  return characters;
}
