export * from './documentForm';
export * from './documentTypes';
export * from './fileNames';
export * from './fileSizes';
export * from './records';
