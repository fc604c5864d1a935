import { getLineRange, replaceRange, type TextRange } from '../text';

export interface EditorText {
  text: string;
  selection: TextRange;
}

export type InlineMarker = '**' | '*' | '~~' | '`';
export type LineStyle = 'heading' | 'bullet' | 'number' | 'checklist' | 'quote';

/** Tested in this order, because a checklist item also starts like a bullet. */
const LINE_STYLES: Record<LineStyle, { pattern: RegExp; getPrefix(number: number): string }> = {
  checklist: { pattern: /^[-*+] \[[ xX]\] /, getPrefix: () => '- [ ] ' },
  bullet: { pattern: /^[-*+] /, getPrefix: () => '- ' },
  number: { pattern: /^\d+[.)] /, getPrefix: (number) => `${number}. ` },
  heading: { pattern: /^#{1,6} /, getPrefix: () => '## ' },
  quote: { pattern: /^> /, getPrefix: () => '> ' },
};

interface ParsedLine {
  indent: string;
  style: LineStyle | null;
  prefix: string;
  content: string;
}

export function replaceAndMoveCursor(
  text: string,
  range: TextRange,
  insertion: string,
): EditorText {
  const cursor = range.start + insertion.length;
  return { text: replaceRange(text, range, insertion), selection: { start: cursor, end: cursor } };
}

/** Wraps the selection in `marker`, or unwraps it. */
export function toggleInlineMarker(
  { text, selection }: EditorText,
  marker: InlineMarker,
): EditorText {
  // Markdown ignores a marker that has a space on its inner side.
  const selectedText = text.slice(selection.start, selection.end);
  const content = selectedText.trim();
  const start = selection.start + selectedText.indexOf(content);
  const end = start + content.length;
  const shift = isWrapped(text, { start, end }, marker) ? -marker.length : marker.length;
  return {
    text:
      shift < 0
        ? replaceRange(text, { start: start + shift, end: end - shift }, content)
        : replaceRange(text, { start, end }, marker + content + marker),
    selection: { start: start + shift, end: end + shift },
  };
}

/** Gives the selected lines `style`, or removes it when all of them have it. */
export function toggleLineStyle({ text, selection }: EditorText, style: LineStyle): EditorText {
  const range = getLineRange(text, selection);
  const lines = text.slice(range.start, range.end).split('\n').map(parseLine);
  const isRemoval = lines.every((line) => line.style === style);
  const replacement = lines
    .map(({ indent, content }, index) => {
      const prefix = isRemoval ? '' : LINE_STYLES[style].getPrefix(index + 1);
      return indent + prefix + content;
    })
    .join('\n');
  const replacementEnd = range.start + replacement.length;
  const end = Math.max(range.start, replacementEnd - (range.end - selection.end));
  return {
    text: replaceRange(text, range, replacement),
    selection: { start: selection.start === selection.end ? end : range.start, end },
  };
}

/**
 * If `nextText` adds a line break after a list item, starts the next item, or ends the list when
 * that item is empty. Returns null for any other edit.
 */
export function continueList({ text, selection }: EditorText, nextText: string): EditorText | null {
  if (nextText.length !== text.length + 1) return null;
  // An input may report the moved cursor before it reports the text.
  const offset = [selection.start, selection.start - 1].find(
    (start) =>
      nextText[start] === '\n' && replaceRange(text, { start, end: start }, '\n') === nextText,
  );
  if (offset === undefined) return null;

  const cursor = { start: offset, end: offset };
  const range = getLineRange(text, cursor);
  const { indent, style, prefix, content } = parseLine(text.slice(range.start, range.end));
  const isInContent = offset >= range.end - content.length;
  if (!style || style === 'heading' || !isInContent) return null;
  if (content === '') return replaceAndMoveCursor(text, range, '');
  const nextPrefix = LINE_STYLES[style].getPrefix(Number.parseInt(prefix, 10) + 1);
  return replaceAndMoveCursor(text, cursor, `\n${indent}${nextPrefix}`);
}

function parseLine(line: string): ParsedLine {
  const rest = line.trimStart();
  const indent = line.slice(0, line.length - rest.length);
  for (const style of Object.keys(LINE_STYLES) as LineStyle[]) {
    const prefix = LINE_STYLES[style].pattern.exec(rest)?.[0];
    if (prefix) return { indent, style, prefix, content: rest.slice(prefix.length) };
  }
  return { indent, style: null, prefix: '', content: rest };
}

function isWrapped(text: string, { start, end }: TextRange, marker: InlineMarker): boolean {
  let count = 0;
  while (text[start - count - 1] === marker[0] && text[end + count] === marker[0]) count++;
  // Two asterisks are bold alone; one or three include italic.
  return marker === '*' ? count % 2 === 1 : count >= marker.length;
}
