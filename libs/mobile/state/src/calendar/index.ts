export * from './occurrenceSelectors';
