import { useFormatter } from '@daykeep/state/app';
import { applyOpacity, createStyles, Text, Touchable, useTheme, type ColorName } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

/** Just under a seventh, so that rounding never wraps the last column. */
export const COLUMN_WIDTH_PERCENT = 14.28;

interface HabitDayCellProps {
  date: string;
  today: string;
  color: ColorName;
  isDue: boolean;
  isChecked: boolean;
  onChange: (date: string, isChecked: boolean) => void;
}

export const HabitDayCell = memo(function HabitDayCell({
  date,
  today,
  color,
  isDue,
  isChecked,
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
      style={styles.cell}
    >
      <View style={[styles.ring, date === today && { borderColor: colors.text }]}>
        <View style={[styles.face, isDue && !isFuture && styles.due, isChecked && checkedStyle]}>
          <Text
            variant="small"
            weight={isChecked ? 'bold' : 'regular'}
            maxFontSizeMultiplier={1.3}
            isTabular
          >
            {Number(date.slice(8))}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  cell: {
    width: `${COLUMN_WIDTH_PERCENT}%`,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 1.5,
    borderWidth: 1.5,
    borderRadius: radii.chip + 3,
    borderColor: 'transparent',
  },
  face: {
    width: 34,
    height: 34,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  due: { backgroundColor: colors.fill },
}));
