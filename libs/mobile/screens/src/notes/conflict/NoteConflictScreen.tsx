import type { Note } from '@daykeep/domain/notes';
import { useRecord, useRuntime } from '@daykeep/state/app';
import { keepCopyAsNote, replaceOriginalWithCopy } from '@daykeep/state/notes';
import { Button, Screen, ScrollBody, Text } from '@daykeep/ui';
import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useDeleteWithUndo, useUndoableWrite } from '../../common/useUndoableWrite';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import type { RouteParams } from '../../navigation/routeParams';
import type { ScreenProps } from '../../navigation/RouteTable';
import { VersionCard } from './VersionCard';

interface Versions {
  original: Note;
  copy: Note;
}

export function NoteConflictScreen({ route }: ScreenProps<'NoteConflict'>): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const runtime = useRuntime();
  const writeWithUndo = useUndoableWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const storedCopy = useRecord('note', route.params.copyId);
  const storedOriginal = useRecord('note', storedCopy?.conflictOfId);
  // The resolved versions stay visible while the screen slides away.
  const [resolvedVersions, setResolvedVersions] = useState<Versions>();
  const original = resolvedVersions?.original ?? storedOriginal;
  const copy = resolvedVersions?.copy ?? storedCopy;
  if (!original || !copy) return <MissingRecordScreen />;

  const resolveAndLeave = (resolve: () => boolean): void => {
    if (resolvedVersions || !resolve()) return;
    setResolvedVersions({ original, copy });
    // The screen below may show the copy, which may be gone now.
    const previousRoute = navigation.getState().routes.at(-2);
    const previousParams = previousRoute?.params as RouteParams['NoteDetail'] | undefined;
    if (previousParams?.noteId === copy.id) {
      const showOriginal = CommonActions.setParams({ noteId: original.id });
      navigation.dispatch({ ...showOriginal, source: previousRoute?.key });
    }
    navigation.goBack();
  };
  const keepOriginal = (): boolean => deleteWithUndo('note', copy.id, 'Kept the current version');
  const keepCopy = (): boolean =>
    writeWithUndo('Kept the conflict copy', () => replaceOriginalWithCopy(runtime, original, copy));
  const keepBoth = (): boolean =>
    writeWithUndo('Kept both as separate notes', () => keepCopyAsNote(runtime, copy));

  return (
    <Screen
      header={{ title: 'Two versions', back }}
      footer={<Button label="Keep both" onPress={() => resolveAndLeave(keepBoth)} />}
    >
      <ScrollBody>
        <Text variant="small" color="textMuted">
          This note was edited in two places at once. Keep one version, or both as separate notes.
        </Text>
        <VersionCard
          note={original}
          otherNote={copy}
          onKeep={() => resolveAndLeave(keepOriginal)}
        />
        <VersionCard note={copy} otherNote={original} onKeep={() => resolveAndLeave(keepCopy)} />
      </ScrollBody>
    </Screen>
  );
}
