import { checkImport } from '../../../../dev/testing/checkImport';

test.each<[string, string | Buffer]>([
  ['is empty', ' \n'],
  ['is a PDF', '%PDF-1.7'],
  ['is a spreadsheet or a ZIP archive', 'PK\x03\x04'],
  ['isn’t a text file', Buffer.from([1, 0, 0, 2])],
  ['is larger than 25 MB', Buffer.alloc(25 * 1024 * 1024 + 1)],
  ['holds no transactions', 'Name,City\nAda,London'],
  ['Row 2 has a quotation mark', 'Date,Payee,Amount\n2027-02-03,"Shop,-1.00\n2027-02-04,Bar,-2.00'],
  ['This statement is cut off', '<OFX><STMTTRN><TRNAMT>-4'],
  ['This calendar is cut off', 'BEGIN:VCALENDAR\nBEGIN:VEVENT'],
  ['damaged or cut off', '{"items": ['],
  ['This export is encrypted', '{"encrypted": true}'],
  ['needs a newer version', '{"format": "daykeep-export", "version": 2}'],
])('a file is refused with "%s"', async (expectedMessage, content) => {
  await expect(checkImport(content)).rejects.toThrow(expectedMessage);
});

test('a Markdown note keeps its links, and takes tags from front matter and prose', async () => {
  const content = '---\ntags:\n  - travel\n---\nSee [[Porto]] #food #1 `#code`\n';

  const { records } = await checkImport(content, 'Lisbon.md');

  expect(records).toMatchObject([
    {
      fields: {
        title: 'Lisbon',
        tags: ['travel', 'food'],
        body: 'See [[Porto]] #food #1 `#code`\n',
      },
    },
  ]);
});
