import type { DateTimePickerProps } from '@daykeep/core/platform';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { formatPickerValue, parsePickerValue, PICKER_LABELS } from './pickerValue';

/**
 * A picker for screen tests. `fireEvent.changeText` on "Date picker" (`2027-01-31`) or
 * "Time picker" (`18:30`) selects a value, and a `blur` event dismisses it.
 */
export function TestDateTimePicker({
  mode,
  value,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      accessibilityLabel={PICKER_LABELS[mode]}
      value={formatPickerValue(mode, value)}
      onChangeText={(text) => onChange(parsePickerValue(mode, text, value))}
      onBlur={onDismiss}
    />
  );
}
