import { alignToCodePoint } from '../text';
import { MAX_NOTE_TITLE_LENGTH } from './records';

const COPY_SUFFIX = ' (copy)';

/** Returns the non-blank lines of `body` that `otherBody` lacks. */
export function findDifferingLines(body: string, otherBody: string): string[] {
  const otherLines = new Set(otherBody.split('\n'));
  return body.split('\n').filter((line) => !otherLines.has(line) && line.trim() !== '');
}

/** Returns the offset at which `line` departs from the most similar of `otherLines`. */
export function findDifferenceOffset(line: string, otherLines: readonly string[]): number {
  const prefixLengths = otherLines.map((otherLine) => {
    let length = 0;
    while (length < line.length && line[length] === otherLine[length]) length++;
    return length;
  });
  return Math.max(0, ...prefixLengths);
}

export function getCopyTitle(title: string): string {
  const maxLength = MAX_NOTE_TITLE_LENGTH - COPY_SUFFIX.length;
  return title.slice(0, alignToCodePoint(title, maxLength)) + COPY_SUFFIX;
}
