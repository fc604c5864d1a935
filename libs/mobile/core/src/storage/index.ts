export * from './createClosableStorage';
export * from './ObservableValue';
export * from './StoredValue';
