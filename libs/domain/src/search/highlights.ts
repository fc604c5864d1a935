import { alignToCodePoint, normalizeSearchText, type TextRange } from '../text';

const SCAN_LENGTH = 2000;
/** Scanned windows overlap, so that a term across a boundary is found. */
const SCAN_OVERLAP_LENGTH = 100;
const LEADING_CONTEXT_LENGTH = 24;
const EXCERPT_LENGTH = 160;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the sorted, disjoint ranges of `text` that match any of the normalized `terms`. */
export function findMatchRanges(text: string, terms: string[]): TextRange[] {
  const normalizedText = normalizeSearchText(text);
  const ranges: TextRange[] = [];
  for (const term of terms) {
    let start = normalizedText.indexOf(term);
    while (start !== -1) {
      ranges.push({ start, end: start + term.length });
      start = normalizedText.indexOf(term, start + term.length);
    }
  }
  const hasSameOffsets = ranges.length === 0 || normalizedText.length === text.length;
  return mergeRanges(hasSameOffsets ? ranges : mapToSourceRanges(text, ranges));
}

export function splitAtMatches(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, terms)) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the offset in `text` of the first match of any term, or null. */
export function findFirstMatchOffset(text: string, terms: string[]): number | null {
  if (terms.length === 0) return null;
  for (let offset = 0; offset < text.length; offset += SCAN_LENGTH) {
    const scannedText = text.slice(offset, offset + SCAN_LENGTH + SCAN_OVERLAP_LENGTH);
    const [range] = findMatchRanges(scannedText, terms);
    if (range) return offset + range.start;
  }
  return null;
}

/** Returns a short passage that starts a few words before `offset`, on the same line. */
export function getExcerpt(text: string, offset: number): string {
  const contextStart = Math.max(0, offset - LEADING_CONTEXT_LENGTH);
  const context = text.slice(contextStart, offset);
  const lineStart = context.lastIndexOf('\n') + 1;
  const isTruncated = lineStart === 0 && contextStart > 0;
  const skippedLength = isTruncated ? context.indexOf(' ') + 1 : lineStart;
  const start = alignToCodePoint(text, contextStart + skippedLength);
  const passage = text.slice(start, alignToCodePoint(text, start + EXCERPT_LENGTH));
  return (isTruncated ? '…' : '') + joinLines(passage);
}

/** Returns the passage around the first match in `text`, or null if no term matches. */
export function findMatchExcerpt(text: string, terms: string[]): string | null {
  const offset = findFirstMatchOffset(text, terms);
  return offset === null ? null : getExcerpt(text, offset);
}

/** A dot separates the lines that do not end in punctuation, such as the items of a list. */
function joinLines(text: string): string {
  return text
    .trim()
    .replace(/([^\s.,:;!?。、])\s*\n/g, '$1 · ')
    .replace(/\s+/g, ' ');
}

function mapToSourceRanges(text: string, ranges: TextRange[]): TextRange[] {
  const sourceOffsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const length = character < '\u0080' ? 1 : normalizeSearchText(character).length;
    for (let count = 0; count < length; count++) sourceOffsets.push(offset);
    offset += character.length;
  }
  return ranges.map(({ start, end }) => {
    // A match can end inside a character's decomposition; the whole character is included.
    let nextIndex = end;
    while (sourceOffsets[nextIndex] === (sourceOffsets[end - 1] ?? -1)) nextIndex++;
    return { start: sourceOffsets[start] ?? offset, end: sourceOffsets[nextIndex] ?? offset };
  });
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}
