export type BiometricSensor = 'face' | 'fingerprint';

export type BiometricOutcome = 'succeeded' | 'cancelled' | 'unavailable';

export type ProtectedKeyResult =
  | { outcome: 'succeeded'; key: Uint8Array }
  | { outcome: 'cancelled' | 'unavailable' | 'invalidated' };

/** No method rejects: every failure is an outcome. */
export interface Biometrics {
  /** Resolves to null when there is no sensor or nothing is enrolled. */
  getSensor(): Promise<BiometricSensor | null>;
  /** Shows a prompt that guards no key. For the lock screen only. */
  confirmPresence(promptTitle: string): Promise<BiometricOutcome>;
  /** Stores the one key that only a strong biometric can release, replacing any earlier one. */
  storeProtectedKey(key: Uint8Array, promptTitle: string): Promise<BiometricOutcome>;
  /** The outcome is `invalidated` when no key is stored or the enrolled biometrics changed. */
  readProtectedKey(promptTitle: string): Promise<ProtectedKeyResult>;
  removeProtectedKey(): Promise<void>;
}
