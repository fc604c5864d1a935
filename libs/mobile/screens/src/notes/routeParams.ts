export type NotesRouteParams = {
  Notes: undefined;
  NoteDetail: { noteId: string };
  NoteEditor: { noteId?: string; title?: string } | undefined;
};
