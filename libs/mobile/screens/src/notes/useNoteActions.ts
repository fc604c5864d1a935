import type { Note } from '@daykeep/domain/notes';
import { useRecordRepository } from '@daykeep/state/app';
import type { Action, IconComponent } from '@daykeep/ui';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useDeleteWithUndo } from '../common/useUndoableWrite';

interface NoteActions {
  pinAction: Action & { icon: IconComponent };
  /** Returns whether the note was deleted. */
  deleteNote(): boolean;
}

export function useNoteActions({ id, pinned }: Note): NoteActions {
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const deleteWithUndo = useDeleteWithUndo();
  return {
    pinAction: {
      label: pinned ? 'Unpin' : 'Pin',
      icon: pinned ? PinOff : Pin,
      onPress: () => attemptWrite(() => records.update('note', id, { pinned: !pinned })),
    },
    deleteNote: () => deleteWithUndo('note', id, 'Note deleted'),
  };
}
