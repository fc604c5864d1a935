import type { Note } from '@daykeep/domain/notes';
import { usePlatformServices } from '@daykeep/core/platform';
import { useRecord } from '@daykeep/state/app';
import { ActionSheet, IconButton, Screen, useSnackbar } from '@daykeep/ui';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { useNoteActions } from '../useNoteActions';
import { NoteContent } from './NoteContent';

export function NoteDetailScreen({ route }: ScreenProps<'NoteDetail'>): ReactNode {
  // A note that is deleted here stays visible while the screen slides away.
  const [deletedNote, setDeletedNote] = useState<Note>();
  const note = useRecord('note', route.params.noteId) ?? deletedNote;
  if (!note) return <MissingRecordScreen />;
  return <NoteDetail note={note} onDeleted={() => setDeletedNote(note)} />;
}

function NoteDetail({ note, onDeleted }: { note: Note; onDeleted: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const { clipboard } = usePlatformServices();
  const showSnackbar = useSnackbar();
  const { pinAction, deleteNote } = useNoteActions(note);
  const [isMenuVisible, setMenuVisible] = useState(false);

  function copyText(): void {
    clipboard.copyText(`# ${note.title}\n\n${note.body}`);
    showSnackbar({ message: 'Note copied' });
  }

  function deleteAndLeave(): void {
    if (!deleteNote()) return;
    onDeleted();
    navigation.goBack();
  }

  const actions = (
    <>
      <IconButton {...pinAction} color={note.pinned ? 'accent' : undefined} />
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      />
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setMenuVisible(true)} />
    </>
  );

  return (
    <Screen header={{ title: note.title, variant: 'detail', back, actions }}>
      <NoteContent note={note} />
      <ActionSheet
        title={note.title}
        isVisible={isMenuVisible}
        onClose={() => setMenuVisible(false)}
        actions={[
          { label: 'Copy text', icon: Copy, onPress: copyText },
          { label: 'Delete note', icon: Trash, isDestructive: true, onPress: deleteAndLeave },
        ]}
      />
    </Screen>
  );
}
