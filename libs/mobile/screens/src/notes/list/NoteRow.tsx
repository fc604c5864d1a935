import { toLocalDate } from '@daykeep/domain/dates';
import { formatTags, getNotePreview, type Note } from '@daykeep/domain/notes';
import { useFormatter, useToday } from '@daykeep/state/app';
import { Badge, Icon, Inline, ListRow, spacing, Stack, SwipeRow, Text } from '@daykeep/ui';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/hooks';
import { HighlightedText } from '../../search/HighlightedText';
import { useNoteActions } from '../useNoteActions';

interface NoteRowProps {
  note: Note;
  terms: string[];
}

export const NoteRow = memo(function NoteRow({ note, terms }: NoteRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { pinAction, deleteNote } = useNoteActions(note);
  const date = useFormatter().formatRelativeDate(toLocalDate(note.updatedAt), useToday());
  const preview = getNotePreview(note.body, terms);
  const tags = formatTags(note.tags);
  const marks = [note.conflictOfId && 'Conflict copy', date, tags, note.pinned && 'Pinned'];

  const content = (
    <Stack gap="xs" style={styles.content}>
      <Inline>
        <HighlightedText
          text={note.title}
          terms={terms}
          weight="semibold"
          numberOfLines={2}
          style={styles.fill}
        />
        {note.pinned && <Icon icon={Pin} color="amber" size={16} />}
      </Inline>
      {preview !== '' && (
        <HighlightedText
          text={preview}
          terms={terms}
          variant="small"
          color="textMuted"
          numberOfLines={2}
        />
      )}
      <Inline isWrapping={Boolean(note.conflictOfId)}>
        {note.conflictOfId && <Badge label="Conflict copy" tone="warning" icon={TriangleAlert} />}
        <Text variant="caption" color="textMuted">
          {date}
        </Text>
        <HighlightedText
          text={tags}
          terms={terms}
          variant="caption"
          weight="medium"
          color="accent"
          numberOfLines={1}
          style={styles.fill}
        />
      </Inline>
    </Stack>
  );

  return (
    <SwipeRow
      itemKey={note.id}
      leadingAction={{ ...pinAction, color: 'accent' }}
      trailingActions={[{ label: 'Delete', icon: Trash, color: 'danger', onPress: deleteNote }]}
    >
      <ListRow
        aria-label={[note.title, preview, ...marks].filter(Boolean).join(', ')}
        title={content}
        onPress={() => navigation.push('NoteDetail', { noteId: note.id })}
      />
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs },
  fill: { flex: 1 },
});
