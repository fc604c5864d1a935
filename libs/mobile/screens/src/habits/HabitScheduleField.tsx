import type { habitSchema } from '@daykeep/domain/habits';
import { Chip, ChipGroup, Field, SegmentedControl } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useWeekdays } from './useWeekdays';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'chosenDays', label: 'Choose days' },
] as const;

interface HabitScheduleFieldProps {
  control: Control<z.input<typeof habitSchema>, unknown, z.output<typeof habitSchema>>;
}

export function HabitScheduleField({ control }: HabitScheduleFieldProps): ReactNode {
  const weekdays = useWeekdays();
  const frequency = useController({ control, name: 'frequency' }).field;
  const { field, fieldState } = useController({ control, name: 'chosenDays' });
  const chosenDays = field.value ?? [];
  const hasChosenDays = frequency.value === 'chosenDays';

  function toggleDay(weekdayIndex: number): void {
    const otherDays = chosenDays.filter((index) => index !== weekdayIndex);
    const isChosen = chosenDays.includes(weekdayIndex);
    field.onChange(isChosen ? otherDays : [...otherDays, weekdayIndex].sort());
  }

  return (
    <Field label="Repeat" error={hasChosenDays ? fieldState.error?.message : null}>
      <SegmentedControl
        label="Repeat"
        options={FREQUENCY_OPTIONS}
        value={frequency.value}
        onChange={frequency.onChange}
      />
      {hasChosenDays && (
        <ChipGroup label="Days">
          {weekdays.map(({ index, name, shortName }) => (
            <Chip
              key={index}
              role="checkbox"
              label={shortName}
              aria-label={name}
              isSelected={chosenDays.includes(index)}
              onPress={() => toggleDay(index)}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}
