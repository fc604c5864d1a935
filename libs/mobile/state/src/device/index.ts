export * from './deviceContext';
export * from './useThrottleWait';
