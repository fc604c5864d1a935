import type { NetworkMonitor, NotificationPermission } from '@daykeep/core/platform';
import axios, { type AxiosInstance } from 'axios';
import { Buffer } from 'buffer';
import { version } from '../../../apps/mobile/package.json';
import { createCryptoService } from '../../../apps/mobile/src/adapters/createCryptoService';
import type { FakeServices } from '../../fakes/createFakeServices';
import { derivePasswordKeyWithWasm } from '../../fakes/derivePasswordKeyWithWasm';
import { FakeAppLifecycle } from '../../fakes/FakeAppLifecycle';
import { FakeBiometrics } from '../../fakes/FakeBiometrics';
import { FakeClipboard } from '../../fakes/FakeClipboard';
import { FakeFilePicker } from '../../fakes/FakeFilePicker';
import { FakeFileSystem } from '../../fakes/FakeFileSystem';
import { FakeHaptics } from '../../fakes/FakeHaptics';
import { FakeKeyValueStoreProvider } from '../../fakes/FakeKeyValueStoreProvider';
import { FakeLocaleProvider } from '../../fakes/FakeLocaleProvider';
import { FakeNativeAppearance } from '../../fakes/FakeNativeAppearance';
import { FakeNetworkMonitor } from '../../fakes/FakeNetworkMonitor';
import { FakeNotificationScheduler } from '../../fakes/FakeNotificationScheduler';
import { FakeSecureStore } from '../../fakes/FakeSecureStore';
import { FakeShareSheet } from '../../fakes/FakeShareSheet';
import type { MapFactory } from '../../fakes/MapFactory';
import { rejectWithNetworkError } from '../../fakes/rejectWithNetworkError';
import { saveSettings } from '../previewSettings';
import { browserCryptoModule } from './browserCryptoModule';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { downloadFile, requestFileSelection } from './fileDialogs';
import { getBrowserLocale } from './getBrowserLocale';
import { OffsetClock } from './OffsetClock';

export interface BrowserServices extends Omit<FakeServices, 'clock'> {
  clock: OffsetClock;
}

/** Saves the answer to the permission prompt, so that it survives a reload. */
class BrowserNotificationScheduler extends FakeNotificationScheduler {
  override async requestPermission(): Promise<NotificationPermission> {
    const notificationPermission = await super.requestPermission();
    saveSettings({ notificationPermission });
    return notificationPermission;
  }
}

function createHttpClient(networkMonitor: NetworkMonitor): AxiosInstance {
  const sendRequest = axios.getAdapter('xhr');
  return axios.create({
    adapter: (config) =>
      networkMonitor.isConnected() ? sendRequest(config) : rejectWithNetworkError(config),
  });
}

export function createBrowserServices(createMap: MapFactory, apiUrl: string): BrowserServices {
  const clock = new OffsetClock();
  const networkMonitor = new FakeNetworkMonitor();
  const fileSystem = new FakeFileSystem(networkMonitor, createMap);
  return {
    keyValueStore: new FakeKeyValueStoreProvider(createMap),
    secureStore: new FakeSecureStore(createMap),
    crypto: createCryptoService(browserCryptoModule, Buffer, derivePasswordKeyWithWasm),
    biometrics: new FakeBiometrics(createMap),
    notificationScheduler: new BrowserNotificationScheduler(clock, createMap),
    clipboard: new FakeClipboard(clock),
    fileSystem,
    filePicker: new FakeFilePicker(fileSystem, requestFileSelection),
    shareSheet: new FakeShareSheet(fileSystem, downloadFile),
    haptics: new FakeHaptics(),
    nativeAppearance: new FakeNativeAppearance(),
    networkMonitor,
    appLifecycle: new FakeAppLifecycle(),
    clock,
    locale: new FakeLocaleProvider(getBrowserLocale()),
    httpClient: createHttpClient(networkMonitor),
    appInfo: { version, defaultServerUrl: apiUrl, allowsPlainHttp: true },
    DateTimePicker: BrowserDateTimePicker,
  };
}
