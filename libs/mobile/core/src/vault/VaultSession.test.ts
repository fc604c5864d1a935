import { TEST_KEYS } from '../../../../../dev/testLogins';
import { VaultSession } from './VaultSession';

const { vaultKey } = TEST_KEYS;

function unlockPasswords() {
  const session = new VaultSession();
  const releaseScope = session.retainScope('passwords');
  session.unlock('passwords', vaultKey);
  return { session, releaseScope };
}

test('the key is dropped when its last screen is left', async () => {
  const { session, releaseScope } = unlockPasswords();

  releaseScope();
  await Promise.resolve();

  expect(session.getKey('passwords')).toBeNull();
});

test('the key passes to the next screen of its scope', async () => {
  const { session, releaseScope } = unlockPasswords();

  releaseScope();
  session.retainScope('passwords');
  await Promise.resolve();

  expect(session.getKey('passwords')).toBe(vaultKey);
});

test('an unlock opens no other scope', () => {
  expect(unlockPasswords().session.getKey('document/1')).toBeNull();
});

test('a key that arrives after the screen was left is not kept', () => {
  const session = new VaultSession();
  session.retainScope('passwords')();

  session.unlock('passwords', vaultKey);

  expect(session.getKey('passwords')).toBeNull();
});
