export * from './selectors';
export * from './setHabitChecked';
