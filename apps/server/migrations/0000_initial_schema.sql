CREATE TABLE "assistant_usage" (
	"owner_id" uuid NOT NULL,
	"day" date NOT NULL,
	"request_count" integer NOT NULL,
	CONSTRAINT "assistant_usage_owner_id_day_pk" PRIMARY KEY("owner_id","day")
);
--> statement-breakpoint
CREATE TABLE "blob_chunks" (
	"owner_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "blob_chunks_owner_id_upload_id_chunk_index_pk" PRIMARY KEY("owner_id","upload_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "blobs" (
	"owner_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"blob_key" uuid NOT NULL,
	"status" text NOT NULL,
	"size_bytes" integer DEFAULT 0 NOT NULL,
	"unreferenced_since" timestamp with time zone,
	CONSTRAINT "blobs_owner_id_upload_id_pk" PRIMARY KEY("owner_id","upload_id")
);
--> statement-breakpoint
CREATE TABLE "owners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"key_bundle" jsonb,
	"last_server_updated_at" bigint DEFAULT 0 NOT NULL,
	"storage_bytes" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "owners_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_events" (
	"key_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid NOT NULL,
	"origin" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "account_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "assistant_message_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "assistant_message_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "bill_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "bill_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "bill_skip_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "bill_skip_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "budget_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "budget_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "category_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "category_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "document_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "document_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "event_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "event_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "folder_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "folder_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "goal_entry_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "goal_entry_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "goal_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "goal_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "habit_check_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "habit_check_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "habit_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "habit_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "note_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "note_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "notification_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "notification_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "password_entry_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "password_entry_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "profile_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "profile_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "project_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "project_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "task_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "task_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "transaction_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"version_id" uuid NOT NULL,
	"base_version_id" uuid,
	"ciphertext" "bytea",
	"blob_key" uuid,
	"original_record_id" uuid,
	"server_updated_at" bigint NOT NULL,
	CONSTRAINT "transaction_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."owners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "blobs_stored_key_index" ON "blobs" USING btree ("owner_id","blob_key") WHERE status = 'stored';--> statement-breakpoint
CREATE INDEX "rate_limit_events_key_index" ON "rate_limit_events" USING btree ("key_hash","expires_at");--> statement-breakpoint
CREATE INDEX "account_records_pull_index" ON "account_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "account_records_blob_index" ON "account_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "account_records_purge_index" ON "account_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "assistant_message_records_pull_index" ON "assistant_message_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "assistant_message_records_blob_index" ON "assistant_message_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "assistant_message_records_purge_index" ON "assistant_message_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "bill_records_pull_index" ON "bill_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "bill_records_blob_index" ON "bill_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "bill_records_purge_index" ON "bill_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "bill_skip_records_pull_index" ON "bill_skip_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "bill_skip_records_blob_index" ON "bill_skip_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "bill_skip_records_purge_index" ON "bill_skip_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "budget_records_pull_index" ON "budget_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "budget_records_blob_index" ON "budget_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "budget_records_purge_index" ON "budget_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "category_records_pull_index" ON "category_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "category_records_blob_index" ON "category_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "category_records_purge_index" ON "category_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "document_records_pull_index" ON "document_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "document_records_blob_index" ON "document_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "document_records_purge_index" ON "document_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "event_records_pull_index" ON "event_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "event_records_blob_index" ON "event_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "event_records_purge_index" ON "event_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "folder_records_pull_index" ON "folder_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "folder_records_blob_index" ON "folder_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "folder_records_purge_index" ON "folder_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "goal_entry_records_pull_index" ON "goal_entry_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "goal_entry_records_blob_index" ON "goal_entry_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "goal_entry_records_purge_index" ON "goal_entry_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "goal_records_pull_index" ON "goal_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "goal_records_blob_index" ON "goal_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "goal_records_purge_index" ON "goal_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "habit_check_records_pull_index" ON "habit_check_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "habit_check_records_blob_index" ON "habit_check_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "habit_check_records_purge_index" ON "habit_check_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "habit_records_pull_index" ON "habit_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "habit_records_blob_index" ON "habit_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "habit_records_purge_index" ON "habit_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "note_records_pull_index" ON "note_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "note_records_blob_index" ON "note_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "note_records_purge_index" ON "note_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "notification_records_pull_index" ON "notification_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "notification_records_blob_index" ON "notification_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "notification_records_purge_index" ON "notification_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "password_entry_records_pull_index" ON "password_entry_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "password_entry_records_blob_index" ON "password_entry_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "password_entry_records_purge_index" ON "password_entry_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "profile_records_pull_index" ON "profile_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "profile_records_blob_index" ON "profile_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "profile_records_purge_index" ON "profile_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "project_records_pull_index" ON "project_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "project_records_blob_index" ON "project_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "project_records_purge_index" ON "project_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "task_records_pull_index" ON "task_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "task_records_blob_index" ON "task_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "task_records_purge_index" ON "task_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
CREATE INDEX "transaction_records_pull_index" ON "transaction_records" USING btree ("owner_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "transaction_records_blob_index" ON "transaction_records" USING btree ("owner_id","blob_key") WHERE blob_key is not null;--> statement-breakpoint
CREATE INDEX "transaction_records_purge_index" ON "transaction_records" USING btree ("server_updated_at") WHERE deleted_at is not null and ciphertext is not null;--> statement-breakpoint
-- Drizzle's schema cannot express the two statements below.
-- Recovery empties an unlogged table, which is how a physical restore is detected.
ALTER TABLE "sync_epoch" SET UNLOGGED;--> statement-breakpoint
-- Ciphertext does not compress.
ALTER TABLE "blob_chunks" ALTER COLUMN "content" SET STORAGE EXTERNAL;
