import { createSignInSchema, normalizeServerUrl } from './signInSchema';

test.each([
  ['daykeep.example.com', 'https://daykeep.example.com'],
  [' HTTPS://Daykeep.Example.com/ ', 'https://daykeep.example.com'],
  ['example.com:8443/Daykeep//', 'https://example.com:8443/Daykeep'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('normalizes %j to %s', (text, expectedUrl) => {
  expect(normalizeServerUrl(text)).toBe(expectedUrl);
});

test.each(['', 'https://', 'ftp://a.example', 'me@a.example', 'a.example?x', 'a b', 'a:70000'])(
  'rejects the server address %j',
  (text) => {
    expect(normalizeServerUrl(text)).toBeNull();
  },
);

test('a release build refuses plain http', () => {
  const address = { email: 'a@example.com', serverUrl: 'http://example.com' };

  const { error } = createSignInSchema(false).safeParse(address);

  expect(error?.issues[0]?.message).toBe('Use a secure address that starts with https://.');
});

test('an email address ignores case and surrounding spaces', () => {
  const address = { email: ' Name@Example.com ', serverUrl: 'example.com' };

  expect(createSignInSchema(false).parse(address).email).toBe('name@example.com');
});
