import type { Note } from '@daykeep/domain/notes';
import { useRecord, useRuntime } from '@daykeep/state/app';
import { keepCopyAsNote, useNoteCatalog } from '@daykeep/state/notes';
import { Banner } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { useAppNavigation } from '../../navigation/hooks';

/** Shown on a conflict copy and on a note that has one. */
export function ConflictBanner({ note }: { note: Note }): ReactNode {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const writeWithUndo = useUndoableWrite();
  const catalog = useNoteCatalog();
  const original = useRecord('note', note.conflictOfId);
  const copy = note.conflictOfId ? note : catalog?.index.listConflictCopies(note.id)[0];
  if (!copy) return null;

  if (copy === note && !original) {
    return (
      <Banner
        tone="warning"
        title="Conflict copy"
        message="The other version of this note was deleted. Keep this one, or delete it too."
        action={{
          label: 'Keep this note',
          onPress: () => writeWithUndo('Note kept', () => keepCopyAsNote(runtime, copy)),
        }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={copy === note ? 'Conflict copy' : 'This note has another version'}
      message="It was edited in two places at once. Both versions are safe."
      action={{
        label: 'Compare versions',
        onPress: () => navigation.push('NoteConflict', { copyId: copy.id }),
      }}
    />
  );
}
