import type { SecureStore } from '@daykeep/core/platform';
import * as Keychain from 'react-native-keychain';

const SERVICE_PREFIX = 'app.daykeep.item.';

/** The iOS item that biometrics guard. A listing without a prompt omits it. */
export const PROTECTED_KEY_SERVICE = 'app.daykeep.protectedKey';

export const secureStore: SecureStore = {
  async get(name) {
    const item = await Keychain.getGenericPassword({ service: SERVICE_PREFIX + name });
    return item ? item.password : null;
  },
  async set(name, value) {
    const result = await Keychain.setGenericPassword(name, value, {
      service: SERVICE_PREFIX + name,
      // A notification action can start the app while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keystore did not store the item "${name}"`);
  },
  async remove(name) {
    await Keychain.resetGenericPassword({ service: SERVICE_PREFIX + name });
  },
  async clear() {
    const services = await Keychain.getAllGenericPasswordServices({ skipUIAuth: true });
    const itemServices = services.filter((service) => service.startsWith(SERVICE_PREFIX));
    for (const service of [...itemServices, PROTECTED_KEY_SERVICE]) {
      await Keychain.resetGenericPassword({ service });
    }
  },
};
