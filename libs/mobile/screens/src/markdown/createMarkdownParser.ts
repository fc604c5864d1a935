import { getLinkLabel, WIKI_LINK_PATTERN } from '@daykeep/domain/notes';
import { MarkdownIt, type MarkdownProps } from 'react-native-markdown-display';
import { isOpenableUrl } from './isOpenableUrl';

// markdown-it ships no types. These describe the members that the rules below use.
interface Token {
  type: string;
  content: string;
  children: Token[] | null;
  /** The first and last source line. */
  map: [number, number] | null;
  attrSet(name: string, value: string | number | boolean): void;
}

interface InlineState {
  src: string;
  pos: number;
  posMax: number;
  push(type: string, tag: string, nesting: 0): Token;
}

const WIKI_LINK = new RegExp(WIKI_LINK_PATTERN, 'y');
const CHECKBOX = /^\[([ xX])\](?:\s+|$)/;

// markdown-display treats images and hard breaks as blocks, which breaks the text around them.
const REPLACED_TOKEN_TYPES: Record<string, string> = {
  image: 'image_description',
  hardbreak: 'softbreak',
};

/** Raw HTML stays text, no image token survives, and only openable addresses become links. */
export function createMarkdownParser({
  hasWikiLinks,
}: {
  hasWikiLinks: boolean;
}): MarkdownProps['markdownit'] {
  // Without the `code` rule, an indented line is ordinary text.
  const parser = MarkdownIt({ html: false, linkify: true }).disable('code');
  parser.validateLink = isOpenableUrl;
  parser.core.ruler.before('inline', 'checklists', markChecklistItems);
  parser.core.ruler.push('inline_replacements', replaceInlineTokens);
  if (hasWikiLinks) parser.inline.ruler.before('link', 'wiki_link', parseWikiLink);
  return parser;
}

function parseWikiLink(state: InlineState, isSilent: boolean): boolean {
  WIKI_LINK.lastIndex = state.pos;
  const [source = '', title = '', label] = WIKI_LINK.exec(state.src) ?? [];
  if (title.trim() === '' || state.pos + source.length > state.posMax) return false;
  if (!isSilent) {
    const token = state.push('wiki_link', '', 0);
    token.content = getLinkLabel(title, label);
    token.attrSet('title', title.trim());
  }
  state.pos += source.length;
  return true;
}

function markChecklistItems({ tokens }: { tokens: Token[] }): void {
  tokens.forEach((item, index) => {
    const inline = tokens[index + 2];
    const isItemText =
      item.type === 'list_item_open' && tokens[index + 1]?.type === 'paragraph_open';
    const checkbox = isItemText && inline && CHECKBOX.exec(inline.content);
    if (!checkbox || !inline.map) return;
    inline.content = inline.content.slice(checkbox[0].length);
    item.attrSet('isChecked', checkbox[1] !== ' ');
    item.attrSet('lineIndex', inline.map[0]);
    item.attrSet('source', inline.content);
  });
}

function replaceInlineTokens({ tokens }: { tokens: Token[] }): void {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    token.type = REPLACED_TOKEN_TYPES[token.type] ?? token.type;
    token.children = null;
  }
}
