import type { AxiosInstance } from 'axios';
import { createContext, useContext, type ComponentType } from 'react';
import type { Biometrics } from './Biometrics';
import type { CryptoService } from './CryptoService';
import type {
  AppInfo,
  AppLifecycle,
  Clipboard,
  Clock,
  DateTimePickerProps,
  Haptics,
  LocaleProvider,
  NativeAppearance,
  NetworkMonitor,
} from './deviceServices';
import type { FilePicker, FileSystem, ShareSheet } from './fileServices';
import type { NotificationScheduler } from './NotificationScheduler';
import type { KeyValueStoreProvider, SecureStore } from './storageServices';

/** Everything the app needs from the device. The entry point supplies it. */
export interface PlatformServices {
  keyValueStore: KeyValueStoreProvider;
  secureStore: SecureStore;
  crypto: CryptoService;
  biometrics: Biometrics;
  notificationScheduler: NotificationScheduler;
  clipboard: Clipboard;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  haptics: Haptics;
  nativeAppearance: NativeAppearance;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  clock: Clock;
  locale: LocaleProvider;
  httpClient: AxiosInstance;
  appInfo: AppInfo;
  /** Draws inline on iOS. On Android it opens a dialog when mounted and draws nothing. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext);
  if (!services) throw new Error('usePlatformServices requires a PlatformServicesContext provider');
  return services;
}
