const BUCKET_COUNT = 256;

/** The entries that share one IndexedDB record. */
export interface Bucket<Value = unknown> {
  mapName: string;
  index: number;
  entries: Map<string, Value>;
}

function getBucketIndex(key: string): number {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (Math.imul(hash, 31) + key.charCodeAt(index)) >>> 0;
  }
  return hash % BUCKET_COUNT;
}

/** Reports changes by bucket, because one IndexedDB record per key is too slow for 100,000 keys. */
export class PersistentMap<Value> extends Map<string, Value> {
  private readonly buckets: Bucket<Value>[] = [];

  constructor(
    private readonly mapName: string,
    storedBuckets: Bucket<Value>[],
    private readonly onChange: (bucket: Bucket<Value>) => void,
  ) {
    super();
    for (const bucket of storedBuckets) {
      this.buckets[bucket.index] = bucket;
      for (const [key, value] of bucket.entries) super.set(key, value);
    }
  }

  override set(key: string, value: Value): this {
    const bucket = this.getBucket(key);
    bucket.entries.set(key, value);
    this.onChange(bucket);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    const bucket = this.getBucket(key);
    if (bucket.entries.delete(key)) this.onChange(bucket);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of this.keys()) this.delete(key);
  }

  private getBucket(key: string): Bucket<Value> {
    const index = getBucketIndex(key);
    return (this.buckets[index] ??= { mapName: this.mapName, index, entries: new Map() });
  }
}
