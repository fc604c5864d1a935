import { getBacklinkContext } from './plainText';
import { findWikiLinks, getTitleKey, renameWikiLinks } from './wikiLinks';

const listTitles = (markdown: string) => findWikiLinks(markdown).map(({ title }) => title);

test.each([
  ['a plain link', 'See [[Lisbon]].', ['Lisbon']],
  ['a labelled link', '[[Lisbon|spring]]', ['Lisbon']],
  ['a labelled link in a table', '| [[Lisbon\\|spring]] |', ['Lisbon']],
  ['a link after an unmatched backtick', 'a ` b [[Lisbon]]', ['Lisbon']],
  ['a link after a closed fence', '```\n[[A]]\n```\n[[B]]', ['B']],
  ['no link in a code span', '`[[A]]` and ``x ` [[B]]``', []],
  ['no link in an unclosed fence', '~~~\n[[A]]', []],
  ['no escaped link', '\\[[A]]', []],
  ['no blank link', '[[ ]]', []],
])('finds %s', (_name, markdown, expectedTitles) => {
  expect(listTitles(markdown)).toEqual(expectedTitles);
});

test('a title with brackets is matched by a link without them', () => {
  expect(getTitleKey('Plan [Draft]')).toBe('plan draft');
});

test('a rename ignores the case and the spaces of a link', () => {
  expect(renameWikiLinks('[[ lisbon ]]', 'Lisbon', 'Porto')).toBe('[[Porto]]');
});

test('a rename inserts dollar signs literally', () => {
  expect(renameWikiLinks('[[Lisbon]]', 'Lisbon', '$& $1')).toBe('[[$& $1]]');
});

test('a backlink shows its line as plain text', () => {
  expect(getBacklinkContext('Intro\n- [ ] **Book** [[Lisbon|the trip]]\nEnd', 'Lisbon')).toEqual({
    text: 'Book the trip',
    label: 'the trip',
  });
});
