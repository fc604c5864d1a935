import { ratePasswordStrength } from './passwordStrength';

test.each([
  'x7#Kq',
  'password',
  'P@ssw0rd123!',
  'Summer2026!',
  '1234567890123456',
  'qwertyuiopasdfgh',
  '1qaz2wsx3edc',
  'aaaaaaaaaaaaaaaaaaaaaaaa',
  'x7#Kx7#Kx7#Kx7#K',
  'Elephantine1',
  '83920571',
])('%s is weak', (password) => {
  expect(ratePasswordStrength(password)).toBe('weak');
});

test('8 random characters are fair', () => {
  expect(ratePasswordStrength('x7#Kq9Z&')).toBe('fair');
});

test.each(['vK7#qzD2-xW9pL4@hT6m', 'copper lantern drifts over maple'])(
  '%s is strong',
  (password) => {
    expect(ratePasswordStrength(password)).toBe('strong');
  },
);

test('a word from the title or username counts as guessable', () => {
  expect(ratePasswordStrength('N0rthb4nk#71')).not.toBe('weak');
  expect(ratePasswordStrength('N0rthb4nk#71', 'Northbank sam')).toBe('weak');
});
