export * from './askAssistant';
export * from './assistantSettings';
export * from './chatHistory';
