import { z } from 'zod';
import {
  colorSchema,
  createTextSchema,
  createTitleSchema,
  instantSchema,
  localDateSchema,
  recordIdSchema,
  repeatRuleSchema,
} from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';
import { reminderOffsetSchema } from './reminderOffsets';

/** A local date for an all-day event, otherwise an instant. */
const eventTimeSchema = z.union([localDateSchema, instantSchema]);

export const END_BEFORE_START_MESSAGE = 'The end can’t be before the start.';

export const eventSchema = z
  .looseObject({
    title: createTitleSchema(200, 'Give the event a title.'),
    startAt: eventTimeSchema,
    /** The last day of an all-day event, inclusive. */
    endAt: eventTimeSchema,
    allDay: z.boolean(),
    /** The IANA zone whose wall-clock time a repeat keeps. Null for an all-day event. */
    timeZone: z.string().nullable().default(null),
    reminderOffsetsMin: z.array(reminderOffsetSchema).default([]),
    color: colorSchema.default('blue'),
    location: createTextSchema(500).nullable().default(null),
    notes: createTextSchema(20_000).nullable().default(null),
    repeatRule: repeatRuleSchema.optional(),
    /** The starts of the occurrences that an imported file or an earlier app version removed. */
    excludedStarts: z.array(eventTimeSchema).optional(),
    /** Set on an event that replaces or deletes one occurrence of a series. */
    occurrence: z.looseObject({ seriesId: recordIdSchema, startAt: eventTimeSchema }).optional(),
    /** Deletes `occurrence`. As a record of its own, it conflicts with no other deletion. */
    isExclusion: z.boolean().optional(),
    /** The UID of the imported iCalendar event. */
    importUid: z.string().optional(),
  })
  .refine(({ startAt, endAt }) => Date.parse(endAt) >= Date.parse(startAt), {
    path: ['endAt'],
    error: END_BEFORE_START_MESSAGE,
  });
export type CalendarEvent = RecordWith<typeof eventSchema>;
export type EventInput = z.input<typeof eventSchema>;

/** An exclusion has its own id, so that a deleted replacement can still be restored. */
export function getExceptionIdentity(
  { seriesId, startAt }: NonNullable<EventInput['occurrence']>,
  isExclusion = false,
): string[] {
  return isExclusion ? [seriesId, startAt, 'exclusion'] : [seriesId, startAt];
}

/** Holds repeating events and their exceptions. Other events are partitioned by start month. */
export const SERIES_PARTITION = 'series';

export const eventDefinition = defineRecord({
  schema: eventSchema,
  getPartition: ({ repeatRule, occurrence, startAt }) =>
    repeatRule || occurrence ? SERIES_PARTITION : startAt.slice(0, 7),
  getIdentity: ({ occurrence, isExclusion, importUid }) => {
    if (occurrence) return getExceptionIdentity(occurrence, isExclusion);
    return importUid ? [importUid] : null;
  },
});
