import { flattenSections } from './flattenSections';

function listPositions(...itemsBySection: string[][]) {
  const sections = itemsBySection.map((items, index) => ({ key: String(index), items }));
  return flattenSections(sections, (item) => item).map((entry) =>
    entry.type === 'row' ? entry.position : 'header',
  );
}

test('positions rows within their own section', () => {
  expect(listPositions(['a', 'b', 'c'], ['d'])).toEqual([
    'header',
    'first',
    'middle',
    'last',
    'header',
    'only',
  ]);
});

test('omits a section without items', () => {
  expect(listPositions([], ['a'])).toEqual(['header', 'only']);
});

test('gives an item a distinct key in each section', () => {
  const entries = flattenSections(
    [
      { key: 'pinned', items: ['a'] },
      { key: 'all', items: ['a'] },
    ],
    (item) => item,
  );

  expect(entries.map(({ key }) => key)).toEqual(['pinned', 'pinned/a', 'all', 'all/a']);
});
