export * from './compareText';
export * from './formatCount';
export * from './searchText';
export * from './TextRange';
