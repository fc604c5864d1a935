export type NotesRouteParams = {
  Notes: { tag?: string } | undefined;
  NoteDetail: { noteId: string };
  /** `title` and `tags` fill in a new note. */
  NoteEditor: { noteId?: string; title?: string; tags?: string[] } | undefined;
  NoteConflict: { copyId: string };
};
