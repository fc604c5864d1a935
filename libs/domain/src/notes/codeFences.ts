import type { TextRange } from '../text';

const FENCE_LINE = /^[ \t>]*(`{3,}|~{3,})(.*)\r?\n?/gm;

export interface CodeFence extends TextRange {
  marker: string;
  content: TextRange;
}

/** Finds the fenced code blocks. One that is never closed runs to the end of `markdown`. */
export function findCodeFences(markdown: string): CodeFence[] {
  if (!markdown.includes('```') && !markdown.includes('~~~')) return [];
  const fences: CodeFence[] = [];
  let openFence: CodeFence | null = null;
  for (const match of markdown.matchAll(FENCE_LINE)) {
    const [line, marker = '', info = ''] = match;
    const lineEnd = match.index + line.length;
    if (!openFence && !info.includes('`')) {
      const content = { start: lineEnd, end: markdown.length };
      openFence = { start: match.index, end: markdown.length, marker, content };
      fences.push(openFence);
    } else if (openFence && marker.startsWith(openFence.marker) && info.trim() === '') {
      openFence.content.end = match.index;
      openFence.end = lineEnd;
      openFence = null;
    }
  }
  return fences;
}
