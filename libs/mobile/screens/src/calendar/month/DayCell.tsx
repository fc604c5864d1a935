import type { DateFormatter } from '@daykeep/domain/formatting';
import { ColorDot, createStyles, Text, Touchable, type ColorName } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { DayMarks } from '../agenda/useMonthAgenda';

export const GRID_FONT_SCALE = 1.3;

interface DayCellProps {
  date: string;
  marks: DayMarks | undefined;
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  formatDate: DateFormatter['formatDate'];
  onSelect: (date: string) => void;
}

function getNumberColor({ isSelected, isToday, isInMonth }: DayCellProps): ColorName {
  if (isSelected) return 'onPrimary';
  if (isToday) return 'accent';
  return isInMonth ? 'text' : 'textMuted';
}

/** Any edit rebuilds the marks of the whole month, so they are compared by value. */
function arePropsEqual(previous: DayCellProps, next: DayCellProps): boolean {
  return (
    shallowEqual({ ...previous, marks: null }, { ...next, marks: null }) &&
    previous.marks?.summary === next.marks?.summary &&
    shallowEqual(previous.marks?.colors, next.marks?.colors)
  );
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { date, marks, isInMonth, isToday, isSelected, formatDate, onSelect } = props;
  const styles = useStyles();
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
      {(isToday || isSelected) && (
        <View style={[styles.highlight, isSelected && styles.selected]} />
      )}
      <Text
        variant={isInMonth ? 'body' : 'small'}
        color={getNumberColor(props)}
        weight={isSelected || isToday ? 'bold' : undefined}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        isTabular
      >
        {Number(date.slice(8))}
      </Text>
      {marks && (
        <View style={styles.dots}>
          {marks.colors.map((color, index) => (
            <ColorDot key={index} color={color} size={5} />
          ))}
        </View>
      )}
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createStyles(({ colors, radii }) => ({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    paddingBottom: 12,
  },
  highlight: {
    position: 'absolute',
    top: 2,
    width: 34,
    height: 34,
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  selected: { backgroundColor: colors.primary },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 3 },
}));
