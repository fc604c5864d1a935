import type { z } from 'zod';
import { addTags, MAX_NOTE_TITLE_LENGTH, MAX_TAG_LENGTH, noteSchema } from '../../notes';
import { findCodeFences } from '../../notes/codeFences';

export interface ImportedNote {
  /** Set by Daykeep's own exports. */
  id?: string;
  fields: z.output<typeof noteSchema>;
}

const FRONT_MATTER = /^---[ \t]*\n((?:[\w-]+:.*\n)(?:.*\n)*?)---[ \t]*(?:\n+|$)/;
/** `tags: a, b`, `tags: [a, b]`, or `tags:` above a list. */
const TAGS_PROPERTY = /^tags?:(.*\n(?:[ \t]*- .*\n)*)/im;
const INLINE_TAG = /(?:^|\s)#([\w/\u00c0-\u1fff\u3040-\ud7ff-]+)/g;
/** Notion appends the page's id to each file name. */
const FILE_NAME_SUFFIX = /( [0-9a-f]{32})?\.\w+$/;

function listInlineTags(body: string): string[] {
  let prose = '';
  let offset = 0;
  for (const { start, end } of findCodeFences(body)) {
    prose += body.slice(offset, start);
    offset = end;
  }
  const matches = (prose + body.slice(offset)).replace(/`[^`\n]*`/g, '').matchAll(INLINE_TAG);
  return [...matches].map(([, tag = '']) => tag).filter((tag) => /[^\d/-]/.test(tag));
}

/**
 * The title is the file's name, because that is what `[[links]]` in other files refer to. Front
 * matter other than tags moves to a code block at the end.
 */
export function parseMarkdownNote(fileName: string, text: string): ImportedNote {
  const markdown = text.replace(/\r\n?/g, '\n');
  const [frontMatterBlock = '', properties = ''] = FRONT_MATTER.exec(markdown) ?? [];
  const content = markdown.slice(frontMatterBlock.length);
  const propertyTags = (TAGS_PROPERTY.exec(properties)?.[1] ?? '')
    .replace(/^[ \t]*- |[[\]"']/gm, '')
    .split(/[,\n]| (?=#)/);
  const tags = addTags([], [...new Set([...propertyTags, ...listInlineTags(content)])].join());
  const otherProperties = properties.replace(TAGS_PROPERTY, '');
  const fields = noteSchema.parse({
    title:
      fileName
        .normalize('NFC')
        .replace(FILE_NAME_SUFFIX, '')
        .trim()
        .slice(0, MAX_NOTE_TITLE_LENGTH) || 'Untitled',
    body: otherProperties.trim()
      ? `${content.trimEnd()}\n\n\`\`\`yaml\n${otherProperties}\`\`\`\n`
      : content,
    tags: tags.filter((tag) => tag.length <= MAX_TAG_LENGTH),
  });
  return { fields };
}
