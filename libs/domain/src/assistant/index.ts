export * from './freeSlots';
export * from './records';
export * from './summary';
