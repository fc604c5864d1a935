import { continueList, type EditorText } from '@daykeep/domain/notes';
import type { TextRange } from '@daykeep/domain/text';
import type { PlainInputProps } from '@daykeep/ui';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

export interface BodyEditor {
  editorText: EditorText;
  inputProps: PlainInputProps;
  /** Applies an edit that did not come from the keyboard, and focuses the input. */
  applyEdit(edit: EditorText): void;
  focus(): void;
}

/** Tracks the selection of the body's input, for formatting and link suggestions. */
export function useBodyEditor(text: string, onChangeText: (text: string) => void): BodyEditor {
  const input = useRef<TextInput>(null);
  const [selection, setSelection] = useState<TextRange>({ start: text.length, end: text.length });
  // The selection is controlled only after an edit of ours: always controlling it fights the IME.
  const [isSelectionControlled, setSelectionControlled] = useState(false);
  const obsoleteCursor = useRef<number | null>(null);
  const editorText = {
    text,
    selection: {
      start: Math.min(selection.start, selection.end, text.length),
      end: Math.min(Math.max(selection.start, selection.end), text.length),
    },
  };

  function focus(): void {
    input.current?.focus();
  }

  function applyEdit(edit: EditorText): void {
    onChangeText(edit.text);
    setSelection(edit.selection);
    setSelectionControlled(true);
    focus();
  }

  function handleTyping(nextText: string): void {
    const listEdit = continueList(editorText, nextText);
    // A phone reports a keystroke's text and then its cursor, which `listEdit` has superseded.
    obsoleteCursor.current = listEdit ? editorText.selection.start + 1 : null;
    if (listEdit) return applyEdit(listEdit);
    onChangeText(nextText);
    setSelectionControlled(false);
  }

  function handleSelectionChange(nextSelection: TextRange): void {
    const isObsolete = nextSelection.start === obsoleteCursor.current;
    obsoleteCursor.current = null;
    if (!isObsolete) setSelection(nextSelection);
  }

  return {
    editorText,
    applyEdit,
    focus,
    inputProps: {
      ref: input,
      value: text,
      selection: isSelectionControlled ? editorText.selection : undefined,
      onChangeText: handleTyping,
      onSelectionChange: ({ nativeEvent }) => handleSelectionChange(nativeEvent.selection),
    },
  };
}
