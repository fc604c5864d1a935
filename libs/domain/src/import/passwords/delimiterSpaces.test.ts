import { checkImport } from '../../../../../dev/testing/checkImport';
import type { PasswordFields } from '../../passwords';

const HEADER = 'name,username,password\n';
const SPACED_HEADER = 'name, username, password\n';

async function listCredentials(content: string): Promise<string[]> {
  const { records } = await checkImport(content);
  return (records as PasswordFields[]).map(({ username, password }) => `${username}|${password}`);
}

test.each([HEADER, SPACED_HEADER, 'name, username,password\n'])(
  'rows with and without a space after each comma are read alike under %j',
  async (header) => {
    const credentials = await listCredentials(`${header}A, ada, one\nB,bob,two\nC, cy,three`);

    expect(credentials).toEqual(['ada|one', 'bob|two', 'cy|three']);
  },
);

test('a row without spaces is read after many rows with them', async () => {
  const credentials = await listCredentials(
    `${SPACED_HEADER}${'A, ada, one\n'.repeat(1000)}B,bob,two`,
  );

  expect(credentials.slice(-2)).toEqual(['ada|one', 'bob|two']);
});

test('semicolons are read like commas', async () => {
  expect(await listCredentials('name;username;password\nA; ada; a, b\nB;bob;two')).toEqual([
    'ada|a, b',
    'bob|two',
  ]);
});

describe('a password keeps its own spaces', () => {
  test('in a file without a space after any other comma', async () => {
    expect(await listCredentials(`${HEADER}A,ada, one `)).toEqual(['ada| one ']);
  });

  test('after the space of a spaced row', async () => {
    expect(await listCredentials(`${HEADER}A, ada,  one \nB,bob,two`)).toEqual([
      'ada| one ',
      'bob|two',
    ]);
  });

  test('in quotation marks', async () => {
    const credentials = await listCredentials(
      `${HEADER}A, ada, " o, ""ne"" "\nB,bob," two"\nC,cy, " three"`,
    );

    expect(credentials).toEqual(['ada| o, "ne" ', 'bob| two', 'cy| three']);
  });
});

test('a spaced row needs no space before a quotation mark', async () => {
  expect(await listCredentials(`${SPACED_HEADER}A,"a, da", one`)).toEqual(['a, da|one']);
});

test('a file of two columns that are always spaced loses the space', async () => {
  expect(await listCredentials('name, password\nA, one')).toEqual(['|one']);
});

test.each([
  `${HEADER}A,ada, one\nB, bob, two`,
  `${SPACED_HEADER}A,ada, one`,
  'name, password\nA, one\nB,two',
])('a password whose first space may belong to the comma is skipped in %j', async (content) => {
  const { skippedRows } = await checkImport(content);

  expect(skippedRows).toEqual([
    {
      title: 'Row 2: A',
      reason:
        'The file has a space after only some separators, so the space before this password may or may not be part of it. Put the password in quotation marks and import the file again.',
    },
  ]);
});
