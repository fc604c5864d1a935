import { getLineRange, replaceRange } from '../text';

const CHECKBOX_PREFIX = /^((?:[ \t>]*(?:[-*+]|\d+[.)]))+[ \t]+\[)[ xX]\]/;

/** The line that is `lineIndex` lines after `blockOffset`. */
export interface ChecklistPosition {
  blockOffset: number;
  lineIndex: number;
}

/** Returns `markdown` unchanged if the line has no checkbox. */
export function setChecklistItem(
  markdown: string,
  { blockOffset, lineIndex }: ChecklistPosition,
  isChecked: boolean,
): string {
  let lineStart = blockOffset;
  for (let count = 0; count < lineIndex; count++) {
    lineStart = markdown.indexOf('\n', lineStart) + 1;
    if (lineStart === 0) return markdown;
  }
  const { end } = getLineRange(markdown, { start: lineStart, end: lineStart });
  const prefix = CHECKBOX_PREFIX.exec(markdown.slice(lineStart, end))?.[1];
  if (prefix === undefined) return markdown;
  const start = lineStart + prefix.length;
  return replaceRange(markdown, { start, end: start + 1 }, isChecked ? 'x' : ' ');
}
