import { checkImport, describeTransactions } from '../../../../../dev/testing/checkImport';

test('OFX values need no end tags, and the date stays as written', async () => {
  const content = `OFXHEADER:100\n\n<OFX><STMTTRN><DTPOSTED>20270203000000[-8:PST]<TRNAMT>-4.50<MEMO><NAME>B&amp;Q &amp;lt;1&amp;gt;</STMTTRN></OFX>`;

  expect(await describeTransactions(content)).toEqual(['2027-02-03 -450 B&Q <1>']);
});

test('OFX 2 text may be CDATA', async () => {
  const content = `<?xml version="1.0"?><OFX><STMTTRN><DTPOSTED>20270203</DTPOSTED><TRNAMT>4,50</TRNAMT><NAME><![CDATA[A <b> ]]></NAME></STMTTRN></OFX>`;

  expect(await describeTransactions(content)).toEqual(['2027-02-03 450 A <b>']);
});

test('a QIF split keeps its parts and its total', async () => {
  const { records } = await checkImport(
    "!Type:Bank\nD2/14' 7\nU-7.00\nT-7.00\nSFood\n$-5.00\nSHome\n$-2.00\n^",
  );

  expect(records).toMatchObject([
    {
      date: '2007-02-14',
      signedCents: -700,
      splits: [
        { categoryName: 'Food', amountCents: 500 },
        { categoryName: 'Home', amountCents: 200 },
      ],
    },
  ]);
});

test('a QIF category list holds no transactions', async () => {
  const report = await checkImport(
    '!Type:Cat\nNFood\nDGroceries\n^\n!Type:CCard\nD2/14/27\nT-1\n^',
  );

  expect(report).toMatchObject({ recordCount: 1, skippedRowCount: 0 });
});
