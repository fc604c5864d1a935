import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { RecordType } from '../sync/recordTypes';
import { bytea } from './tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the table's type from its columns.
function defineRecordTable(name: string) {
  return pgTable(
    name,
    {
      ownerId: uuid('owner_id').notNull(),
      id: uuid('id').notNull(),
      // Device times are authenticated with the ciphertext, so they are stored verbatim.
      createdAt: text('created_at').notNull(),
      updatedAt: text('updated_at').notNull(),
      deletedAt: text('deleted_at'),
      versionId: uuid('version_id').notNull(),
      baseVersionId: uuid('base_version_id'),
      ciphertext: bytea('ciphertext'),
      blobKey: uuid('blob_key'),
      originalRecordId: uuid('original_record_id'),
      serverUpdatedAt: bigint('server_updated_at', { mode: 'number' }).notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.ownerId, table.id] }),
      index(`${name}_pull_index`).on(table.ownerId, table.serverUpdatedAt),
      index(`${name}_blob_index`)
        .on(table.ownerId, table.blobKey)
        .where(sql`blob_key is not null`),
      index(`${name}_purge_index`)
        .on(table.serverUpdatedAt)
        .where(sql`deleted_at is not null and ciphertext is not null`),
    ],
  );
}

export type RecordTable = ReturnType<typeof defineRecordTable>;

// drizzle-kit finds only tables that are exported by name.
export const profileRecords = defineRecordTable('profile_records');
export const projectRecords = defineRecordTable('project_records');
export const taskRecords = defineRecordTable('task_records');
export const eventRecords = defineRecordTable('event_records');
export const accountRecords = defineRecordTable('account_records');
export const transactionRecords = defineRecordTable('transaction_records');
export const categoryRecords = defineRecordTable('category_records');
export const budgetRecords = defineRecordTable('budget_records');
export const billRecords = defineRecordTable('bill_records');
export const billSkipRecords = defineRecordTable('bill_skip_records');
export const folderRecords = defineRecordTable('folder_records');
export const documentRecords = defineRecordTable('document_records');
export const passwordEntryRecords = defineRecordTable('password_entry_records');
export const noteRecords = defineRecordTable('note_records');
export const goalRecords = defineRecordTable('goal_records');
export const goalEntryRecords = defineRecordTable('goal_entry_records');
export const habitRecords = defineRecordTable('habit_records');
export const habitCheckRecords = defineRecordTable('habit_check_records');
export const assistantMessageRecords = defineRecordTable('assistant_message_records');
export const notificationRecords = defineRecordTable('notification_records');

export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  profile: profileRecords,
  project: projectRecords,
  task: taskRecords,
  event: eventRecords,
  account: accountRecords,
  transaction: transactionRecords,
  category: categoryRecords,
  budget: budgetRecords,
  bill: billRecords,
  billSkip: billSkipRecords,
  folder: folderRecords,
  document: documentRecords,
  passwordEntry: passwordEntryRecords,
  note: noteRecords,
  goal: goalRecords,
  goalEntry: goalEntryRecords,
  habit: habitRecords,
  habitCheck: habitCheckRecords,
  assistantMessage: assistantMessageRecords,
  notification: notificationRecords,
};
