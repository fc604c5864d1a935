import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';

interface ChipProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Leave undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  /** Defaults to `radio` when `isSelected` is defined. Use `checkbox` for multiple choice. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconComponent;
  iconColor?: ColorName;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  icon,
  iconColor = 'text',
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const visibleIcon = isSelected ? Check : icon;
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {visibleIcon && (
          <Icon icon={visibleIcon} size={16} color={isSelected ? 'onPrimary' : iconColor} />
        )}
        <Text
          variant="small"
          weight="medium"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. `label` names the group for screen readers. */
export function ChipGroup({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // The chips' touch targets supply the gap between lines.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
