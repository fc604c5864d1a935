import type { KeyValueStoreProvider } from '@daykeep/core/platform';
import { createMemoryMap, type MapFactory } from './MapFactory';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

const ENCRYPTION_KEY_LENGTH = 32;

class MapBackedStore extends MemoryKeyValueStore {
  constructor(
    override readonly values: Map<string, string>,
    beforeWrite: () => void,
  ) {
    super(beforeWrite);
  }
}

export class FakeKeyValueStoreProvider implements KeyValueStoreProvider {
  /** While true, `set` and `remove` throw on every instance. */
  areWritesFailing = false;
  private readonly encryptionKeys: Map<string, string | null>;
  private readonly stores = new Map<string, MemoryKeyValueStore>();

  constructor(private readonly createMap: MapFactory = createMemoryMap) {
    this.encryptionKeys = createMap('keyValueInstances');
  }

  open(instanceId: string, encryptionKey?: string): MemoryKeyValueStore {
    if (encryptionKey !== undefined && encryptionKey.length !== ENCRYPTION_KEY_LENGTH) {
      throw new Error(`encryptionKey has ${encryptionKey.length} characters, expected 32`);
    }
    if (!this.exists(instanceId)) this.encryptionKeys.set(instanceId, encryptionKey ?? null);
    if (this.encryptionKeys.get(instanceId) !== (encryptionKey ?? null)) {
      throw new Error(`Wrong encryptionKey for instance "${instanceId}"`);
    }
    return this.getStore(instanceId);
  }

  exists(instanceId: string): boolean {
    return this.encryptionKeys.has(instanceId);
  }

  delete(instanceId: string): void {
    this.getStore(instanceId).values.clear();
    this.stores.delete(instanceId);
    this.encryptionKeys.delete(instanceId);
  }

  /** Returns the entries of every instance, by instance id, without the instance's encryption. */
  dumpInstances(): Record<string, Record<string, string>> {
    return Object.fromEntries(
      [...this.encryptionKeys.keys()].map((instanceId) => [
        instanceId,
        Object.fromEntries(this.getStore(instanceId).values),
      ]),
    );
  }

  private getStore(instanceId: string): MemoryKeyValueStore {
    const store =
      this.stores.get(instanceId) ??
      new MapBackedStore(this.createMap(`keyValue:${instanceId}`), () => {
        if (this.areWritesFailing) throw new Error(`Write to instance "${instanceId}" failed`);
      });
    this.stores.set(instanceId, store);
    return store;
  }
}
