import type { habitSchema } from '@daykeep/domain/habits';
import { createStyles, Field, Inline, SegmentedControl, Text, Touchable } from '@daykeep/ui';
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
  const styles = useStyles();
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
        <Inline role="group" aria-label="Days" gap="xs">
          {weekdays.map(({ index, name, initial }) => {
            const isChosen = chosenDays.includes(index);
            return (
              <Touchable
                key={index}
                role="checkbox"
                aria-label={name}
                aria-checked={isChosen}
                onPress={() => toggleDay(index)}
                style={[styles.day, isChosen && styles.chosenDay]}
              >
                <Text
                  variant="small"
                  weight="semibold"
                  color={isChosen ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={1.3}
                  numberOfLines={1}
                >
                  {initial}
                </Text>
              </Touchable>
            );
          })}
        </Inline>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.fill,
  },
  chosenDay: { backgroundColor: colors.primary },
}));
