import { nodeCryptoService as crypto } from '../../../../../dev/fakes/nodeCryptoService';
import { TEST_APP_PASSWORD, TEST_KEY_BUNDLE, TEST_KEYS } from '../../../../../dev/testLogins';
import { isKeyBundleAuthentic, unwrapKeys, wrapKeys } from './keyBundle';

test('a stored bundle opens with its password', async () => {
  const keys = await unwrapKeys(crypto, TEST_KEY_BUNDLE, TEST_APP_PASSWORD);

  expect(crypto.toText(keys.vaultKey.bytes, 'hex')).toBe('02'.repeat(32));
});

test('a wrong password opens nothing', async () => {
  expect(await unwrapKeys(crypto, TEST_KEY_BUNDLE, 'incorrect horse battery')).toBeNull();
});

test('a password matches in another Unicode form', async () => {
  const bundle = await wrapKeys(crypto, TEST_KEYS, 'caf\u00e9 au lait 12', 1);

  expect(await unwrapKeys(crypto, bundle, 'cafe\u0301 au lait 12')).not.toBeNull();
});

test.each([1024, 4_194_304])('kdf.memoryKib %i is refused', async (memoryKib) => {
  const bundle = { ...TEST_KEY_BUNDLE, kdf: { ...TEST_KEY_BUNDLE.kdf, memoryKib } };

  await expect(unwrapKeys(crypto, bundle, TEST_APP_PASSWORD)).rejects.toThrow('allowed range');
});

test.each([
  { revision: 2 },
  { vaultKeyId: TEST_KEYS.syncKey.id },
  { wrappedVaultKey: TEST_KEY_BUNDLE.wrappedSyncKey },
  { kdf: { ...TEST_KEY_BUNDLE.kdf, passes: 6 } },
])('a bundle altered with %j is not authentic', (changes) => {
  const bundle = { ...TEST_KEY_BUNDLE, ...changes };

  expect(isKeyBundleAuthentic(crypto, TEST_KEYS.syncKey, bundle)).toBe(false);
});
