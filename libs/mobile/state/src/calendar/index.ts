export * from './deleteEvent';
export * from './occurrenceSelectors';
export * from './saveEvent';
export * from './selectEventTarget';
