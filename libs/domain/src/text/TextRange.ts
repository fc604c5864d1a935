/** Offsets in UTF-16 code units. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export function replaceRange(text: string, { start, end }: TextRange, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

/** Returns the whole lines that `range` touches, without the final line break. */
export function getLineRange(text: string, { start, end }: TextRange): TextRange {
  const lineBreakOffset = text.indexOf('\n', end);
  return {
    start: start === 0 ? 0 : text.lastIndexOf('\n', start - 1) + 1,
    end: lineBreakOffset === -1 ? text.length : lineBreakOffset,
  };
}

/** Moves `offset` back if it would split a surrogate pair. */
export function alignToCodePoint(text: string, offset: number): number {
  return (text.charCodeAt(offset) & 0xfc00) === 0xdc00 ? offset - 1 : offset;
}

/** Returns the end of a chunk of at most `maxLength`: after a line if possible, else a word. */
export function findChunkEnd(text: string, start: number, maxLength: number): number {
  if (text.length - start <= maxLength) return text.length;
  const chunk = text.slice(start, start + maxLength);
  const length = chunk.lastIndexOf('\n') + 1 || chunk.lastIndexOf(' ') + 1 || maxLength;
  return alignToCodePoint(text, start + length);
}

/** The chunks concatenate to `text`. There is always at least one. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let start = 0;
  do {
    const end = findChunkEnd(text, start, maxLength);
    chunks.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return chunks;
}
