import type { KeyValueStore } from '../platform';

/** One JSON object in a key-value store. Fields that were never stored read as their defaults. */
export class StoredValue<Value extends object> {
  private value: Value;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly key: string,
    defaultValue: Value,
  ) {
    this.value = { ...defaultValue, ...JSON.parse(storage.getString(key) ?? '{}') };
  }

  readonly get = (): Value => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** One atomic write. If it throws, the value is unchanged. */
  update(changes: Partial<Value>): void {
    const value = { ...this.value, ...changes };
    this.storage.set(this.key, JSON.stringify(value));
    this.value = value;
    this.listeners.forEach((listener) => listener());
  }
}
