import { getDocumentFileName, getTitleFromFileName } from './fileNames';

test.each([
  ['Lease 2027', 'pdf', 'Lease 2027.pdf'],
  ['../../keys', 'pdf', 'keys.pdf'],
  ['..', null, 'Document'],
  ['Bills 1/2\n', 'txt', 'Bills 1 2.txt'],
  ['Scan', '/../x', 'Scan'],
])('the title %j with extension %j is shared as %j', (title, fileExtension, expectedName) => {
  expect(getDocumentFileName({ title, fileExtension })).toBe(expectedName);
});

test.each([
  ['Tax return.final.PDF', 'Tax return.final'],
  ['.pdf', 'Document'],
])('the file %j gets the title %j', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});
