import type { EventInput } from './records';

const PLACEHOLDER_DATE = '1900-01-01';

/**
 * The fields of an event that deletes one occurrence of a series. An app version that ignores
 * `isExclusion` reads it as a replacement in 1900, so it hides the occurrence too, and its search
 * finds no word in the title.
 */
export const EXCLUSION_FIELDS = {
  isExclusion: true,
  title: '–',
  allDay: true,
  startAt: PLACEHOLDER_DATE,
  endAt: PLACEHOLDER_DATE,
} as const satisfies EventInput;
