import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { KeyBundle } from '../schemas/keys';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const owners = pgTable('owners', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** Null once the account is deleted. The row stays, so that its devices can be told. */
  email: text('email').unique(),
  keyBundle: jsonb('key_bundle').$type<KeyBundle>(),
  lastServerUpdatedAt: bigint('last_server_updated_at', { mode: 'number' }).notNull().default(0),
  storageBytes: bigint('storage_bytes', { mode: 'number' }).notNull().default(0),
});

export const sessions = pgTable('sessions', {
  refreshTokenHash: text('refresh_token_hash').primaryKey(),
  ownerId: uuid('owner_id')
    .notNull()
    .references(() => owners.id),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

/** One row for each mail sent or wrong code, until it leaves its limit's window. */
export const rateLimitEvents = pgTable(
  'rate_limit_events',
  {
    keyHash: text('key_hash').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('rate_limit_events_key_index').on(table.keyHash, table.expiresAt)],
);

export const assistantUsage = pgTable(
  'assistant_usage',
  {
    ownerId: uuid('owner_id').notNull(),
    day: date('day').notNull(),
    requestCount: integer('request_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.day] })],
);

export const blobs = pgTable(
  'blobs',
  {
    ownerId: uuid('owner_id').notNull(),
    uploadId: uuid('upload_id').notNull(),
    blobKey: uuid('blob_key').notNull(),
    /** A discarded row stays until its content has been removed. */
    status: text('status', { enum: ['uploading', 'stored', 'discarded'] }).notNull(),
    sizeBytes: integer('size_bytes').notNull().default(0),
    unreferencedSince: timestamp('unreferenced_since', { withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.uploadId] }),
    uniqueIndex('blobs_stored_key_index')
      .on(table.ownerId, table.blobKey)
      .where(sql`status = 'stored'`),
  ],
);

export const blobChunks = pgTable(
  'blob_chunks',
  {
    ownerId: uuid('owner_id').notNull(),
    uploadId: uuid('upload_id').notNull(),
    chunkIndex: integer('chunk_index').notNull(),
    content: bytea('content').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.uploadId, table.chunkIndex] })],
);

/** At most one row. The migration makes this table UNLOGGED; see syncEpoch.ts. */
export const syncEpoch = pgTable('sync_epoch', {
  isSingleton: boolean('is_singleton').primaryKey().default(true),
  epoch: uuid('epoch').notNull(),
  origin: text('origin').notNull(),
});
