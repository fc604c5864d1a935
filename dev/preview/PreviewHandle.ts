import type { PreviewSettings } from './previewSettings';
import type { BrowserServices } from './services/createBrowserServices';

/** Controls the simulated device. The panel and the end-to-end tests use it. */
export interface PreviewHandle {
  services: BrowserServices;
  getSettings(): PreviewSettings;
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** Resolves when every write made so far is in IndexedDB. */
  flushStorage(): Promise<void>;
  /** Writes entries into one of the fakes' stored maps. Reload afterwards. */
  importEntries(mapName: string, entries: [string, unknown][]): void;
  /** Removes all of the app's data, as an uninstall does. Reload afterwards. */
  eraseStorage(): Promise<void>;
}

declare global {
  interface Window {
    /** Set by app.html once the device has started. */
    daykeep: PreviewHandle;
  }
}
