import { RecordValidationError } from '@daykeep/core/records';
import { renameWikiLinks, type Note } from '@daykeep/domain/notes';
import type { IndexSource } from '../search';
import { getLiveNoteCatalog } from './noteCatalog';

/**
 * Points the other notes' links to `note` at `nextTitle`. Call it before saving that title: a
 * rename that was interrupted is then completed by repeating it.
 */
export function redirectBacklinks(source: IndexSource, note: Note, nextTitle: string): void {
  const { records, store } = source.database;
  const catalog = getLiveNoteCatalog(source).getCompleteIndex();
  const backlinks = catalog.listBacklinks(note);
  if (backlinks.length === 0 || nextTitle === note.title) return;

  const otherTarget = catalog.findLinkTarget(nextTitle);
  if (otherTarget && otherTarget.id !== note.id && !otherTarget.conflictOfId) {
    throw new RecordValidationError(
      'Another note has this title. Choose a different one, so that links still lead here.',
    );
  }
  store.runBatch(() => {
    for (const { id, body } of backlinks) {
      records.update('note', id, { body: renameWikiLinks(body, note.title, nextTitle) });
    }
  });
}
