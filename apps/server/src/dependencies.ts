import type { Database } from './database/connection';
import type { Owner } from './database/owners';
import type { Logger } from './logger';
import type { AssistantRequest, SuggestedTask } from './schemas/assistant';
import type { PullResponse, PushEnvelope, PushResponse } from './schemas/sync';
import type { Settings } from './settings';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SyncStorage {
  push(owner: Owner, envelopes: PushEnvelope[]): Promise<PushResponse>;
  pull(owner: Owner, since: number): Promise<Omit<PullResponse, 'keyRevision'>>;
}

/** `uploadId` keeps concurrent uploads of one `blobKey` apart. */
export interface BlobLocation {
  ownerId: string;
  blobKey: string;
  uploadId: string;
}

/** Holds blob content only; the `blobs` table decides which uploads are visible. */
export interface BlobStorage {
  write(location: BlobLocation, content: AsyncIterable<Buffer>): Promise<void>;
  read(location: BlobLocation): AsyncIterable<Buffer>;
  /** Also succeeds for partial or missing content. */
  remove(location: BlobLocation): Promise<void>;
}

export type ModelOutcome =
  | { kind: 'reply'; text: string; suggestedTasks: SuggestedTask[] }
  | { kind: 'refused' }
  | { kind: 'timeout' }
  /** `reason` is logged, so it never quotes the request or the reply. */
  | { kind: 'failed'; reason: string };

export interface AssistantModel {
  generateReply(request: AssistantRequest): Promise<ModelOutcome>;
}

export interface Dependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  syncStorage: SyncStorage;
  blobStorage: BlobStorage;
  /** Null when the operator has configured no model. */
  assistantModel: AssistantModel | null;
}
