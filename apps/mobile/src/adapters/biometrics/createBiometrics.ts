import type {
  BiometricOutcome,
  Biometrics,
  BiometricSensor,
  CryptoService,
  SecureStore,
} from '@daykeep/core/platform';
import { Platform } from 'react-native';
import ReactNativeBiometrics, { BiometryTypes } from 'react-native-biometrics';
import { createAndroidKeyStore } from './createAndroidKeyStore';
import { createIosKeyStore } from './createIosKeyStore';

export function createBiometrics(crypto: CryptoService, secureStore: SecureStore): Biometrics {
  const library = new ReactNativeBiometrics({ allowDeviceCredentials: false });

  async function getSensor(): Promise<BiometricSensor | null> {
    const { available, biometryType } = await library.isSensorAvailable();
    if (!available) return null;
    // Android does not report which strong biometric is enrolled.
    return biometryType === BiometryTypes.FaceID ? 'face' : 'fingerprint';
  }

  async function confirmPresence(promptTitle: string): Promise<BiometricOutcome> {
    const { success } = await library.simplePrompt({ promptMessage: promptTitle });
    return success ? 'succeeded' : 'cancelled';
  }

  const keyStore =
    Platform.OS === 'ios'
      ? createIosKeyStore(crypto, confirmPresence)
      : createAndroidKeyStore(crypto, secureStore, library);

  return {
    getSensor: () => getSensor().catch(() => null),
    confirmPresence: (promptTitle) => confirmPresence(promptTitle).catch(() => 'unavailable'),
    storeProtectedKey: (key, promptTitle) =>
      keyStore.storeProtectedKey(key, promptTitle).catch(() => 'unavailable'),
    readProtectedKey: (promptTitle) =>
      keyStore.readProtectedKey(promptTitle).catch(() => ({ outcome: 'unavailable' })),
    removeProtectedKey: () => keyStore.removeProtectedKey().catch(() => undefined),
  };
}
