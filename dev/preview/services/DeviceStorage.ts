import type { MapFactory } from '../../fakes/MapFactory';
import { PersistentMap, type Bucket } from './PersistentMap';

const DATABASE_NAME = 'daykeep-preview';
const STORE_NAME = 'buckets';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps the fakes' synchronous maps in IndexedDB. */
export class DeviceStorage {
  private readonly maps = new Map<string, Map<string, unknown>>();
  private readonly dirtyBuckets = new Set<Bucket>();
  private lastWrite = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly database: IDBDatabase,
    private readonly storedBuckets: Bucket[],
  ) {
    addEventListener('pagehide', () => void this.writeDirtyBuckets());
  }

  static async open({ isErased }: { isErased: boolean }): Promise<DeviceStorage> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: ['mapName', 'index'] });
    const database = await waitForRequest(request);
    const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    if (isErased) store.clear();
    return new DeviceStorage(database, await waitForRequest(store.getAll()));
  }

  readonly createMap: MapFactory = <Value>(name: string) => {
    if (!this.maps.has(name)) {
      const buckets = this.storedBuckets.filter(({ mapName }) => mapName === name);
      this.maps.set(name, new PersistentMap(name, buckets, (bucket) => this.queueWrite(bucket)));
    }
    return this.maps.get(name) as Map<string, Value>;
  };

  flush(): Promise<void> {
    return this.lastWrite;
  }

  /** Clears the database and drops every later write. */
  async erase(): Promise<void> {
    this.isClosed = true;
    const store = this.database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    await waitForRequest(store.clear());
  }

  /** Changes made while a transaction is running share the next one. */
  private queueWrite(bucket: Bucket): void {
    if (this.dirtyBuckets.size === 0) {
      this.lastWrite = this.lastWrite.then(() => this.writeDirtyBuckets());
    }
    this.dirtyBuckets.add(bucket);
  }

  private async writeDirtyBuckets(): Promise<void> {
    if (this.isClosed || this.dirtyBuckets.size === 0) return;
    const transaction = this.database.transaction(STORE_NAME, 'readwrite');
    for (const bucket of this.dirtyBuckets) transaction.objectStore(STORE_NAME).put(bucket);
    this.dirtyBuckets.clear();
    transaction.commit();
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
  }
}
