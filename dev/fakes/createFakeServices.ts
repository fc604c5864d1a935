import type { PlatformServices } from '@daykeep/core/platform';
import axios from 'axios';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStoreProvider } from './FakeKeyValueStoreProvider';
import { FakeLocaleProvider } from './FakeLocaleProvider';
import { FakeNativeAppearance } from './FakeNativeAppearance';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakeSecureStore } from './FakeSecureStore';
import { FakeShareSheet } from './FakeShareSheet';
import { nodeCryptoService } from './nodeCryptoService';
import { rejectWithNetworkError } from './rejectWithNetworkError';

/** `PlatformServices` with the test controls of each fake. */
export interface FakeServices extends PlatformServices {
  keyValueStore: FakeKeyValueStoreProvider;
  secureStore: FakeSecureStore;
  biometrics: FakeBiometrics;
  notificationScheduler: FakeNotificationScheduler;
  clipboard: FakeClipboard;
  fileSystem: FakeFileSystem;
  filePicker: FakeFilePicker;
  shareSheet: FakeShareSheet;
  haptics: FakeHaptics;
  nativeAppearance: FakeNativeAppearance;
  networkMonitor: FakeNetworkMonitor;
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  locale: FakeLocaleProvider;
}

/** Creates one simulated device for Jest or Node. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const clock = overrides.clock ?? new FakeClock();
  const networkMonitor = overrides.networkMonitor ?? new FakeNetworkMonitor();
  const fileSystem = overrides.fileSystem ?? new FakeFileSystem(networkMonitor);
  return {
    keyValueStore: new FakeKeyValueStoreProvider(),
    secureStore: new FakeSecureStore(),
    crypto: nodeCryptoService,
    biometrics: new FakeBiometrics(),
    notificationScheduler: new FakeNotificationScheduler(clock),
    clipboard: new FakeClipboard(clock),
    fileSystem,
    filePicker: new FakeFilePicker(fileSystem),
    shareSheet: new FakeShareSheet(fileSystem),
    haptics: new FakeHaptics(),
    nativeAppearance: new FakeNativeAppearance(),
    networkMonitor,
    appLifecycle: new FakeAppLifecycle(),
    clock,
    locale: new FakeLocaleProvider(),
    httpClient: axios.create({ adapter: rejectWithNetworkError }),
    appInfo: { version: '1.0.0', defaultServerUrl: 'https://daykeep.test', allowsPlainHttp: true },
    DateTimePicker: () => null,
    ...overrides,
  };
}
