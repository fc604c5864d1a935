import type { DateTimePickerProps } from '@daykeep/core/platform';
import type { CSSProperties, ReactElement } from 'react';
import { formatPickerValue, parsePickerValue, PICKER_LABELS } from '../../fakes/pickerValue';

const inputStyle: CSSProperties = {
  alignSelf: 'center',
  height: 48,
  margin: 8,
  padding: '0 16px',
  border: '1px solid #64748b',
  borderRadius: 12,
  background: 'transparent',
  font: '17px Inter-Regular',
};

export function BrowserDateTimePicker({
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={PICKER_LABELS[mode]}
      value={formatPickerValue(mode, value)}
      max={mode === 'date' ? '9999-12-31' : undefined}
      style={{ ...inputStyle, colorScheme }}
      onChange={({ target }) => {
        // The value is empty while the entry is incomplete.
        if (target.value) onChange(parsePickerValue(mode, target.value, value));
      }}
    />
  );
}
