export { SECRET_LIFETIME_MS, secretCopied } from './clipboardSaga';
export * from './decryptedEntries';
export * from './passwordCheck';
export * from './passwordEdits';
export * from './passwordList';
export * from './usePasswordList';
