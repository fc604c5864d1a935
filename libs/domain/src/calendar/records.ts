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
    /** The starts of the occurrences that were removed from the series. */
    excludedStarts: z.array(eventTimeSchema).optional(),
    /** Set on an event that replaces one occurrence of a series. */
    occurrence: z.looseObject({ seriesId: recordIdSchema, startAt: eventTimeSchema }).optional(),
    /** The UID of the imported iCalendar event. */
    importUid: z.string().optional(),
  })
  .refine(({ startAt, endAt }) => Date.parse(endAt) >= Date.parse(startAt), {
    path: ['endAt'],
    error: END_BEFORE_START_MESSAGE,
  });
export type CalendarEvent = RecordWith<typeof eventSchema>;
export type EventInput = z.input<typeof eventSchema>;

/** Holds repeating events and their replacements. Other events are partitioned by start month. */
export const SERIES_PARTITION = 'series';

export const eventDefinition = defineRecord({
  schema: eventSchema,
  getPartition: ({ repeatRule, occurrence, startAt }) =>
    repeatRule || occurrence ? SERIES_PARTITION : startAt.slice(0, 7),
  getIdentity: ({ occurrence, importUid }) => {
    if (occurrence) return [occurrence.seriesId, occurrence.startAt];
    return importUid ? [importUid] : null;
  },
});
