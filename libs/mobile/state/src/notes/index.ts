export * from './conflictResolution';
export * from './noteCatalog';
export * from './NoteEditSession';
export * from './useNoteList';
