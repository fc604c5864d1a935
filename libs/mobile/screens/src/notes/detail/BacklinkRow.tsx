import { getBacklinkContext, type Note } from '@daykeep/domain/notes';
import { normalizeSearchText } from '@daykeep/domain/text';
import { IconTile, ListRow } from '@daykeep/ui';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { HighlightedText } from '../../search/HighlightedText';

interface BacklinkRowProps {
  linkingNote: Note;
  targetTitle: string;
}

export const BacklinkRow = memo(function BacklinkRow({
  linkingNote,
  targetTitle,
}: BacklinkRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { text, label } = getBacklinkContext(linkingNote.body, targetTitle);
  return (
    <ListRow
      aria-label={`${linkingNote.title}, ${text}`}
      leading={<IconTile icon={FileText} color="amber" />}
      title={linkingNote.title}
      subtitle={
        <HighlightedText
          text={text}
          terms={[normalizeSearchText(label)].filter(Boolean)}
          isTinted={false}
          variant="caption"
          color="textMuted"
          numberOfLines={2}
        />
      }
      hasChevron
      onPress={() => navigation.push('NoteDetail', { noteId: linkingNote.id })}
    />
  );
});
