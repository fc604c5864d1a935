import { continueList, toggleInlineMarker, toggleLineStyle, type EditorText } from './formatting';
import { completeLink, findLinkQuery, insertLink } from './linkSuggestions';
import { addTags } from './tags';

/** `‹` and `›` mark the selection. */
function parseEditorText(markedText: string): EditorText {
  const selection = { start: markedText.indexOf('‹'), end: markedText.indexOf('›') - 1 };
  return { text: markedText.replace(/[‹›]/g, ''), selection };
}

test.each([
  ['a ‹b› c', '**', 'a **‹b›** c'],
  ['a ‹b ›c', '**', 'a **‹b›** c'],
  ['a **‹b›** c', '**', 'a ‹b› c'],
  ['a **‹b›** c', '*', 'a ***‹b›*** c'],
  ['a ‹›', '`', 'a `‹›`'],
] as const)('%j with marker %s becomes %j', (before, marker, expected) => {
  expect(toggleInlineMarker(parseEditorText(before), marker)).toEqual(parseEditorText(expected));
});

test.each([
  ['mi‹›lk', 'checklist', '- [ ] mi‹›lk'],
  ['- [x] milk‹›', 'checklist', 'milk‹›'],
  ['- milk‹›', 'checklist', '- [ ] milk‹›'],
  ['‹a\nb›', 'number', '‹1. a\n2. b›'],
  ['‹›\nb', 'heading', '## ‹›\nb'],
] as const)('%j with style %s becomes %j', (before, style, expected) => {
  expect(toggleLineStyle(parseEditorText(before), style)).toEqual(parseEditorText(expected));
});

test.each([
  ['- [x] a‹›', '- [x] a\n', '- [x] a\n- [ ] ‹›'],
  ['  9. a‹›', '  9. a\n', '  9. a\n  10. ‹›'],
  ['- a\n- ‹›', '- a\n- \n', '- a\n‹›'],
])('Return in %j continues or ends the list', (before, nextText, expected) => {
  expect(continueList(parseEditorText(before), nextText)).toEqual(parseEditorText(expected));
});

test.each([
  ['text‹›', 'text\n'],
  ['## Title‹›', '## Title\n'],
  ['‹›- a', '\n- a'],
  ['- a\n‹›', '- a\n\n'],
])('Return in %j is left alone', (before, nextText) => {
  expect(continueList(parseEditorText(before), nextText)).toBeNull();
});

test('a link is made from the selection', () => {
  expect(insertLink(parseEditorText('to ‹Lisbon›'))).toEqual(parseEditorText('to [[Lisbon‹›]]'));
});

test('there is no link query after a closed link', () => {
  expect(findLinkQuery(parseEditorText('[[Lisbon]] ‹›'))).toBeNull();
});

test.each([
  ['[[Li‹› and', '[[Lisbon]]‹› and'],
  ['[[Li‹›]]', '[[Lisbon]]‹›'],
  ['[[Li‹›ma|trip]]', '[[Lisbon|‹›trip]]'],
  ['[[Li‹› and [[Porto]]', '[[Lisbon]]‹› and [[Porto]]'],
])('completing %j gives %j', (before, expected) => {
  const editorText = parseEditorText(before);
  const linkQuery = findLinkQuery(editorText);
  expect(linkQuery && completeLink(editorText.text, linkQuery, 'Lisbon')).toEqual(
    parseEditorText(expected),
  );
});

test('typed tags lose their number signs and duplicates', () => {
  expect(addTags(['Travel'], '#travel, #food, ')).toEqual(['Travel', 'food']);
});
