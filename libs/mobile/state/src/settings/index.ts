export * from './deletedItems';
export * from './useDeletedItems';
