import type {
  BiometricOutcome,
  Biometrics,
  BiometricSensor,
  ProtectedKeyResult,
} from '@daykeep/core/platform';
import { createMemoryMap, type MapFactory } from './MapFactory';

const PROTECTED_KEY_NAME = 'protectedKey';

export class FakeBiometrics implements Biometrics {
  /** Null simulates a device with nothing enrolled. */
  sensor: BiometricSensor | null = 'face';
  /** The outcome of every prompt. */
  outcome: BiometricOutcome = 'succeeded';
  /** The titles of the prompts shown, oldest first. */
  readonly promptTitles: string[] = [];
  private readonly keys: Map<string, Uint8Array>;

  constructor(createMap: MapFactory = createMemoryMap) {
    this.keys = createMap('biometrics');
  }

  async getSensor(): Promise<BiometricSensor | null> {
    return this.sensor;
  }

  async confirmPresence(promptTitle: string): Promise<BiometricOutcome> {
    if (!this.sensor) return 'unavailable';
    this.promptTitles.push(promptTitle);
    return this.outcome;
  }

  async storeProtectedKey(key: Uint8Array, promptTitle: string): Promise<BiometricOutcome> {
    const keyCopy = new Uint8Array(key);
    const outcome = await this.confirmPresence(promptTitle);
    if (outcome === 'succeeded') this.keys.set(PROTECTED_KEY_NAME, keyCopy);
    return outcome;
  }

  async readProtectedKey(promptTitle: string): Promise<ProtectedKeyResult> {
    const key = this.keys.get(PROTECTED_KEY_NAME);
    if (!key) return { outcome: 'invalidated' };
    const outcome = await this.confirmPresence(promptTitle);
    return outcome === 'succeeded' ? { outcome, key: new Uint8Array(key) } : { outcome };
  }

  async removeProtectedKey(): Promise<void> {
    this.keys.clear();
  }

  /** Simulates enrolling another face or finger, which invalidates the protected key. */
  changeEnrollment(): void {
    this.keys.clear();
  }
}
