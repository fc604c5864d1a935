import {
  insertLink,
  toggleInlineMarker,
  toggleLineStyle,
  type EditorText,
} from '@daykeep/domain/notes';
import { IconButton, Inline, type IconComponent } from '@daykeep/ui';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Quote from 'lucide-react-native/icons/quote';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import { memo, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { ChipScroller } from '../../common/ChipScroller';
import type { BodyEditor } from './useBodyEditor';

type Format = (text: EditorText) => EditorText;

const FORMATS: { label: string; icon: IconComponent; apply: Format }[] = [
  { label: 'Checklist', icon: ListTodo, apply: (text) => toggleLineStyle(text, 'checklist') },
  { label: 'Link to a note', icon: Link, apply: insertLink },
  { label: 'Heading', icon: Heading, apply: (text) => toggleLineStyle(text, 'heading') },
  { label: 'Bold', icon: Bold, apply: (text) => toggleInlineMarker(text, '**') },
  { label: 'Italic', icon: Italic, apply: (text) => toggleInlineMarker(text, '*') },
  { label: 'Bulleted list', icon: List, apply: (text) => toggleLineStyle(text, 'bullet') },
  { label: 'Numbered list', icon: ListOrdered, apply: (text) => toggleLineStyle(text, 'number') },
  { label: 'Quote', icon: Quote, apply: (text) => toggleLineStyle(text, 'quote') },
  { label: 'Code', icon: Code, apply: (text) => toggleInlineMarker(text, '`') },
  { label: 'Strikethrough', icon: Strikethrough, apply: (text) => toggleInlineMarker(text, '~~') },
];

export function FormattingBar({ editor }: { editor: BodyEditor }): ReactNode {
  // `editor` changes with each keystroke, which must not render the buttons.
  const latestEditor = useRef(editor);
  useLayoutEffect(() => {
    latestEditor.current = editor;
  });
  const applyFormat = useCallback((format: Format) => {
    const { applyEdit, editorText } = latestEditor.current;
    applyEdit(format(editorText));
  }, []);
  return <FormatButtons onFormat={applyFormat} />;
}

const FormatButtons = memo(function FormatButtons({
  onFormat,
}: {
  onFormat: (format: Format) => void;
}): ReactNode {
  return (
    <ChipScroller label="Formatting">
      <Inline gap="none">
        {FORMATS.map(({ label, icon, apply }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            variant="secondary"
            onPress={() => onFormat(apply)}
          />
        ))}
      </Inline>
    </ChipScroller>
  );
});
