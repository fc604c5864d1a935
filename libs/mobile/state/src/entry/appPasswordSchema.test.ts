import { newAppPasswordSchema } from './appPasswordSchema';

test.each([
  ['12 characters', 'abcdefghijkl', 'abcdefghijkl', undefined],
  ['11 characters', 'abcdefghijk', 'abcdefghijk', 'Use at least 12 characters.'],
  ['6 surrogate pairs', '🔑'.repeat(6), '🔑'.repeat(6), 'Use at least 12 characters.'],
  ['a different repeat', 'abcdefghijkl', 'abcdefghijkL', 'The two passwords don’t match.'],
])('validates a password with %s', (_name, appPassword, confirmation, expectedMessage) => {
  const { error } = newAppPasswordSchema.safeParse({ appPassword, confirmation });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
