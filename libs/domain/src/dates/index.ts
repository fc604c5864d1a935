export * from './localDate';
