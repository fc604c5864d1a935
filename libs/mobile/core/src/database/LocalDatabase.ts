import { AccountApi, type TokenStore } from '@daykeep/api-client';
import { DATABASE_INSTANCE_IDS, type DatabaseInstanceId, type Device } from '../device';
import type { KeyBundle, SecretKey } from '../keys';
import type { KeyValueStore, PlatformServices, SecureStore } from '../platform';
import { createRecordIdDeriver, isRecordStoreKey, RecordRepository, RecordStore } from '../records';
import { createClosableStorage, StoredValue, type ClosableStorage } from '../storage';
import {
  BLOB_UPLOADS_KEY,
  BlobUploadQueue,
  EnvelopeCodec,
  openSyncCheckpoint,
  SYNC_CHECKPOINT_KEY,
  type SyncContext,
} from '../sync';

const FORMAT_VERSION = '2';
const FORMAT_VERSION_KEY = 'formatVersion';
const KEYS_KEY = 'keys';
const SYNC_SETTINGS_KEY = 'syncSettings';
const CORE_KEYS = new Set([
  FORMAT_VERSION_KEY,
  KEYS_KEY,
  SYNC_SETTINGS_KEY,
  SYNC_CHECKPOINT_KEY,
  BLOB_UPLOADS_KEY,
]);

export interface SignedInAccount {
  ownerId: string;
  email: string;
  serverUrl: string;
}

export interface SyncSettings {
  /** Null in offline-only mode. Every record in the database belongs to this owner. */
  account: SignedInAccount | null;
  syncEnabled: boolean;
  lastSyncAt: number | null;
}

export interface StoredKeys {
  bundle: KeyBundle;
  /** Bundles whose vault key another device replaced. They still open what that key encrypted. */
  replacedBundles: KeyBundle[];
}

/** One owner's records and everything that belongs to their keys. */
export interface LocalDatabase extends SyncContext {
  instanceId: DatabaseInstanceId;
  storage: ClosableStorage;
  syncKey: SecretKey;
  keys: StoredValue<StoredKeys>;
  syncSettings: StoredValue<SyncSettings>;
  records: RecordRepository;
  tokenStore: TokenStore;
  /** Usable once `syncSettings` has an account. */
  api: AccountApi;
}

/** Loads no record: see `RecordStore.loadInitialRecords`. */
export async function openLocalDatabase(
  services: PlatformServices,
  device: Device,
  instanceId: DatabaseInstanceId,
): Promise<LocalDatabase> {
  const { crypto, clock, secureStore, keyValueStore, httpClient } = services;
  const encodedSyncKey = await secureStore.get(`${instanceId}.syncKey`);
  if (!encodedSyncKey) throw new Error(`keystore has no sync key for ${instanceId}`);
  const storage = createClosableStorage(keyValueStore.open(instanceId, device.storeKey));
  migrateFormat(storage, instanceId);

  const keys = new StoredValue(storage, KEYS_KEY, {} as StoredKeys);
  const syncKey = {
    id: keys.get().bundle.syncKeyId,
    bytes: crypto.toBytes(encodedSyncKey, 'base64'),
  };
  const syncSettings = new StoredValue<SyncSettings>(storage, SYNC_SETTINGS_KEY, {
    account: null,
    syncEnabled: true,
    lastSyncAt: null,
  });
  const checkpoint = openSyncCheckpoint(storage);
  const store = new RecordStore(storage);
  const records = new RecordRepository({
    store,
    crypto,
    deriveId: createRecordIdDeriver(crypto, syncKey.bytes),
    getServerTime: () => clock.now() + checkpoint.get().serverOffsetMs,
  });
  const tokenStore = createTokenStore(secureStore, instanceId);
  const getServerUrl = (): string => {
    const { account } = syncSettings.get();
    if (!account) throw new Error(`${instanceId} has no account`);
    return account.serverUrl;
  };
  const api = new AccountApi({ httpClient, getServerUrl, tokenStore, syncKeyId: syncKey.id });

  return {
    instanceId,
    storage,
    syncKey,
    keys,
    syncSettings,
    checkpoint,
    store,
    records,
    tokenStore,
    api,
    transport: api,
    codec: new EnvelopeCodec(crypto, syncKey),
    blobUploads: new BlobUploadQueue(storage),
    crypto,
    clock,
  };
}

/**
 * Creates an empty database beside the active one. The app switches to it when its `instanceId`
 * is written to the device's `activeInstanceId`; until then it has no effect.
 */
export async function createLocalDatabase(
  services: PlatformServices,
  device: Device,
  bundle: KeyBundle,
  syncKey: SecretKey,
): Promise<LocalDatabase> {
  const instanceId = await deleteInactiveDatabase(services, device);
  const encodedSyncKey = services.crypto.toText(syncKey.bytes, 'base64');
  await services.secureStore.set(`${instanceId}.syncKey`, encodedSyncKey);
  const storage = services.keyValueStore.open(instanceId, device.storeKey);
  storage.set(KEYS_KEY, JSON.stringify({ bundle, replacedBundles: [] } satisfies StoredKeys));
  storage.set(FORMAT_VERSION_KEY, FORMAT_VERSION);
  return openLocalDatabase(services, device, instanceId);
}

/** Resolves to the id that is now free. */
export async function deleteInactiveDatabase(
  services: PlatformServices,
  device: Device,
): Promise<DatabaseInstanceId> {
  const [firstId, secondId] = DATABASE_INSTANCE_IDS;
  const instanceId = device.settings.get().activeInstanceId === firstId ? secondId : firstId;
  services.keyValueStore.delete(instanceId);
  await services.secureStore.remove(`${instanceId}.syncKey`);
  await removeTokens(services, instanceId);
  return instanceId;
}

export async function removeTokens(
  { secureStore }: PlatformServices,
  instanceId: DatabaseInstanceId,
): Promise<void> {
  await secureStore.remove(`${instanceId}.accessToken`);
  await secureStore.remove(`${instanceId}.refreshToken`);
}

/** Copies what features keep in `storage` beside the records, keys and sync state. */
export function copyFeatureSettings(source: LocalDatabase, target: LocalDatabase): void {
  for (const key of source.storage.getAllKeys()) {
    if (isRecordStoreKey(key) || CORE_KEYS.has(key)) continue;
    target.storage.set(key, source.storage.getString(key) as string);
  }
}

function migrateFormat(storage: KeyValueStore, instanceId: DatabaseInstanceId): void {
  const formatVersion = storage.getString(FORMAT_VERSION_KEY);
  if (formatVersion === '1') {
    // Version 1 is version 2 without pages, which compaction adds later.
    storage.set(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`${instanceId} has format version ${formatVersion}, not ${FORMAT_VERSION}`);
  }
}

function createTokenStore(secureStore: SecureStore, instanceId: DatabaseInstanceId): TokenStore {
  return {
    getToken: (name) => secureStore.get(`${instanceId}.${name}`),
    setToken: (name, token) => secureStore.set(`${instanceId}.${name}`, token),
  };
}
