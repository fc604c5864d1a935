export * from './saveGoal';
export * from './selectGoalHistory';
export * from './selectors';
