export * from './budgetNotificationSaga';
export * from './selectors';
export * from './setNotificationsRead';
