import { replaceRange, type TextRange } from '../text';
import { replaceAndMoveCursor, type EditorText } from './formatting';
import { MAX_NOTE_TITLE_LENGTH } from './records';
import { toLinkTitle } from './wikiLinks';

const OPEN_LINK = /\[\[([^[\]|\n]*)$/;
const LINK_REMAINDER = /^[^[\]|\n]*(\||\]\])/;

export interface LinkQuery extends TextRange {
  query: string;
}

/** Returns the title that is being typed after `[[`, or null if the cursor is not in one. */
export function findLinkQuery({ text, selection }: EditorText): LinkQuery | null {
  const { start: cursor, end } = selection;
  const precedingText = text.slice(Math.max(0, cursor - MAX_NOTE_TITLE_LENGTH), cursor);
  const query = OPEN_LINK.exec(precedingText)?.[1];
  if (query === undefined || end !== cursor) return null;
  return { query, start: cursor - query.length, end };
}

/** Replaces the title at `range` with `title`, and closes the link if it is still open. */
export function completeLink(text: string, range: TextRange, title: string): EditorText {
  const followingText = text.slice(range.end, range.end + MAX_NOTE_TITLE_LENGTH);
  const [remainder = '', terminator = ']]'] = LINK_REMAINDER.exec(followingText) ?? [];
  const replacedRange = { start: range.start, end: range.end + remainder.length };
  return replaceAndMoveCursor(text, replacedRange, toLinkTitle(title) + terminator);
}

/** Makes the selection a link, with the cursor at the end of its title. */
export function insertLink({ text, selection }: EditorText): EditorText {
  const title = toLinkTitle(text.slice(selection.start, selection.end));
  const opened = replaceAndMoveCursor(text, selection, `[[${title}`);
  return { ...opened, text: replaceRange(opened.text, opened.selection, ']]') };
}
