export * from './selectors';
export * from './selectWeekdays';
export * from './setHabitChecked';
