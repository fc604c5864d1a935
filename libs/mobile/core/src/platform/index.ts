export type * from './Biometrics';
export type * from './CryptoService';
export type * from './deviceServices';
export type * from './fileServices';
export type * from './NotificationScheduler';
export * from './PlatformServices';
export type * from './storageServices';
