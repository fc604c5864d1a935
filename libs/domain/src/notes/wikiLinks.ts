import { getLineRange, type TextRange } from '../text';
import { findCodeFences } from './codeFences';

/** Matches `[[Title]]` and `[[Title|label]]`. In a table the separator is written `\|`. */
export const WIKI_LINK_PATTERN = String.raw`\[\[([^[\]|\n]+?)(?:\\?\|([^[\]\n]*))?\]\]`;

// Escapes and code spans are matched too, so that a link inside one is skipped.
const LINK_OR_LITERAL = new RegExp(`${WIKI_LINK_PATTERN}|\\\\.|(\`+)[^\`\\n].*?\\3|\`+`, 'g');

export interface WikiLink extends TextRange {
  /** As written between the brackets, surrounding spaces included. */
  title: string;
  label: string;
}

/** Returns `title` without the characters that a link cannot hold. */
export function toLinkTitle(title: string): string {
  return title.replace(/[[\]|\s]+/g, ' ').trim();
}

/** A link leads to the note whose title has the same key. */
export function getTitleKey(title: string): string {
  return toLinkTitle(title).normalize('NFC').toLowerCase();
}

export function getLinkLabel(title: string, label: string | undefined): string {
  return label?.trim() || title.trim();
}

/** Finds the links outside code. */
export function findWikiLinks(markdown: string): WikiLink[] {
  let offset = markdown.indexOf('[[');
  if (offset === -1) return [];
  const fences = findCodeFences(markdown);
  const linksByLine: WikiLink[][] = [];
  let fenceIndex = 0;
  // Only lines with brackets are matched, because Hermes runs a regular expression slowly.
  while (offset !== -1) {
    const { start, end } = getLineRange(markdown, { start: offset, end: offset });
    while ((fences[fenceIndex]?.end ?? Infinity) <= start) fenceIndex++;
    const isInFence = (fences[fenceIndex]?.start ?? Infinity) <= start;
    if (!isInFence) linksByLine.push(findLinksInLine(markdown.slice(start, end), start));
    offset = markdown.indexOf('[[', end);
  }
  return linksByLine.flat();
}

function findLinksInLine(line: string, lineOffset: number): WikiLink[] {
  const hasLiterals = line.includes('`') || line.includes('\\');
  const scanStart = hasLiterals ? 0 : line.indexOf('[[');
  const scannedText = hasLiterals ? line : line.slice(scanStart, line.lastIndexOf(']]') + 2);
  return [...scannedText.matchAll(LINK_OR_LITERAL)].flatMap((match) => {
    const [source, title, label] = match;
    if (!title?.trim()) return [];
    const start = lineOffset + scanStart + match.index;
    return { start, end: start + source.length, title, label: getLinkLabel(title, label) };
  });
}

export function findLinksTo(markdown: string, title: string): WikiLink[] {
  const titleKey = getTitleKey(title);
  return findWikiLinks(markdown).filter((link) => getTitleKey(link.title) === titleKey);
}

/** Points the links to `previousTitle` at `nextTitle`, and keeps their labels. */
export function renameWikiLinks(
  markdown: string,
  previousTitle: string,
  nextTitle: string,
): string {
  let result = '';
  let offset = 0;
  for (const link of findLinksTo(markdown, previousTitle)) {
    const titleStart = link.start + '[['.length;
    result += markdown.slice(offset, titleStart) + toLinkTitle(nextTitle);
    offset = titleStart + link.title.length;
  }
  return result + markdown.slice(offset);
}
