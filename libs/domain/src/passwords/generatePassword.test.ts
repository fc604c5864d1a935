import { randomBytes } from 'node:crypto';
import { DEFAULT_GENERATOR_OPTIONS, generatePassword } from './generatePassword';

function createByteSource(bytes: number[]) {
  return (byteCount: number) => Uint8Array.from(bytes.splice(0, byteCount));
}

test.each([8, 64])('a password of length %d has every chosen class', (length) => {
  const password = generatePassword({ ...DEFAULT_GENERATOR_OPTIONS, length }, randomBytes);

  expect(password).toHaveLength(length);
  expect(password).toMatch(/^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[^a-zA-Z\d])/);
});

test('a class that is not chosen does not appear', () => {
  expect(generatePassword({ length: 64, characterClasses: ['digits'] }, randomBytes)).toMatch(
    /^\d+$/,
  );
});

test('bytes that would favour the first characters are discarded', () => {
  const source = createByteSource([250, 255, 249, 0, 1, 2, 3, 4, 5, 16]);

  expect(generatePassword({ length: 8, characterClasses: ['digits'] }, source)).toBe('90123456');
});

test('a candidate that lacks a class is replaced as a whole', () => {
  const source = createByteSource([0, 1, 2, 3, 4, 5, 6, 7, 10, 9, 9, 9, 9, 9, 9, 9]);
  const options = { length: 8, characterClasses: ['digits', 'lowercase'] } as const;

  expect(generatePassword(options, source)).toBe('a9999999');
});

test.each([{ length: 7 }, { length: 65 }, { characterClasses: [] }])('%j is refused', (changes) => {
  expect(() => generatePassword({ ...DEFAULT_GENERATOR_OPTIONS, ...changes }, randomBytes)).toThrow(
    RangeError,
  );
});
