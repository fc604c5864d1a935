import type { Biometrics, CryptoService } from '@daykeep/core/platform';
import * as Keychain from 'react-native-keychain';
import { hasErrorCode } from '../hasErrorCode';
import { PROTECTED_KEY_SERVICE } from '../storage/secureStore';
import type { ProtectedKeyStore } from './ProtectedKeyStore';

/** Keeps the key in a keychain item that only the currently enrolled biometrics release. */
export function createIosKeyStore(
  crypto: CryptoService,
  confirmPresence: Biometrics['confirmPresence'],
): ProtectedKeyStore {
  return {
    async storeProtectedKey(key, promptTitle) {
      // A keychain write shows no prompt, and iOS asks for the Face ID permission only at a prompt.
      const outcome = await confirmPresence(promptTitle);
      if (outcome !== 'succeeded') return outcome;

      const result = await Keychain.setGenericPassword('key', crypto.toText(key, 'base64'), {
        service: PROTECTED_KEY_SERVICE,
        accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      });
      return result ? 'succeeded' : 'unavailable';
    },
    async readProtectedKey(promptTitle) {
      try {
        const item = await Keychain.getGenericPassword({
          service: PROTECTED_KEY_SERVICE,
          authenticationPrompt: { title: promptTitle },
        });
        // After an enrolment change the item reads as missing.
        if (!item) return { outcome: 'invalidated' };
        return { outcome: 'succeeded', key: crypto.toBytes(item.password, 'base64') };
      } catch (error) {
        if (hasErrorCode(error, Keychain.ERROR_CODE.AUTH_CANCELED)) return { outcome: 'cancelled' };
        throw error;
      }
    },
    async removeProtectedKey() {
      await Keychain.resetGenericPassword({ service: PROTECTED_KEY_SERVICE });
    },
  };
}
