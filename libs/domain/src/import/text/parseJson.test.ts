import { EXPORT_ENCODERS } from '../../exports';
import { parseJson } from './parseJson';

const { encodeStart, encodeRow, end } = EXPORT_ENCODERS.json;
const rows = Array.from({ length: 3000 }, (_, index) => ({
  Title: `Note ${index}`,
  Body: 'It ends like a row: "},\n{" and like a file: }]}',
}));
const exportText = encodeStart('notes') + rows.map(encodeRow).join('') + end;

function runParser(text: string) {
  const steps = parseJson(text);
  for (let stepCount = 1; ; stepCount++) {
    const { done, value } = steps.next();
    if (done) return { json: value, stepCount };
  }
}

test('a large export is parsed in several steps', () => {
  expect(runParser(exportText).stepCount).toBe(4);
});

test.each([
  ['as written', exportText],
  ['indented', JSON.stringify(JSON.parse(exportText), null, 2)],
  ['on one line', JSON.stringify(JSON.parse(exportText))],
  ['with CRLF', exportText.replaceAll('\n', '\r\n')],
  ['with a member after its rows', exportText.replace(/\}\n$/, ',"comment":"edited"}')],
])('a large export %s keeps every row in order', (_, text) => {
  expect(runParser(text).json).toMatchObject({ version: 1, scope: 'notes', rows });
});

test.each([
  ['cut off', exportText.slice(0, 100_000)],
  ['damaged in its first row', exportText.replace('"Note 0"', '"Note 0')],
])('a large export that is %s is refused', (_, text) => {
  expect(() => runParser(text)).toThrow('This JSON file is damaged or cut off.');
});
