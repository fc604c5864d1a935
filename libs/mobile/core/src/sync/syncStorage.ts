import type { KeyValueStore } from '../platform';
import { StoredValue } from '../storage';

export const SYNC_CHECKPOINT_KEY = 'syncCheckpoint';
export const BLOB_UPLOADS_KEY = 'pendingBlobUploads';

export interface SyncCheckpoint {
  cursor: number;
  syncEpoch: string | null;
  /** Set while the device compares its records with a restored server database. */
  cursorBeforeRestore: number | null;
  /**
   * By record id, the base of each version that a push settled on after the cursor. Until a pull
   * finishes, the device may lack the copy of a conflict that such a version won.
   */
  basesAheadOfCursor: Record<string, string | null> | null;
  /** The server's clock minus the device's. */
  serverOffsetMs: number;
}

export function openSyncCheckpoint(storage: KeyValueStore): StoredValue<SyncCheckpoint> {
  return new StoredValue<SyncCheckpoint>(storage, SYNC_CHECKPOINT_KEY, {
    cursor: 0,
    syncEpoch: null,
    cursorBeforeRestore: null,
    basesAheadOfCursor: null,
    serverOffsetMs: 0,
  });
}

/** The blobs that the server does not have yet. A live record waits for its blob. */
export class BlobUploadQueue {
  private readonly value: StoredValue<{ blobKeys: string[] }>;
  readonly subscribe: (listener: () => void) => () => void;

  constructor(storage: KeyValueStore) {
    this.value = new StoredValue(storage, BLOB_UPLOADS_KEY, { blobKeys: [] as string[] });
    this.subscribe = this.value.subscribe;
  }

  readonly list = (): string[] => this.value.get().blobKeys;

  has(blobKey: string): boolean {
    return this.list().includes(blobKey);
  }

  add(blobKey: string): void {
    if (!this.has(blobKey)) this.value.update({ blobKeys: [...this.list(), blobKey] });
  }

  remove(blobKey: string): void {
    this.value.update({ blobKeys: this.list().filter((pendingKey) => pendingKey !== blobKey) });
  }
}
