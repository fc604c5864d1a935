import { nodeCryptoService as cryptoService } from '../dev/fakes/nodeCryptoService';

const key = new Uint8Array(32).fill(7);
const encode = (text) => cryptoService.toBytes(text, 'utf8');

test('Argon2id matches the reference vector', async () => {
  const salt = Uint8Array.from({ length: 16 }, (_, index) => index);

  const derivedKey = await cryptoService.derivePasswordKey(
    encode('correct horse battery staple'),
    salt,
    { memoryKib: 65_536, passes: 5, parallelism: 1 },
  );

  expect(cryptoService.toText(derivedKey, 'hex')).toBe(
    '6d3c09b322b576e165f14cde1b917404a200a1cdc79527df8d8fd32e7a09d304',
  );
});

test('decrypt returns the encrypted text', () => {
  const ciphertext = cryptoService.encrypt(key, encode('Grüße'), encode('context'));

  const plaintext = cryptoService.decrypt(key, ciphertext, encode('context'));

  expect(cryptoService.toText(plaintext, 'utf8')).toBe('Grüße');
});

test('decrypt rejects a shortened tag', () => {
  const ciphertext = cryptoService.encrypt(key, encode(''), encode('context'));

  expect(() => cryptoService.decrypt(key, ciphertext.subarray(0, -4), encode('context'))).toThrow(
    'cannot hold a nonce and a tag',
  );
});
