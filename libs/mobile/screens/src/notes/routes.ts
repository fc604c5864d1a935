import type { RouteTable } from '../navigation/RouteTable';
import { NoteConflictScreen } from './conflict/NoteConflictScreen';
import { NoteDetailScreen } from './detail/NoteDetailScreen';
import { NoteEditorScreen } from './editor/NoteEditorScreen';
import { NotesScreen } from './list/NotesScreen';

export const notesRoutes: RouteTable = {
  Notes: { component: NotesScreen, title: 'Notes' },
  NoteDetail: { component: NoteDetailScreen, title: 'Note' },
  NoteEditor: { component: NoteEditorScreen, title: 'Edit note', presentation: 'editor' },
  NoteConflict: { component: NoteConflictScreen, title: 'Versions' },
};
