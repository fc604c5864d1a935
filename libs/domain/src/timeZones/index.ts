export * from './epochDays';
export * from './wallClock';
export { isValidTimeZone } from './zoneOffsets';
