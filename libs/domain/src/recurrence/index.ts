export * from './describeRepeatRule';
export * from './rebaseRepeatStart';
export * from './repeatChoice';
export * from './repeatDates';
export * from './repeatEnd';
export * from './repeatRuleText';
export { isValidRepeatRule } from './parseRule';
