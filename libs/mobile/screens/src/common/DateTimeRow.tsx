import { useFormatter, useToday } from '@daykeep/state/app';
import { Icon, IconButton, ListRow, type ListRowProps } from '@daykeep/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DateTimePrompt } from './DateTimePrompt';

const DEFAULT_TIME = '09:00';

interface DateTimeRowProps {
  title: string;
  mode: 'date' | 'time';
  /** A local date or a local time, by `mode`. */
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
  /** Draws the row in place of `ListRow`. */
  Row?: ComponentType<ListRowProps>;
}

/** An editor's row for a date or a time. */
export function DateTimeRow({
  title,
  mode,
  value,
  onChange,
  onClear,
  Row = ListRow,
}: DateTimeRowProps): ReactNode {
  const today = useToday();
  const { formatRelativeDate, formatTime } = useFormatter();
  const [isPromptVisible, setPromptVisible] = useState(false);
  const isDate = mode === 'date';
  const valueText = value && (isDate ? formatRelativeDate(value, today) : formatTime(value));
  const clearButton = value && onClear && (
    <IconButton
      icon={X}
      color="textMuted"
      label={`Clear ${title.toLowerCase()}`}
      onPress={onClear}
    />
  );

  function openPrompt(): void {
    Keyboard.dismiss();
    setPromptVisible(true);
  }

  return (
    <>
      <Row
        title={title}
        leading={<Icon icon={isDate ? Calendar : Clock} color="textMuted" />}
        value={valueText ?? 'None'}
        hasChevron={!clearButton}
        trailingControl={clearButton}
        onPress={openPrompt}
      />
      <DateTimePrompt
        title={title}
        mode={mode}
        value={value ?? (isDate ? today : DEFAULT_TIME)}
        isVisible={isPromptVisible}
        onSelect={onChange}
        onClose={() => setPromptVisible(false)}
      />
    </>
  );
}
