import { findFirstMatchOffset, findMatchExcerpt, getExcerpt } from '../search';
import { alignToCodePoint, getLineRange, type TextRange } from '../text';
import { findLinksTo, getLinkLabel, WIKI_LINK_PATTERN } from './wikiLinks';

const WIKI_LINK = new RegExp(WIKI_LINK_PATTERN, 'g');
const WEB_LINK = /!?\[([^[\]\n]*)\]\([^()\n]*\)/g;
const LINE_MARKUP =
  /^(?:[ \t>]*(?:```.*|~~~.*|[-*_|: ]{3,}$|#{1,6} |(?:[-*+]|\d+[.)]) (?:\[[ xX]\] ?)?)|[ \t>]+)/gm;
const INLINE_MARKUP = /[*`|]+|~~|\b_+|_+\b/g;

/** How much Markdown is converted for one excerpt, whatever the note's length. */
const CONTEXT_LENGTH = 240;
const DERIVED_TITLE_LENGTH = 60;

/** Approximates the text that a reader sees, for previews. */
export function toPlainText(markdown: string): string {
  return markdown
    .replace(WIKI_LINK, (_source, title: string, label?: string) => getLinkLabel(title, label))
    .replace(WEB_LINK, '$1')
    .replace(LINE_MARKUP, '')
    .replace(INLINE_MARKUP, '');
}

/** Returns the passage around the first match of `terms`, or else the start of `body`. */
export function getNotePreview(body: string, terms: string[] = []): string {
  const offset = findFirstMatchOffset(body, terms);
  const excerpt =
    offset === null
      ? null
      : findMatchExcerpt(toPlainText(getContext(body, { start: offset, end: offset })), terms);
  return excerpt ?? getExcerpt(toPlainText(body.slice(0, CONTEXT_LENGTH)), 0);
}

/** Returns the line of `body` that first links to `title`, and that link's label. */
export function getBacklinkContext(body: string, title: string): { text: string; label: string } {
  const [link] = findLinksTo(body, title);
  if (!link) return { text: '', label: '' };
  const line = toPlainText(getContext(body, link));
  return { text: getExcerpt(line, Math.max(0, line.indexOf(link.label))), label: link.label };
}

/** Returns the first line of text in `body`, shortened. */
export function deriveNoteTitle(body: string): string {
  const [line = ''] = toPlainText(body.slice(0, CONTEXT_LENGTH)).trim().split('\n');
  return line.slice(0, alignToCodePoint(line, DERIVED_TITLE_LENGTH)).trim() || 'Untitled';
}

function getContext(body: string, range: TextRange): string {
  const line = getLineRange(body, range);
  return body.slice(
    Math.max(line.start, range.start - CONTEXT_LENGTH),
    Math.min(line.end, range.end + CONTEXT_LENGTH),
  );
}
