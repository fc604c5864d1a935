import type { KeyValueStore } from '../platform';
import { ObservableValue } from './ObservableValue';

/** One JSON object in a key-value store. Fields that were never stored read as their defaults. */
export class StoredValue<Value extends object> {
  private readonly value: ObservableValue<Value>;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly key: string,
    defaultValue: Value,
  ) {
    const storedFields = JSON.parse(storage.getString(key) ?? '{}');
    this.value = new ObservableValue({ ...defaultValue, ...storedFields });
  }

  readonly get = (): Value => this.value.get();

  readonly subscribe = (listener: () => void): (() => void) => this.value.subscribe(listener);

  /** One atomic write. If it throws, the value is unchanged. */
  update(changes: Partial<Value>): void {
    const value = { ...this.get(), ...changes };
    this.storage.set(this.key, JSON.stringify(value));
    this.value.set(value);
  }
}
