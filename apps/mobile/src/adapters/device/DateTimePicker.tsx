import type { DateTimePickerProps } from '@daykeep/core/platform';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

function InlinePicker({ mode, value, colorScheme, onChange }: DateTimePickerProps): ReactElement {
  return (
    <SystemPicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** The library's own component reopens the dialog whenever a callback's identity changes. */
function DialogPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const getValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    // Rejects once the activity has stopped. The dialog then stays, and still reports its result.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
