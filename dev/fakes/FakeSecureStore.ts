import type { SecureStore } from '@daykeep/core/platform';
import { createMemoryMap, type MapFactory } from './MapFactory';

export class FakeSecureStore implements SecureStore {
  /** While false, every method rejects. */
  isAvailable = true;
  readonly items: Map<string, string>;

  constructor(createMap: MapFactory = createMemoryMap) {
    this.items = createMap('secureStore');
  }

  async get(name: string): Promise<string | null> {
    this.assertAvailable();
    return this.items.get(name) ?? null;
  }

  async set(name: string, value: string): Promise<void> {
    this.assertAvailable();
    this.items.set(name, value);
  }

  async remove(name: string): Promise<void> {
    this.assertAvailable();
    this.items.delete(name);
  }

  async clear(): Promise<void> {
    this.assertAvailable();
    this.items.clear();
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('The keystore is unavailable');
  }
}
