export * from './blobCleanup';
export * from './blobFiles';
export * from './blobTransfers';
export * from './FileError';
export * from './temporaryFiles';
