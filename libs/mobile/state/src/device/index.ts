export * from './deviceContext';
export * from './useThrottleWait';
export * from './readActiveKeyBundle';
export * from './useBiometricSensor';
