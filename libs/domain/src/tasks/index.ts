export * from './dueDate';
export * from './projectProgress';
export * from './records';
export * from './taskOrder';
