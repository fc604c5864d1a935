import type { PullResponse, PushEnvelope, PushResponse } from '@daykeep/api-client';
import type { Clock, CryptoService, KeyValueStore } from '../platform';
import type { RecordStore } from '../records';
import type { StoredValue } from '../storage';
import type { EnvelopeCodec } from './EnvelopeCodec';
import type { BlobUploadQueue, SyncCheckpoint } from './syncStorage';

export interface SyncTransport {
  pushRecords(envelopes: PushEnvelope[]): Promise<PushResponse>;
  pullRecords(since: number): Promise<PullResponse>;
}

/** `store` must be fully loaded. */
export interface SyncContext {
  transport: SyncTransport;
  storage: KeyValueStore;
  store: RecordStore;
  codec: EnvelopeCodec;
  checkpoint: StoredValue<SyncCheckpoint>;
  blobUploads: BlobUploadQueue;
  crypto: CryptoService;
  clock: Clock;
}

/** Smaller changes are network latency and are not worth a write. */
const OFFSET_TOLERANCE_MS = 2000;

export function updateServerOffset({ checkpoint, clock }: SyncContext, serverTime: string): void {
  const serverOffsetMs = Math.round(Date.parse(serverTime) - clock.now());
  if (Math.abs(serverOffsetMs - checkpoint.get().serverOffsetMs) > OFFSET_TOLERANCE_MS) {
    checkpoint.update({ serverOffsetMs });
  }
}
