export * from './EventSeries';
export * from './occurrences';
export * from './records';
export * from './reminderOffsets';
