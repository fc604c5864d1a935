export * from './createReceiptDocument';
