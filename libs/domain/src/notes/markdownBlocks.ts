import { findChunkEnd, splitIntoChunks } from '../text';
import { findCodeFences, type CodeFence } from './codeFences';

const MIN_BLOCK_LENGTH = 1200;
const MAX_BLOCK_LENGTH = 8000;

/** The line break before a top-level paragraph or list item. */
const BLOCK_BOUNDARY = /\n\r?\n(?=\S)|\n(?=[-*+] |\d+[.)] )/;

export interface MarkdownBlock {
  /** Where the block starts in the whole text. */
  offset: number;
  source: string;
}

/** Splits a text into blocks that are parsed independently, so that a list can virtualize them. */
export function splitMarkdownBlocks(markdown: string): MarkdownBlock[] {
  const fences = findCodeFences(markdown);
  const blocks: MarkdownBlock[] = [];
  let fenceIndex = 0;
  let offset = 0;
  while (offset < markdown.length) {
    let end = findBlockEnd(markdown, offset);
    while ((fences[fenceIndex]?.end ?? Infinity) <= end) fenceIndex++;
    const fence = fences[fenceIndex];
    if (fence && fence.start < end) {
      const precedingText = markdown.slice(offset, fence.start);
      blocks.push({ offset, source: precedingText }, ...splitCodeFence(markdown, fence));
      end = fence.end;
    } else {
      blocks.push({ offset, source: markdown.slice(offset, end) });
    }
    offset = end;
  }
  return blocks.filter(({ source }) => source.trim() !== '');
}

function findBlockEnd(markdown: string, start: number): number {
  const searchStart = start + MIN_BLOCK_LENGTH;
  const boundary = BLOCK_BOUNDARY.exec(markdown.slice(searchStart, start + MAX_BLOCK_LENGTH));
  return boundary
    ? searchStart + boundary.index + boundary[0].length
    : findChunkEnd(markdown, start, MAX_BLOCK_LENGTH);
}

/** Each chunk of the code gets an opening fence of its own. */
function splitCodeFence(markdown: string, { marker, content }: CodeFence): MarkdownBlock[] {
  let offset = content.start;
  const code = markdown.slice(content.start, content.end);
  return splitIntoChunks(code, MAX_BLOCK_LENGTH).map((chunk) => {
    const block = { offset, source: `${marker}\n${chunk}` };
    offset += chunk.length;
    return block;
  });
}
