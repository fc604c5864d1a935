import { MAX_NOTE_TITLE_LENGTH } from '@daykeep/domain/notes';
import { useRuntime } from '@daykeep/state/app';
import { getLiveNoteCatalog, useNoteCatalog } from '@daykeep/state/notes';
import type { WikiLinkHandlers } from '../../markdown/MarkdownContext';
import { useAppNavigation } from '../../navigation/hooks';

/** A link opens its note, or the editor for a new note with that title. */
export function useWikiLinks(): WikiLinkHandlers {
  const navigation = useAppNavigation();
  const liveCatalog = getLiveNoteCatalog(useRuntime());
  const catalog = useNoteCatalog();
  return {
    hasTarget: (title) => !catalog || catalog.index.findLinkTarget(title) !== undefined,
    open(title) {
      const target = liveCatalog.getCompleteIndex().findLinkTarget(title);
      if (target) navigation.push('NoteDetail', { noteId: target.id });
      else navigation.navigate('NoteEditor', { title: title.slice(0, MAX_NOTE_TITLE_LENGTH) });
    },
  };
}
