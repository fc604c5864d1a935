import { useFormatter } from '@daykeep/state/app';
import { ColorDot, createStyles, Text, Touchable, type ColorName } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DayMarks } from '../agenda/useMonthAgenda';

export const GRID_FONT_SCALE = 1.3;

interface DayCellProps {
  date: string;
  marks: DayMarks | undefined;
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

function getNumberColor({ isSelected, isToday, isInMonth }: DayCellProps): ColorName {
  if (isSelected) return 'onPrimary';
  if (isToday) return 'accent';
  return isInMonth ? 'text' : 'textMuted';
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { date, marks, isInMonth, isToday, isSelected, onSelect } = props;
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const label = [formatDate(date, 'full'), isToday && 'today', marks?.summary]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isInMonth ? 'body' : 'small'}
          color={getNumberColor(props)}
          weight={isSelected || isToday ? 'bold' : undefined}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          isTabular
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {marks?.colors.map((color, index) => (
          <ColorDot key={index} color={color} size={5} />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  cell: { flex: 1, minWidth: 0, minHeight: 48, alignItems: 'center', paddingTop: 2, gap: 3 },
  number: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3 },
}));
