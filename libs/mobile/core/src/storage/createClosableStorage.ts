import type { KeyValueStore } from '../platform';

export interface ClosableStorage extends KeyValueStore {
  close(): void;
}

/** After `close`, every call throws, so that work still in flight cannot touch an erased store. */
export function createClosableStorage(storage: KeyValueStore): ClosableStorage {
  let isClosed = false;
  function getOpenStorage(): KeyValueStore {
    if (isClosed) throw new Error('storage is closed');
    return storage;
  }
  return {
    getString: (key) => getOpenStorage().getString(key),
    set: (key, value) => getOpenStorage().set(key, value),
    remove: (key) => getOpenStorage().remove(key),
    getAllKeys: () => getOpenStorage().getAllKeys(),
    trim: () => getOpenStorage().trim(),
    close() {
      isClosed = true;
    },
  };
}
