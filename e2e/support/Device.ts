import type {
  BiometricOutcome,
  NotificationPermission,
  NotificationResponse,
  ScheduledNotification,
} from '@daykeep/core/platform';
import type { Locator, Page } from '@playwright/test';
import type { PickFailure, SelectedFile } from '../../dev/fakes/FakeFilePicker';
import type { LaunchOptions } from '../../dev/preview/launchOptions';
import type {} from '../../dev/preview/PreviewHandle';
import type { PreviewSettings, SampleDataOptions } from '../../dev/preview/previewSettings';
import { getRunEnvironment } from './runEnvironment';
import { swipeElement, type SwipeDirection } from './swipeElement';

const START_TIMEOUT_MS = 90_000;

export interface StorageDump {
  /** Entries by instance id, as the app wrote them: the fake does not encrypt instances. */
  keyValues: Record<string, Record<string, string>>;
  secureItems: Record<string, string>;
  /** Contents by path, decoded as UTF-8. */
  files: Record<string, string>;
}

/** One simulated phone: the app's page and the controls of its fakes. */
export class Device {
  constructor(readonly page: Page) {}

  async launch(options: Omit<LaunchOptions, 'apiUrl'>): Promise<void> {
    const { previewUrl, apiUrl } = getRunEnvironment();
    const query = new URLSearchParams({ options: JSON.stringify({ apiUrl, ...options }) });
    await this.waitUntilStarted(() => this.page.goto(`${previewUrl}/app.html?${query}`));
  }

  /** Simulates a cold start. Storage, settings and the clock's offset survive. */
  async reload(): Promise<void> {
    await this.page.evaluate(() => window.daykeep.flushStorage());
    await this.waitUntilStarted(() => this.page.reload());
  }

  /** Replaces the device's data with an offline-only setup and restarts the app. */
  async loadSampleData(options: SampleDataOptions = { includeRecords: true }): Promise<void> {
    await this.updateSettings({ pendingSampleData: options });
    await this.reload();
  }

  updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return this.page.evaluate((changes) => window.daykeep.updateSettings(changes), changes);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateSettings({ isOffline });
  }

  setBiometricOutcome(biometricOutcome: BiometricOutcome): Promise<void> {
    return this.updateSettings({ biometricOutcome });
  }

  setNotificationPermission(notificationPermission: NotificationPermission): Promise<void> {
    return this.updateSettings({ notificationPermission });
  }

  setWritesFailing(areWritesFailing: boolean): Promise<void> {
    return this.updateSettings({ areWritesFailing });
  }

  setDiskFull(isDiskFull: boolean): Promise<void> {
    return this.updateSettings({ isDiskFull });
  }

  /** Moves the wall clock and the monotonic clock. Pending timers do not fire early. */
  advanceClock(durationMs: number): Promise<void> {
    return this.page.evaluate((ms) => window.daykeep.services.clock.advance(ms), durationMs);
  }

  /** Moves the wall clock only. A string without an offset is in the device's time zone. */
  setClock(time: string | number): Promise<void> {
    return this.page.evaluate((time) => window.daykeep.services.clock.setTime(time), time);
  }

  resetClockToRealTime(): Promise<void> {
    return this.page.evaluate(() => window.daykeep.services.clock.resetToRealTime());
  }

  moveToBackground(): Promise<void> {
    return this.page.evaluate(() => window.daykeep.services.appLifecycle.setStatus('background'));
  }

  moveToForeground(): Promise<void> {
    return this.page.evaluate(() => window.daykeep.services.appLifecycle.setStatus('active'));
  }

  getClipboardText(): Promise<string> {
    return this.page.evaluate(() => window.daykeep.services.clipboard.getText());
  }

  getScheduledNotifications(): Promise<ScheduledNotification[]> {
    return this.page.evaluate(() => window.daykeep.services.notificationScheduler.getScheduled());
  }

  getDeliveredNotifications(): Promise<ScheduledNotification[]> {
    return this.page.evaluate(() => window.daykeep.services.notificationScheduler.getDelivered());
  }

  respondToNotification(id: string, action: NotificationResponse['action']): Promise<void> {
    return this.page.evaluate(
      ({ id, action }) => window.daykeep.services.notificationScheduler.respond(id, action),
      { id, action },
    );
  }

  /** Sets what the next file, photo or camera pick yields. Call it before opening the picker. */
  queuePickedFiles(...files: SelectedFile[]): Promise<void> {
    const encodedFiles = files.map((file) => ({
      ...file,
      content: Buffer.from(file.content).toString('base64'),
    }));
    return this.page.evaluate((files) => {
      const { crypto, filePicker } = window.daykeep.services;
      filePicker.queueSelection(
        files.map((file) => ({ ...file, content: crypto.toBytes(file.content, 'base64') })),
      );
    }, encodedFiles);
  }

  queuePickFailure(failure: PickFailure): Promise<void> {
    return this.page.evaluate(
      (failure) => window.daykeep.services.filePicker.queueSelection(failure),
      failure,
    );
  }

  /** Waits for a shared file that no earlier call has read. */
  async readSharedFile(): Promise<{ name: string; mimeType: string; content: Buffer }> {
    const fileHandle = await this.page.waitForFunction(() =>
      window.daykeep.services.shareSheet.sharedFiles.shift(),
    );
    const { name, mimeType, base64 } = await fileHandle.evaluate((file) => {
      if (!file) throw new Error('No file was shared');
      const base64 = window.daykeep.services.crypto.toText(file.bytes, 'base64');
      return { name: file.name, mimeType: file.mimeType, base64 };
    });
    return { name, mimeType, content: Buffer.from(base64, 'base64') };
  }

  dumpStorage(): Promise<StorageDump> {
    return this.page.evaluate(() => {
      const { keyValueStore, secureStore, fileSystem } = window.daykeep.services;
      const decoder = new TextDecoder();
      return {
        keyValues: keyValueStore.dumpInstances(),
        secureItems: Object.fromEntries(secureStore.items),
        files: Object.fromEntries(
          Array.from(fileSystem.files, ([path, bytes]) => [path, decoder.decode(bytes)]),
        ),
      };
    });
  }

  swipe(target: Locator, direction: SwipeDirection, distancePx = 160): Promise<void> {
    return swipeElement(target, direction, distancePx);
  }

  /** Rejects at once when the page throws while it loads. */
  private async waitUntilStarted(navigate: () => Promise<unknown>): Promise<void> {
    let rejectStart: (error: Error) => void = () => {};
    const startFailure = new Promise<never>((_resolve, reject) => (rejectStart = reject));
    this.page.once('pageerror', rejectStart);
    const start = navigate().then(() =>
      this.page.waitForFunction(() => 'daykeep' in window, null, { timeout: START_TIMEOUT_MS }),
    );
    await Promise.race([start, startFailure]);
    this.page.off('pageerror', rejectStart);
  }
}
