import { checkImport } from '../../../../../dev/testing/checkImport';

test.each([
  ['Chrome', 'name,url,username,password,note\nShop,https://shop.test,ada,pw,'],
  ['Apple', 'Title,URL,Username,Password,Notes,OTPAuth\nShop,https://shop.test,ada,pw,,'],
  [
    '1Password',
    'Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes\nShop,https://shop.test,ada,pw,,false,false,,',
  ],
  [
    'Bitwarden',
    'type,name,login_uri,login_username,login_password\nlogin,Shop,https://shop.test,ada,pw',
  ],
])('a CSV export from %s gives its entry', async (_, content) => {
  const { records } = await checkImport(content);

  expect(records).toMatchObject([
    { title: 'Shop', site: 'https://shop.test', username: 'ada', password: 'pw', note: '' },
  ]);
});

test('an entry without a title is named after its site', async () => {
  const { records } = await checkImport('url,username,password\nhttps://www.shop.test/a,ada,pw');

  expect(records).toMatchObject([{ title: 'shop.test' }]);
});

test('other columns and an invalid one-time code key go into the note', async () => {
  const { records } = await checkImport('name,password,totp,extra,PIN\nShop,pw,12,Hello,0042');

  expect(records).toMatchObject([{ totp: '', note: 'Hello\n\nPIN: 0042\nOne-time code key: 12' }]);
});

test('an entry in the recycle bin is skipped', async () => {
  const { skippedRows } = await checkImport('Group,Title,Password\nRoot/Recycle Bin,Old,pw');

  expect(skippedRows).toEqual([
    { title: 'Row 2: Old', reason: 'It was in the other app’s trash.' },
  ]);
});

test('a password over the limit is skipped rather than shortened', async () => {
  const { skippedRows } = await checkImport(`Title,Password\nLong,${'x'.repeat(1001)}`);

  expect(skippedRows).toEqual([
    { title: 'Row 2: Long', reason: 'Its password is over the limit.' },
  ]);
});

test('a Bitwarden card arrives as a note', async () => {
  const item = { type: 3, name: 'Visa', notes: null, card: { expMonth: '4', code: null } };

  const { records } = await checkImport(JSON.stringify({ items: [item] }));

  expect(records).toMatchObject([{ title: 'Visa', password: '', note: 'exp month: 4' }]);
});
