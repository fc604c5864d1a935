import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';

interface SegmentedControlProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="small"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // Segments wrap at large text sizes, so that no label is truncated.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: {
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.14)',
  },
}));
