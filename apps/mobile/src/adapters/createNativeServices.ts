import type { PlatformServices } from '@daykeep/core/platform';
import axios from 'axios';
import { createBiometrics } from './biometrics/createBiometrics';
import { clipboard } from './clipboard/clipboard';
import { appInfo } from './device/appInfo';
import { appLifecycle } from './device/appLifecycle';
import { clock } from './device/clock';
import { createNetworkMonitor } from './device/createNetworkMonitor';
import { DateTimePicker } from './device/DateTimePicker';
import { haptics } from './device/haptics';
import { localeProvider } from './device/localeProvider';
import { nativeAppearance } from './device/nativeAppearance';
import { createFilePicker } from './files/createFilePicker';
import { createFileSystem } from './files/createFileSystem';
import { shareSheet } from './files/shareSheet';
import { createNotificationScheduler } from './notifications/createNotificationScheduler';
import { quickCryptoService } from './quickCryptoService';
import { createKeyValueStoreProvider } from './storage/createKeyValueStoreProvider';
import { secureStore } from './storage/secureStore';

const DEFAULT_HTTP_TIMEOUT_MS = 20_000;

/** Call once per process: some adapters register listeners that are never removed. */
export function createNativeServices(): PlatformServices {
  const crypto = quickCryptoService;
  const keyValueStore = createKeyValueStoreProvider();
  const fileSystem = createFileSystem(crypto);
  const notificationStore = keyValueStore.open('adapters.notifications');

  return {
    keyValueStore,
    secureStore,
    crypto,
    biometrics: createBiometrics(crypto, secureStore),
    notificationScheduler: createNotificationScheduler(notificationStore, clock),
    clipboard,
    fileSystem,
    filePicker: createFilePicker(fileSystem, crypto.createUuid),
    shareSheet,
    haptics,
    nativeAppearance,
    networkMonitor: createNetworkMonitor(),
    appLifecycle,
    clock,
    locale: localeProvider,
    httpClient: axios.create({ timeout: DEFAULT_HTTP_TIMEOUT_MS }),
    appInfo,
    DateTimePicker,
  };
}
