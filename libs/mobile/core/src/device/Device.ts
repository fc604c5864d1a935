import type { KeyBundle, PinHash, SecretKey } from '../keys';
import type {
  AppearanceSetting,
  BiometricOutcome,
  KeyValueStore,
  PlatformServices,
} from '../platform';
import { StoredValue } from '../storage';
import { AttemptThrottle } from './AttemptThrottle';

const DEVICE_INSTANCE_ID = 'device';
const STORE_KEY_NAME = 'storeKey';
/** 24 bytes are 32 base64 characters, the longest key that MMKV takes. */
const STORE_KEY_BYTE_COUNT = 24;

/** One database is active. The other id is where its replacement is built. */
export const DATABASE_INSTANCE_IDS = ['database-a', 'database-b'] as const;
export type DatabaseInstanceId = (typeof DATABASE_INSTANCE_IDS)[number];

export const TIMEOUT_CHOICES_MIN = [1, 5, 15, 30] as const;
export type TimeoutMin = (typeof TIMEOUT_CHOICES_MIN)[number];

export interface DeviceSettings {
  /** Null until setup is complete. */
  activeInstanceId: DatabaseInstanceId | null;
  pinHash: PinHash | null;
  biometricEnabled: boolean;
  /** The id of the vault key that biometrics release. */
  biometricVaultKeyId: string | null;
  timeoutMin: TimeoutMin;
  appearance: AppearanceSetting;
}

/** The small store that the lock screen needs. Nothing in it is synced. */
export interface Device {
  storage: KeyValueStore;
  /** Encrypts every key-value instance on this device. */
  storeKey: string;
  settings: StoredValue<DeviceSettings>;
  pinThrottle: AttemptThrottle;
  /** One for each bundle, so that opening another one does not end the wait on this device's own. */
  getAppPasswordThrottle(bundle: KeyBundle): AttemptThrottle;
}

/** Rejects, and changes nothing, when an existing store cannot be opened. */
export async function openDevice(services: PlatformServices): Promise<Device> {
  const { keyValueStore, clock } = services;
  const storeKey = await loadStoreKey(services);
  const storage = keyValueStore.open(DEVICE_INSTANCE_ID, storeKey);
  const settings = new StoredValue<DeviceSettings>(storage, 'settings', {
    activeInstanceId: null,
    pinHash: null,
    biometricEnabled: false,
    biometricVaultKeyId: null,
    timeoutMin: 5,
    appearance: 'system',
  });
  const throttlesByKey = new Map<string, AttemptThrottle>();
  return {
    storage,
    storeKey,
    settings,
    pinThrottle: new AttemptThrottle(storage, 'pinThrottle', clock),
    getAppPasswordThrottle({ wrappedSyncKey }) {
      const key = `appPasswordThrottle/${wrappedSyncKey}`;
      const throttle = throttlesByKey.get(key) ?? new AttemptThrottle(storage, key, clock);
      throttlesByKey.set(key, throttle);
      return throttle;
    },
  };
}

/** Removes everything that Daykeep keeps on this device. No database may be open. */
export async function eraseDevice(services: PlatformServices): Promise<void> {
  // Without the device instance, the next start repeats an interrupted erase.
  services.keyValueStore.delete(DEVICE_INSTANCE_ID);
  DATABASE_INSTANCE_IDS.forEach((instanceId) => services.keyValueStore.delete(instanceId));
  await services.secureStore.clear();
  await services.biometrics.removeProtectedKey();
  await services.notificationScheduler.cancelAll();
  await services.fileSystem.remove(services.fileSystem.dataDirectory);
  await services.fileSystem.remove(services.fileSystem.temporaryDirectory);
}

/** Puts `vaultKey` behind biometrics and, on success, turns biometric unlock on. */
export async function enrollBiometrics(
  { biometrics }: PlatformServices,
  device: Device,
  vaultKey: SecretKey,
): Promise<BiometricOutcome> {
  device.settings.update({ biometricVaultKeyId: null });
  const outcome = await biometrics.storeProtectedKey(vaultKey.bytes, 'Turn on biometric unlock');
  if (outcome === 'succeeded') {
    device.settings.update({ biometricEnabled: true, biometricVaultKeyId: vaultKey.id });
  }
  return outcome;
}

async function loadStoreKey(services: PlatformServices): Promise<string> {
  const { keyValueStore, secureStore, crypto } = services;
  if (keyValueStore.exists(DEVICE_INSTANCE_ID)) {
    const storeKey = await secureStore.get(STORE_KEY_NAME);
    if (storeKey === null) throw new Error(`keystore has no item ${STORE_KEY_NAME}`);
    return storeKey;
  }
  // A new installation. On iOS the keystore still holds the items of an earlier one.
  await eraseDevice(services);
  const storeKey = crypto.toText(crypto.getRandomBytes(STORE_KEY_BYTE_COUNT), 'base64');
  await secureStore.set(STORE_KEY_NAME, storeKey);
  return storeKey;
}
