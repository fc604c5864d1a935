import type { habitSchema } from '@daykeep/domain/habits';
import { Field, SegmentedControl } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { WeekdayPicker } from '../recurrence/WeekdayPicker';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'chosenDays', label: 'Choose days' },
] as const;

interface HabitScheduleFieldProps {
  control: Control<z.input<typeof habitSchema>, unknown, z.output<typeof habitSchema>>;
}

export function HabitScheduleField({ control }: HabitScheduleFieldProps): ReactNode {
  const frequency = useController({ control, name: 'frequency' }).field;
  const { field, fieldState } = useController({ control, name: 'chosenDays' });
  const hasChosenDays = frequency.value === 'chosenDays';
  return (
    <Field label="Repeat" error={hasChosenDays ? fieldState.error?.message : null}>
      <SegmentedControl
        label="Repeat"
        options={FREQUENCY_OPTIONS}
        value={frequency.value}
        onChange={frequency.onChange}
      />
      {hasChosenDays && <WeekdayPicker value={field.value ?? []} onChange={field.onChange} />}
    </Field>
  );
}
