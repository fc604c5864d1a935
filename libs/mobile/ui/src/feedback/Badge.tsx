import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { applyOpacity } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

interface BadgeProps {
  label: string;
  tone?: 'neutral' | 'accent' | 'secure' | 'success' | 'warning' | 'danger';
  icon?: IconComponent;
}

/** A tag or status label. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = tone === 'neutral' ? 'textMuted' : tone;
  // Status colours keep a contrast of 4.5 only on an untinted surface.
  const outline = {
    backgroundColor: colors.surface,
    borderColor: applyOpacity(colors[color], 0.4),
  };
  return (
    <View style={[styles.badge, tone === 'neutral' || tone === 'accent' ? styles[tone] : outline]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** An unread count. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="micro" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.checkbox,
    borderWidth: 1,
  },
  neutral: { backgroundColor: colors.fill, borderColor: colors.fill },
  accent: { backgroundColor: colors.accentSurface, borderColor: colors.accentSurface },
  label: { flexShrink: 1 },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
