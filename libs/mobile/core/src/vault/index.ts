export * from './biometricUnlock';
export * from './replacedKeys';
export * from './VaultSession';
