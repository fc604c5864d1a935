import {
  describeMonthlyDay,
  listWeekOrdinals,
  MAX_REPEAT_INTERVAL,
  REPEAT_UNIT_NAMES,
  type RepeatChoice,
} from '@daykeep/domain/recurrence';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { selectLocale } from '@daykeep/state/environment';
import { Chip, ChipGroup, Inline, Stepper, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { WeekdayPicker } from './WeekdayPicker';

interface RepeatPatternFieldsProps {
  choice: RepeatChoice;
  startDate: string;
  onChange: (choice: RepeatChoice) => void;
}

/** The interval and the days of a repeat. */
export function RepeatPatternFields({
  choice,
  startDate,
  onChange,
}: RepeatPatternFieldsProps): ReactNode {
  const { firstDayOfWeek } = useAppSelector(selectLocale);
  return (
    <>
      <Inline justify="space-between" isWrapping>
        <Text weight="semibold">Every</Text>
        <Stepper
          label="interval"
          value={choice.interval}
          min={1}
          max={MAX_REPEAT_INTERVAL}
          formatValue={(interval) => formatCount(interval, REPEAT_UNIT_NAMES[choice.frequency])}
          onChange={(interval) => onChange({ ...choice, interval, weekStartIndex: firstDayOfWeek })}
        />
      </Inline>
      {choice.frequency === 'weekly' && (
        <WeekdayPicker
          value={choice.weekdays}
          onChange={(weekdays) => weekdays.length > 0 && onChange({ ...choice, weekdays })}
        />
      )}
      {choice.frequency === 'monthly' && (
        <ChipGroup label="Day of the month">
          {[null, ...listWeekOrdinals(startDate)].map((weekOrdinal) => (
            <Chip
              key={String(weekOrdinal)}
              label={`On ${describeMonthlyDay({ ...choice, weekOrdinal }, startDate)}`}
              isSelected={weekOrdinal === choice.weekOrdinal}
              onPress={() => onChange({ ...choice, weekOrdinal })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
