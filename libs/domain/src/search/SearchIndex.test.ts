import fc from 'fast-check';
import { splitSearchTerms } from '../text';
import { findMatchExcerpt, splitAtMatches } from './highlights';
import { SearchIndex } from './SearchIndex';

interface Item {
  key: string;
  title: string;
  body?: string;
}

function createIndex(items: Item[]) {
  const index = new SearchIndex<Item>({
    getTitle: ({ title }) => title,
    getBody: ({ body = '' }) => body,
    getSortKey: ({ key }) => key,
  });
  items.forEach((item) => index.add(item));
  return index;
}

const searchKeys = (index: SearchIndex<Item>, query: string, limit?: number) =>
  index.search(splitSearchTerms(query), limit).map(({ key }) => key);

const listMatches = (text: string, query: string) =>
  splitAtMatches(text, splitSearchTerms(query))
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);

describe('SearchIndex', () => {
  test('ranks title matches above more recent body matches', () => {
    const index = createIndex([
      { key: '1', title: 'Tram map' },
      { key: '3', title: 'Lisbon', body: 'tram passes' },
      { key: '2', title: 'Trams' },
    ]);
    expect(searchKeys(index, 'tram')).toEqual(['2', '1', '3']);
  });

  test('needs every term, in the title or the body', () => {
    const index = createIndex([
      { key: '1', title: 'Lisbon', body: 'tram' },
      { key: '2', title: 'Porto', body: 'tram' },
    ]);
    expect(searchKeys(index, 'tram lisbon')).toEqual(['1']);
  });

  test.each(['東京', '京', 'ラーメン', '火锅'])('finds %s inside unspaced text', (query) => {
    const body = '来週は東京でラーメンを食べる。我们去吃火锅吧。'.repeat(20);
    expect(searchKeys(createIndex([{ key: '1', title: 'Trip', body }]), query)).toEqual(['1']);
  });

  test('stops at the limit', () => {
    const index = createIndex(['1', '2', '3'].map((key) => ({ key, title: 'Tram' })));
    expect(searchKeys(index, 'tram', 2)).toEqual(['3', '2']);
  });

  test('forgets a removed item', () => {
    const items = ['1', '2', '3'].map((key) => ({ key, title: 'Tram' }));
    const index = createIndex(items);
    index.remove({ key: '2', title: 'Tram' });
    expect(searchKeys(index, 'tram')).toEqual(['3', '1']);
  });

  test('finds what a scan finds in long texts, after removals too', () => {
    const unit = fc.constantFrom(...'aabbcde  \n\t');
    const items = fc.array(
      fc.record({ body: fc.string({ unit, minLength: 200 }), isRemoved: fc.boolean() }),
    );
    fc.assert(
      fc.property(items, fc.string({ unit, minLength: 1 }), (sources, query) => {
        const terms = splitSearchTerms(query);
        fc.pre(terms.length > 0);
        const allItems = sources.map((source, index) => ({
          ...source,
          key: `${index}`,
          title: 'x',
        }));
        const index = createIndex(allItems);
        allItems.filter(({ isRemoved }) => isRemoved).forEach((item) => index.remove(item));
        const expectedKeys = allItems
          .filter(({ body, isRemoved }) => !isRemoved && terms.every((term) => body.includes(term)))
          .map(({ key }) => key);
        expect(searchKeys(index, query).sort()).toEqual(expectedKeys.sort());
      }),
      { seed: 1 },
    );
  });

  test('finds a long text by its new words only, after an edit', () => {
    const filler = 'word '.repeat(50);
    const item = { key: '1', title: 'Trip', body: `${filler}lisbon` };
    const index = createIndex([item]);
    index.remove(item);
    index.add({ ...item, body: `${filler}porto` });
    expect([searchKeys(index, 'lisbon'), searchKeys(index, 'porto')]).toEqual([[], ['1']]);
  });

  test('finds a word in a text that is too long to index', () => {
    const body = `${'word '.repeat(5000)}lisbon`;
    expect(searchKeys(createIndex([{ key: '1', title: 'Trip', body }]), 'lisb')).toEqual(['1']);
  });

  test.each([20, 250])(
    'the filters hide no substring of a text of at least %i characters',
    (minLength) => {
      const bodies = fc.string({ unit: fc.constantFrom(...'abcя東京語ア1'), minLength });
      fc.assert(
        fc.property(
          bodies,
          fc.nat(minLength - 10),
          fc.integer({ min: 1, max: 9 }),
          (body, start, length) => {
            const index = createIndex([{ key: '1', title: 'x', body }]);
            expect(searchKeys(index, body.slice(start, start + length))).toEqual(['1']);
          },
        ),
        { seed: 1 },
      );
    },
  );
});

describe('highlights', () => {
  test('mark the accented source of a match', () => {
    expect(listMatches('Le Café', 'cafe')).toEqual(['Café']);
  });

  test('stay aligned when normalizing changes the length', () => {
    expect(listMatches('Große Straße 5', 'strasse')).toEqual(['Straße']);
  });

  test('merge overlapping terms', () => {
    expect(listMatches('tramway', 'tram amw')).toEqual(['tramw']);
  });

  test('an excerpt starts at a word shortly before a distant match', () => {
    const text = `${'filler '.repeat(1000)}the needle`;
    expect(findMatchExcerpt(text, ['needle'])).toBe('…filler filler the needle');
  });
});
