import type { z } from 'zod';
import { assistantMessageDefinition } from '../assistant/records';
import { billDefinition, billSkipDefinition } from '../bills/records';
import { eventDefinition } from '../calendar/records';
import {
  accountDefinition,
  budgetDefinition,
  categoryDefinition,
  transactionDefinition,
} from '../finance/records';
import { goalDefinition, goalEntryDefinition } from '../goals/records';
import { habitCheckDefinition, habitDefinition } from '../habits/records';
import { noteDefinition } from '../notes/records';
import { notificationDefinition } from '../notifications/records';
import { passwordEntryDefinition } from '../passwords/records';
import { profileDefinition } from '../profile/records';
import { projectDefinition, taskDefinition } from '../tasks/records';
import { documentDefinition, folderDefinition } from '../vault/records';
import type { RecordDefinition, RecordMetadata } from './recordDefinition';

const recordDefinitions = {
  profile: profileDefinition,
  account: accountDefinition,
  category: categoryDefinition,
  budget: budgetDefinition,
  transaction: transactionDefinition,
  bill: billDefinition,
  billSkip: billSkipDefinition,
  project: projectDefinition,
  task: taskDefinition,
  event: eventDefinition,
  habit: habitDefinition,
  habitCheck: habitCheckDefinition,
  goal: goalDefinition,
  goalEntry: goalEntryDefinition,
  note: noteDefinition,
  folder: folderDefinition,
  document: documentDefinition,
  passwordEntry: passwordEntryDefinition,
  assistantMessage: assistantMessageDefinition,
  notification: notificationDefinition,
};

export type RecordType = keyof typeof recordDefinitions;
type SchemaOf<Type extends RecordType> = (typeof recordDefinitions)[Type]['schema'];

/** The fields that a caller supplies. Those with a default are optional. */
export type RecordInput<Type extends RecordType> = z.input<SchemaOf<Type>>;
export type RecordOf<Type extends RecordType> = z.output<SchemaOf<Type>> & RecordMetadata;

export type RecordFields = Record<string, unknown>;
/** A record whose type is known only at run time. */
export type AnyRecord = RecordFields & RecordMetadata;

export const RECORD_TYPES = Object.keys(recordDefinitions) as RecordType[];

export const DEFAULT_PARTITION = 'all';

export function isRecordType(value: string): value is RecordType {
  return Object.hasOwn(recordDefinitions, value);
}

export function getRecordDefinition(type: RecordType): RecordDefinition<z.ZodType<RecordFields>> {
  return recordDefinitions[type] as unknown as RecordDefinition<z.ZodType<RecordFields>>;
}

export function getRecordPartition(type: RecordType, record: AnyRecord): string {
  return getRecordDefinition(type).getPartition?.(record) ?? DEFAULT_PARTITION;
}

/** Returns the part of `record` that is encrypted for sync, fields of later versions included. */
export function getRecordFields(record: AnyRecord): RecordFields {
  const { id, createdAt, updatedAt, deletedAt, versionId, ...fields } = record;
  return fields;
}
