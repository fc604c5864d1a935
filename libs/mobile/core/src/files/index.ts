export * from './blobCleanup';
export * from './blobFiles';
export * from './blobTransfers';
export { getEncryptedSize } from './fileCipher';
export * from './FileError';
export * from './temporaryFiles';
