export * from './monthlyTrend';
