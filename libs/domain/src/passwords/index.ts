export * from './generatePassword';
export * from './passwordContent';
export * from './passwordStrength';
export * from './records';
export * from './siteAddress';
export * from './totp';
