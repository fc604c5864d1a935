import type { SignIn } from '@daykeep/core/database';
import type {
  BiometricOutcome,
  BiometricSensor,
  NotificationPermission,
} from '@daykeep/core/platform';

const STORAGE_KEY = 'previewSettings';

export interface SampleDataOptions {
  includeRecords: boolean;
  /** Moves one sample record of each type to Recently deleted. */
  includeDeletedRecords?: boolean;
  /** Without it the device is offline only. */
  signIn?: SignIn;
}

/** The state of the simulated device that is not the app's data. It survives a reload. */
export interface PreviewSettings {
  isOffline: boolean;
  biometricSensor: BiometricSensor | null;
  biometricOutcome: BiometricOutcome;
  notificationPermission: NotificationPermission;
  notificationPromptAnswer: 'granted' | 'denied';
  areWritesFailing: boolean;
  isDiskFull: boolean;
  clockOffsetMs: number;
  /** Takes effect at the next page load. */
  textScale: number;
  /** When set, the next page load erases the device and loads the sample data. */
  pendingSampleData: SampleDataOptions | null;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  isOffline: false,
  biometricSensor: 'face',
  biometricOutcome: 'succeeded',
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  areWritesFailing: false,
  isDiskFull: false,
  clockOffsetMs: 0,
  textScale: 1,
  pendingSampleData: null,
};

export function hasSavedSettings(): boolean {
  return localStorage.getItem(STORAGE_KEY) !== null;
}

export function readSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function saveSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readSettings(), ...changes }));
}
