import { loadSampleData } from '../sampleData/loadSampleData';
import { applyTextScale } from './applyTextScale';
import { readLaunchOptions, type LaunchOptions } from './launchOptions';
import type { PreviewHandle } from './PreviewHandle';
import { hasSavedSettings, readSettings, saveSettings } from './previewSettings';
import { createBrowserServices, type BrowserServices } from './services/createBrowserServices';
import { DeviceStorage } from './services/DeviceStorage';

function saveInitialSettings({ startTime, settings }: LaunchOptions): void {
  const clockOffsetMs = startTime ? new Date(startTime).getTime() - Date.now() : 0;
  saveSettings({ clockOffsetMs, ...settings });
}

function applySettings(services: BrowserServices): void {
  const settings = readSettings();
  services.biometrics.sensor = settings.biometricSensor;
  services.biometrics.outcome = settings.biometricOutcome;
  services.notificationScheduler.permission = settings.notificationPermission;
  services.notificationScheduler.promptAnswer = settings.notificationPromptAnswer;
  services.keyValueStore.areWritesFailing = settings.areWritesFailing;
  services.fileSystem.isDiskFull = settings.isDiskFull;
  services.networkMonitor.setConnected(!settings.isOffline);
}

/** Restores the simulated device from the browser's storage. */
export async function startDevice(): Promise<PreviewHandle> {
  const launchOptions = readLaunchOptions();
  if (!hasSavedSettings()) saveInitialSettings(launchOptions);
  const { pendingSampleData, textScale } = readSettings();

  const storage = await DeviceStorage.open({ isErased: pendingSampleData !== null });
  const services = createBrowserServices(storage.createMap, launchOptions.apiUrl);
  if (pendingSampleData) {
    saveSettings({ pendingSampleData: null });
    await loadSampleData(services, pendingSampleData);
    await storage.flush();
  }
  applySettings(services);
  applyTextScale(textScale);
  // A phone has its fonts before the first layout.
  await Promise.all(Array.from(document.fonts, (font) => font.load()));

  return {
    services,
    getSettings: readSettings,
    updateSettings(changes) {
      saveSettings(changes);
      applySettings(services);
    },
    flushStorage: () => storage.flush(),
    importEntries(mapName, entries) {
      const map = storage.createMap(mapName);
      for (const [key, value] of entries) map.set(key, value);
    },
    eraseStorage: () => storage.erase(),
  };
}
