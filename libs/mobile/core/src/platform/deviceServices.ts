export interface Clipboard {
  copyText(text: string): void;
  /** Marks the text sensitive and has the system clear it after `lifetimeMs`, in any app state. */
  copySecret(text: string, lifetimeMs: number): Promise<void>;
  /** Clears the clipboard if it still holds the text of the last `copySecret`. */
  clearSecret(): Promise<void>;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'success' | 'error'): void;
}

export type AppearanceSetting = 'system' | 'light' | 'dark';

export interface NativeAppearance {
  /** Sets the scheme of what the system draws in the app: pickers, menus and the keyboard. */
  setColorScheme(scheme: AppearanceSetting): void;
}

export interface NetworkMonitor {
  isConnected(): boolean;
  /** Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type LifecycleStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): LifecycleStatus;
  /** Returns the unsubscribe function. */
  subscribe(listener: (status: LifecycleStatus) => void): () => void;
}

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can move it in either direction. */
  now(): number;
  /** Milliseconds since an arbitrary origin. Never decreases within one process. */
  getMonotonicTime(): number;
}

export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 4217 code of the region's currency. */
  currencyCode: string;
  /** 0 is Sunday. */
  firstDayOfWeek: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
  /** IANA name, such as `Europe/Berlin`. */
  timeZone: string;
}

export interface LocaleProvider {
  getSettings(): LocaleSettings;
}

export interface AppInfo {
  version: string;
  /** The server that sign-in offers first, or null when the build names none. */
  defaultServerUrl: string | null;
  /** False in release builds, which accept only `https` server addresses. */
  allowsPlainHttp: boolean;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** A dialog was closed without a selection. */
  onDismiss: () => void;
}
