import { setChecklistItem } from './checklists';
import { splitMarkdownBlocks } from './markdownBlocks';
import { deriveNoteTitle, getNotePreview } from './plainText';

const listSources = (markdown: string) => splitMarkdownBlocks(markdown).map(({ source }) => source);

describe('splitMarkdownBlocks', () => {
  test('keeps a short note whole', () => {
    expect(listSources('# Title\n\nText')).toEqual(['# Title\n\nText']);
  });

  test.each([
    ['paragraphs', 'Some words here.\n\n'],
    ['one list', '- [ ] An item\n'],
    ['one line', 'word '],
    ['one word', '字'],
  ])('splits 1 MB of %s into short blocks that lose nothing', (_name, unit) => {
    const markdown = unit.repeat(1_000_000 / unit.length);
    const sources = listSources(markdown);
    expect(sources.join('') === markdown).toBe(true);
    expect(sources.filter(({ length }) => length > 8000)).toHaveLength(0);
  });

  test('does not split at a blank line in code', () => {
    const code = 'line\n\n'.repeat(400);
    expect(listSources(`Before\n\`\`\`js\n${code}\`\`\`\nAfter`)).toEqual([
      'Before\n',
      `\`\`\`\n${code}`,
      'After',
    ]);
  });

  test('reopens the fence in each block of long code', () => {
    const sources = listSources(`~~~\n${'line\n'.repeat(4000)}~~~`);
    expect(sources.map((source) => source.slice(0, 4))).toEqual(['~~~\n', '~~~\n', '~~~\n']);
  });
});

describe('setChecklistItem', () => {
  test.each([
    ['- [ ] a\n- [ ] a', 0, 1, '- [ ] a\n- [x] a'],
    ['- [ ] a\r\n  1. [ ] b', 0, 1, '- [ ] a\r\n  1. [x] b'],
    ['> - [ ] a', 0, 0, '> - [x] a'],
    ['- [ ] a\n\n- [ ] b', 9, 0, '- [ ] a\n\n- [x] b'],
    ['text [ ] a', 0, 0, 'text [ ] a'],
    ['- [ ] a', 0, 3, '- [ ] a'],
  ])('in %j at offset %i, line %i', (markdown, blockOffset, lineIndex, expectedMarkdown) => {
    expect(setChecklistItem(markdown, { blockOffset, lineIndex }, true)).toBe(expectedMarkdown);
  });
});

describe('plain text', () => {
  test('a preview has no markup', () => {
    const body = '## Plan\n- [x] **Book** [a flat](https://example.com)\n> snake_case';
    expect(getNotePreview(body)).toBe('Plan · Book a flat · snake_case');
  });

  test('a preview moves to the line of a search match', () => {
    expect(getNotePreview('Intro\n- Buy *tram* passes', ['tram'])).toBe('Buy tram passes');
  });

  test('a derived title is the first line of text', () => {
    expect(deriveNoteTitle('\n# Groceries\nMilk')).toBe('Groceries');
  });
});
