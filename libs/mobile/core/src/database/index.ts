export * from './completeSetup';
export * from './LocalDatabase';
export * from './refreshKeyBundle';
export * from './signIn';
