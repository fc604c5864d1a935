import { getSiteHost, getSiteUrl } from './siteAddress';

test.each([
  ['bank.example', 'https://bank.example'],
  [' bank.example:8443/login?a=1 ', 'https://bank.example:8443/login?a=1'],
  ['HTTP://router/admin', 'http://router/admin'],
])('"%s" opens %s', (site, expectedUrl) => {
  expect(getSiteUrl(site)).toBe(expectedUrl);
});

test.each([
  '',
  'My bank',
  'javascript:alert(1)',
  'tel:12345',
  'file:///notes.txt',
  'intent://scan/#Intent;end',
  'mailto:sam@example.com',
  'https://bank.example@other.example',
])('"%s" opens nothing', (site) => {
  expect(getSiteUrl(site)).toBeNull();
});

test('the host leaves out the scheme, www and the path', () => {
  expect(getSiteHost('https://www.Bank.example/login')).toBe('bank.example');
});
