import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from '../feedback/Badge';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';

interface IconButtonProps {
  icon: IconComponent;
  /** Accessible name. Include `badgeCount` in it, because the badge is not announced. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'primary' | 'secondary';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isPlain = variant === 'plain';
  const defaultColor = variant === 'primary' ? 'onPrimary' : 'text';
  const glyph = <Icon icon={icon} color={color ?? defaultColor} size={isPlain ? 22 : 20} />;
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {isPlain ? glyph : <View style={[styles.face, styles[variant]]}>{glyph}</View>}
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  face: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.fill },
  badge: { position: 'absolute', top: 3, right: 1 },
}));
