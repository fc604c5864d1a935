import { WEEKDAY_NAMES } from '@daykeep/domain/recurrence';
import { useAppSelector } from '@daykeep/state/app';
import { selectLocale } from '@daykeep/state/environment';
import { createStyles, Text, Touchable } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface WeekdayPickerProps {
  /** Ascending. 0 is Sunday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { firstDayOfWeek } = useAppSelector(selectLocale);

  function renderWeekday(column: number): ReactNode {
    const index = (firstDayOfWeek + column) % 7;
    const isSelected = value.includes(index);
    const toggledValue = isSelected
      ? value.filter((other) => other !== index)
      : [...value, index].sort();
    return (
      <Touchable
        key={index}
        role="checkbox"
        aria-label={WEEKDAY_NAMES[index]}
        aria-checked={isSelected}
        onPress={() => onChange(toggledValue)}
        style={[styles.day, isSelected && styles.selected]}
      >
        <Text
          variant="small"
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {WEEKDAY_NAMES[index]?.slice(0, 2)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="Days of the week" style={styles.row}>
      {WEEKDAY_NAMES.map((_, column) => renderWeekday(column))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
