import type { KeyValueStore, KeyValueStoreProvider } from '@daykeep/core/platform';
import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';

const ENCRYPTION_TYPE = 'AES-256';

function createInstance(id: string, encryptionKey?: string): MMKV {
  return createMMKV({
    id,
    ...(encryptionKey && { encryptionKey, encryptionType: ENCRYPTION_TYPE }),
    // The default strategy discards all data after a checksum error.
    recoveryStrategy: 'recover-on-error',
  });
}

function createStore(instance: MMKV): KeyValueStore {
  return {
    getString: (key) => instance.getString(key),
    set: (key, value) => instance.set(key, value),
    remove(key) {
      // A removal is appended to the file. MMKV returns false when that fails, as for an absent key.
      if (!instance.remove(key) && instance.contains(key)) throw new Error('MMKV removal failed');
    },
    getAllKeys: () => instance.getAllKeys(),
    trim: () => instance.trim(),
  };
}

/**
 * `deleteMMKV` frees the native instance, while the library's own AppState listeners keep calling
 * it. An open instance is therefore emptied, and its file is deleted at the next start.
 */
export function createKeyValueStoreProvider(): KeyValueStoreProvider {
  const openInstances = new Map<string, MMKV>();
  const pendingDeletions = createInstance('adapters.pendingDeletions');

  for (const instanceId of pendingDeletions.getAllKeys()) {
    deleteMMKV(instanceId);
    pendingDeletions.remove(instanceId);
  }

  return {
    open(instanceId, encryptionKey) {
      const instance = openInstances.get(instanceId) ?? createInstance(instanceId, encryptionKey);
      openInstances.set(instanceId, instance);
      if (pendingDeletions.contains(instanceId)) {
        // The emptied instance still has its previous key.
        if (encryptionKey) instance.encrypt(encryptionKey, ENCRYPTION_TYPE);
        else instance.decrypt();
        pendingDeletions.remove(instanceId);
      }
      return createStore(instance);
    },
    exists: (instanceId) => !pendingDeletions.contains(instanceId) && existsMMKV(instanceId),
    delete(instanceId) {
      const instance = openInstances.get(instanceId);
      if (instance) {
        pendingDeletions.set(instanceId, true);
        instance.clearAll();
      } else {
        deleteMMKV(instanceId);
      }
    },
  };
}
