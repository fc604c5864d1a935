import { useFormatter } from '@daykeep/state/app';
import { applyOpacity, createStyles, Text, Touchable, useTheme, type ColorName } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

interface HabitDayCellProps {
  date: string;
  today: string;
  color: ColorName;
  isDue: boolean;
  isChecked: boolean;
  width: DimensionValue;
  /** Names the weekday where no column header does. */
  hasWeekday: boolean;
  onChange: (date: string, isChecked: boolean) => void;
}

export const HabitDayCell = memo(function HabitDayCell({
  date,
  today,
  color,
  isDue,
  isChecked,
  width,
  hasWeekday,
  onChange,
}: HabitDayCellProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const isFuture = date > today;
  // A tint, because small text on a solid palette colour can miss a contrast of 4.5.
  const checkedStyle = {
    backgroundColor: applyOpacity(colors[color], 0.25),
    borderColor: colors[color],
    borderWidth: 2,
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDate(date, 'full')}
      aria-checked={isChecked}
      isDisabled={isFuture && !isChecked}
      onPress={() => onChange(date, !isChecked)}
      style={[styles.cell, { width }]}
    >
      {hasWeekday && (
        <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.weekday}>
          {formatDate(date, 'weekdayInitial')}
        </Text>
      )}
      <View style={[styles.face, isDue && !isFuture && styles.due, isChecked && checkedStyle]}>
        {date === today && <View style={[styles.ring, isChecked && styles.checkedRing]} />}
        <Text
          variant="small"
          weight={isChecked ? 'bold' : 'regular'}
          maxFontSizeMultiplier={1.3}
          isTabular
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  weekday: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  ring: {
    position: 'absolute',
    inset: -3,
    borderWidth: 1.5,
    borderRadius: radii.chip + 3,
    borderColor: colors.text,
  },
  // Clears the checked face's border, from whose inner edge the inset is measured.
  checkedRing: { inset: -5 },
  face: {
    width: 34,
    height: 34,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  due: { backgroundColor: colors.fill },
}));
