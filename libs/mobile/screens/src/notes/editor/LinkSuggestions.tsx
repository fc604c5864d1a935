import { completeLink, findLinkQuery } from '@daykeep/domain/notes';
import { useNoteCatalog } from '@daykeep/state/notes';
import { Chip } from '@daykeep/ui';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ChipScroller } from '../../common/ChipScroller';
import type { BodyEditor } from './useBodyEditor';

const SUGGESTION_LIMIT = 8;

interface LinkSuggestionsProps {
  editor: BodyEditor;
  noteId: string | undefined;
}

/** Offers titles while the cursor is in a `[[` link. One row leaves room beside the keyboard. */
export function LinkSuggestions({ editor, noteId }: LinkSuggestionsProps): ReactNode {
  const catalog = useNoteCatalog();
  const linkQuery = findLinkQuery(editor.editorText);
  if (!linkQuery || !catalog) return null;

  const query = linkQuery.query.trim();
  const titles = catalog.index.suggestTitles(query, SUGGESTION_LIMIT, noteId);
  const isNewTitle = query !== '' && !catalog.index.findLinkTarget(query);
  if (titles.length === 0 && !isNewTitle) return null;

  const chooseTitle = (title: string): void =>
    editor.applyEdit(completeLink(editor.editorText.text, linkQuery, title));
  return (
    <ChipScroller label="Notes to link to">
      {titles.map((title) => (
        <Chip
          key={title}
          label={title}
          icon={FileText}
          iconColor="amber"
          onPress={() => chooseTitle(title)}
        />
      ))}
      {isNewTitle && (
        <Chip label={`New link “${query}”`} icon={Plus} onPress={() => chooseTitle(query)} />
      )}
    </ChipScroller>
  );
}
