import type { KeyValueStore } from '@daykeep/core/platform';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();

  /** `beforeWrite` can throw to simulate a full disk or a crash. */
  constructor(private readonly beforeWrite: () => void = () => {}) {}

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    this.beforeWrite();
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.beforeWrite();
    this.values.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  /** A map keeps no replaced values. */
  trim(): void {}
}
