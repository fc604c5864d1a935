export * from './listReminders';
export * from './reminderResponses';
export * from './reminderSaga';
export * from './reminderSources';
