export * from './parseQuickAdd';
