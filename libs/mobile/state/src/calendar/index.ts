export * from './deleteEvent';
export * from './occurrenceSelectors';
export * from './saveEvent';
export * from './selectEventTarget';
export { getSeriesIndex } from './seriesIndex';
