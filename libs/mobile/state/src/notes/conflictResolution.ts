import { getCopyTitle, getTitleKey, type Note } from '@daykeep/domain/notes';
import type { Undo } from '../records';
import type { IndexSource } from '../search';
import { redirectBacklinks } from './redirectBacklinks';

/** Gives the original the copy's content, so that its id, pin and backlinks stay. */
export function replaceOriginalWithCopy(source: IndexSource, original: Note, copy: Note): Undo {
  const { records } = source.database;
  writeContent(source, original.id, copy);
  records.remove('note', copy.id);
  return () => {
    records.restore('note', copy.id);
    writeContent(source, original.id, original);
  };
}

/** Makes the copy an ordinary note, retitled if a live original has the same title. */
export function keepCopyAsNote({ database: { records } }: IndexSource, copy: Note): Undo {
  const original = copy.conflictOfId ? records.get('note', copy.conflictOfId) : undefined;
  const isTitleTaken = original && getTitleKey(original.title) === getTitleKey(copy.title);
  const title = isTitleTaken ? getCopyTitle(copy.title) : copy.title;
  records.update('note', copy.id, { title, conflictOfId: undefined });
  return () =>
    records.update('note', copy.id, { title: copy.title, conflictOfId: copy.conflictOfId });
}

function writeContent(source: IndexSource, noteId: string, { title, body, tags }: Note): void {
  const { records } = source.database;
  const note = records.get('note', noteId);
  if (note) redirectBacklinks(source, note, title);
  records.update('note', noteId, { title, body, tags });
}
