import { MAX_NOTE_TITLE_LENGTH } from '@daykeep/domain/notes';
import { useRuntime } from '@daykeep/state/app';
import { NoteEditSession } from '@daykeep/state/notes';
import {
  Banner,
  HeaderButton,
  PlainInput,
  Screen,
  sizes,
  spacing,
  StaticBody,
  typography,
} from '@daykeep/ui';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { getWriteErrorMessage } from '../../common/useAttemptWrite';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { BodyPartPicker } from './BodyPartPicker';
import { FormattingBar } from './FormattingBar';
import { LinkSuggestions } from './LinkSuggestions';
import { TagEditor } from './TagEditor';
import { useBodyEditor } from './useBodyEditor';
import { useFlushOnInterruption } from './useFlushOnInterruption';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactNode {
  const runtime = useRuntime();
  const { noteId, ...newNoteFields } = route.params ?? {};
  const [session] = useState(() => {
    const note = noteId ? runtime.database.records.get('note', noteId) : undefined;
    return noteId && !note ? null : new NoteEditSession(runtime, note, newNoteFields);
  });
  if (!session) return <MissingRecordScreen />;
  return <NoteEditor session={session} isNewNote={!noteId} />;
}

interface NoteEditorProps {
  session: NoteEditSession;
  isNewNote: boolean;
}

function NoteEditor({ session, isNewNote }: NoteEditorProps): ReactNode {
  const back = useBackAction();
  const state = useSyncExternalStore(session.state.subscribe, session.state.get);
  const { title, tags, bodyParts, noteId, saveFailure } = state;
  const [selectedPartIndex, setPartIndex] = useState(0);
  const partIndex = Math.min(selectedPartIndex, bodyParts.length - 1);
  const [startsAtTitle] = useState(title === '');
  const editor = useBodyEditor(bodyParts[partIndex] ?? '', (text) =>
    session.editBodyPart(partIndex, text),
  );
  const closeEditor = useDiscardGuard(state.hasUnsavedChanges, session.flush);
  useFlushOnInterruption(session.flush);

  function finishEditing(): void {
    // Done also creates a note that has only the title of the link that opened it.
    if (!noteId) session.edit({});
    if (session.flush()) closeEditor();
  }

  return (
    <Screen
      header={{
        title: isNewNote ? 'New note' : 'Edit note',
        variant: 'compact',
        back,
        actions: <HeaderButton label="Done" onPress={finishEditing} />,
      }}
      footer={
        <>
          <LinkSuggestions editor={editor} noteId={noteId} />
          <FormattingBar editor={editor} />
        </>
      }
    >
      <StaticBody style={styles.body}>
        {saveFailure && (
          <Banner
            tone="error"
            message={getWriteErrorMessage(saveFailure.error)}
            action={{ label: 'Try again', onPress: session.flush }}
          />
        )}
        <PlainInput
          aria-label="Title"
          placeholder="Title"
          value={title}
          onChangeText={(nextTitle) => session.edit({ title: nextTitle })}
          onBlur={session.flush}
          onSubmitEditing={editor.focus}
          submitBehavior="submit"
          returnKeyType="next"
          autoFocus={startsAtTitle}
          maxLength={MAX_NOTE_TITLE_LENGTH}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        />
        <TagEditor tags={tags} onChange={(nextTags) => session.edit({ tags: nextTags })} />
        {bodyParts.length > 1 && (
          <BodyPartPicker bodyParts={bodyParts} partIndex={partIndex} onSelect={setPartIndex} />
        )}
        <PlainInput
          {...editor.inputProps}
          aria-label="Note text"
          placeholder="Start writing. Type [[ to link to another note."
          multiline
          autoFocus={!startsAtTitle}
          style={styles.text}
        />
      </StaticBody>
    </Screen>
  );
}

const { fontFamily, fontSize, letterSpacing } = typography.titleLarge;

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
  title: { fontFamily, fontSize, letterSpacing, minHeight: sizes.field },
  text: { flex: 1, paddingTop: spacing.xs, lineHeight: typography.body.lineHeight },
});
