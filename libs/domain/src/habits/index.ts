export * from './calendarDays';
export * from './checkHistory';
export * from './records';
export * from './schedule';
export * from './statistics';
