export * from './AttemptThrottle';
export * from './Device';
