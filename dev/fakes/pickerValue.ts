import type { DateTimePickerProps } from '@daykeep/core/platform';

type PickerMode = DateTimePickerProps['mode'];

export const PICKER_LABELS = { date: 'Date picker', time: 'Time picker' };

function padNumber(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, '0');
}

/** Returns local `YYYY-MM-DD` or `HH:mm`. */
export function formatPickerValue(mode: PickerMode, value: Date): string {
  if (mode === 'time') return `${padNumber(value.getHours())}:${padNumber(value.getMinutes())}`;
  const year = padNumber(value.getFullYear(), 4);
  return `${year}-${padNumber(value.getMonth() + 1)}-${padNumber(value.getDate())}`;
}

/** Replaces the date or the time of `currentValue` with `text` and keeps the other. */
export function parsePickerValue(mode: PickerMode, text: string, currentValue: Date): Date {
  const date = mode === 'date' ? text : formatPickerValue('date', currentValue);
  const time = mode === 'time' ? text : formatPickerValue('time', currentValue);
  return new Date(`${date}T${time}`);
}
