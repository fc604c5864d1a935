import type { ReactNode } from 'react';
import Markdown, { AstRenderer } from 'react-native-markdown-display';
import { blockRules } from './blockRules';
import { createMarkdownParser } from './createMarkdownParser';
import { inlineRules } from './inlineRules';
import { MarkdownContext, type MarkdownHandlers } from './MarkdownContext';

// The library's default rules, which load remote images and open any address, are left out.
// Every rule keys its element by `node.index`: `node.key` changes on each parse, which would
// remount a checkbox when it is ticked.
const renderer = new AstRenderer({ ...blockRules, ...inlineRules }, {});
const plainParser = createMarkdownParser({ hasWikiLinks: false });
const wikiParser = createMarkdownParser({ hasWikiLinks: true });

interface MarkdownViewProps extends MarkdownHandlers {
  /** Rendered at once. Split a long text with `splitMarkdownBlocks` and virtualize the blocks. */
  source: string;
}

/** Renders untrusted Markdown. It loads nothing, and opens only http, https and mailto links. */
export function MarkdownView({ source, ...handlers }: MarkdownViewProps): ReactNode {
  return (
    <MarkdownContext value={handlers}>
      <Markdown renderer={renderer} markdownit={handlers.wikiLinks ? wikiParser : plainParser}>
        {source}
      </Markdown>
    </MarkdownContext>
  );
}
