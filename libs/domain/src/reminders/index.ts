export * from './createReminders';
export * from './Reminder';
export * from './reminderIds';
export * from './reminderSelection';
export * from './reminderText';
export * from './reminderWindow';
