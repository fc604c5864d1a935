import type { CryptoService, SecureStore } from '@daykeep/core/platform';
import type ReactNativeBiometrics from 'react-native-biometrics';
import type { ProtectedKeyStore } from './ProtectedKeyStore';

const ITEM_NAME = 'adapters.protectedKey';
const SUBKEY_LABEL = 'daykeep/biometric-wrapping-key';
const CHALLENGE_LENGTH = 32;

interface WrappedKeyItem {
  challenge: string;
  wrappedKey: string;
}

/** The library forwards only the message of KeyPermanentlyInvalidatedException. */
function isInvalidationError(error: unknown): boolean {
  return error instanceof Error && /invalidated/i.test(error.message);
}

/**
 * The keychain library's biometric key also accepts the device PIN. A keystore signature needs a
 * strong biometric on every use and is deterministic (RSA PKCS#1 v1.5), so the key is wrapped
 * under a subkey of the signature of a stored challenge.
 */
export function createAndroidKeyStore(
  crypto: CryptoService,
  secureStore: SecureStore,
  library: ReactNativeBiometrics,
): ProtectedKeyStore {
  /** Resolves to null when the user cancels the prompt. */
  async function deriveWrappingKey(
    challenge: string,
    promptMessage: string,
  ): Promise<Uint8Array | null> {
    const { signature } = await library.createSignature({ payload: challenge, promptMessage });
    return signature
      ? crypto.deriveSubkey(crypto.toBytes(signature, 'base64'), SUBKEY_LABEL)
      : null;
  }

  return {
    async storeProtectedKey(key, promptTitle) {
      // createKeys replaces the signing key, which makes an earlier item unreadable.
      await secureStore.remove(ITEM_NAME);
      await library.createKeys();

      const challenge = crypto.toText(crypto.getRandomBytes(CHALLENGE_LENGTH), 'base64');
      const wrappingKey = await deriveWrappingKey(challenge, promptTitle);
      if (!wrappingKey) return 'cancelled';

      const wrappedKey = crypto.encrypt(wrappingKey, key, crypto.toBytes(challenge, 'base64'));
      const item: WrappedKeyItem = { challenge, wrappedKey: crypto.toText(wrappedKey, 'base64') };
      await secureStore.set(ITEM_NAME, JSON.stringify(item));
      return 'succeeded';
    },
    async readProtectedKey(promptTitle) {
      const itemJson = await secureStore.get(ITEM_NAME);
      const { keysExist } = await library.biometricKeysExist();
      if (itemJson === null || !keysExist) return { outcome: 'invalidated' };

      const { challenge, wrappedKey } = JSON.parse(itemJson) as WrappedKeyItem;
      try {
        const wrappingKey = await deriveWrappingKey(challenge, promptTitle);
        if (!wrappingKey) return { outcome: 'cancelled' };
        const key = crypto.decrypt(
          wrappingKey,
          crypto.toBytes(wrappedKey, 'base64'),
          crypto.toBytes(challenge, 'base64'),
        );
        return { outcome: 'succeeded', key };
      } catch (error) {
        if (isInvalidationError(error)) return { outcome: 'invalidated' };
        throw error;
      }
    },
    async removeProtectedKey() {
      await secureStore.remove(ITEM_NAME);
      await library.deleteKeys();
    },
  };
}
