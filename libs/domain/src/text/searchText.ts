const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Removes the differences that a search ignores: case, accents and character width. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** `normalizedText` comes from `normalizeSearchText`, and `terms` from `splitSearchTerms`. */
export function matchesSearchTerms(normalizedText: string, terms: string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
