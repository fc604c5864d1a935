export * from './AttemptThrottle';
export * from './Device';
export * from './pin';
export * from './SessionLock';
