/** Synchronous storage. Each `set` and `remove` is atomic and throws when it cannot be written. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Frees the space of replaced and removed values. Rewrites the whole store. */
  trim(): void;
}

export interface KeyValueStoreProvider {
  /** Opens or creates an instance. `encryptionKey` is 32 ASCII characters. */
  open(instanceId: string, encryptionKey?: string): KeyValueStore;
  exists(instanceId: string): boolean;
  delete(instanceId: string): void;
}

/** The platform keystore. Its items can be read without user authentication. */
export interface SecureStore {
  /** Resolves to null only when the item is absent; rejects when the keystore is unavailable. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes every item that `set` has stored, including those of an earlier installation. */
  clear(): Promise<void>;
}
