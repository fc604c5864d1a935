const NON_ASCII = /[\u0080-\uffff]/;

/** Letters that Unicode does not decompose, and the apostrophe that phone keyboards type. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const ACCENTS_AND_REPLACED_CHARACTERS = /[\u0300-\u036fßæœøđłıς’]/g;

/** Removes the differences that a search ignores: case, accents and character width. */
export function normalizeSearchText(text: string): string {
  // On Hermes `normalize` calls into the platform, which ASCII text does not need.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? '');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** `normalizedText` comes from `normalizeSearchText`, and `terms` from `splitSearchTerms`. */
export function matchesSearchTerms(normalizedText: string, terms: string[]): boolean {
  for (const term of terms) {
    if (!normalizedText.includes(term)) return false;
  }
  return true;
}
