import { usePlatformServices } from '@daykeep/core/platform';
import { parseLocalDate, toLocalDate, toLocalTime } from '@daykeep/domain/dates';
import { Button, Sheet, useIsContentCovered, useTheme } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** A day on which no time zone changes its offset, to carry a time of day. */
const TIME_REFERENCE_DATE = '2001-01-15';

interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  /** A local date or a local time, by `mode`. */
  value: string;
  isVisible: boolean;
  onSelect: (value: string) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** Asks for a date or a time with the system's picker: a dialog on Android, a sheet on iOS. */
export function DateTimePrompt({
  title,
  mode,
  value,
  isVisible,
  onSelect,
  onClose,
}: DateTimePromptProps): ReactNode {
  const { DateTimePicker } = usePlatformServices();
  const { colorScheme } = useTheme();
  const isCovered = useIsContentCovered();
  const [draft, setDraft] = useState<Date | null>(null);
  const initialDate =
    mode === 'date' ? parseLocalDate(value) : parseLocalDate(TIME_REFERENCE_DATE, value);

  function close(): void {
    setDraft(null);
    onClose();
  }

  function selectDate(date: Date): void {
    onSelect(mode === 'date' ? toLocalDate(date) : toLocalTime(date));
    close();
  }

  const pickerProps = { mode, colorScheme, value: draft ?? initialDate, onDismiss: close };
  if (Platform.OS === 'android') {
    return isVisible && !isCovered && <DateTimePicker {...pickerProps} onChange={selectDate} />;
  }
  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={close}
      footer={<Button label="Done" onPress={() => selectDate(pickerProps.value)} />}
    >
      <DateTimePicker {...pickerProps} onChange={setDraft} />
    </Sheet>
  );
}
