export * from './keyBundle';
export * from './pinHash';
export * from './vaultCipher';
