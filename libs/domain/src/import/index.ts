export type { EventFields, ImportedEvent, ParsedCalendar } from './calendars/parseCalendar';
export type { ImportedTask } from './daykeep/parseRecordExports';
export * from './importTypes';
export type { ImportedNote } from './notes/parseMarkdownNote';
export * from './readImportSource';
export * from './statements/mappingEdits';
export * from './statements/parseStatement';
export * from './statements/statementTypes';
export { parseDateText } from './text/parseDateText';
