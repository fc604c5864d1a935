import { normalizeSearchText } from './searchText';
import { splitIntoChunks } from './TextRange';

test.each([
  ['Café CRÈME', 'cafe creme'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ＡＢＣ１', 'abc1'],
  ['ｶﾀｶﾅ', 'カタカナ'],
  ['Mum’s', "mum's"],
])('%s is searched as %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('chunks end after a line when there is one', () => {
  expect(splitIntoChunks('one\ntwo three', 10)).toEqual(['one\n', 'two three']);
});

test('chunks never split a surrogate pair', () => {
  expect(splitIntoChunks('😀😀😀', 3)).toEqual(['😀', '😀', '😀']);
});
