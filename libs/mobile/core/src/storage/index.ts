export * from './createClosableStorage';
export * from './StoredValue';
