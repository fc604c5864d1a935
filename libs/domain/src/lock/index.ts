export * from './hasTimedOut';
export * from './pinLength';
