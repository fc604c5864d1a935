export * from './highlights';
export * from './SearchIndex';
export * from './searchableTypes';
export * from './SortedList';
