import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from '../theme/colors';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface IconTileProps {
  icon?: IconComponent;
  /** A letter drawn when there is no `icon`. */
  initial?: string;
  color?: ColorName;
  size?: number;
  shape?: 'square' | 'circle';
  isSolid?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  initial,
  color = 'slate',
  size = sizes.tile,
  shape = 'square',
  isSolid,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const foregroundColor = isSolid ? 'onPrimary' : color;
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : Math.round(size * 0.28),
    backgroundColor: isSolid ? colors[color] : applyOpacity(colors[color], 0.13),
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {icon ? (
        <Icon icon={icon} color={foregroundColor} size={Math.round(size * 0.52)} />
      ) : (
        <Text
          weight="bold"
          color={foregroundColor}
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size * 0.7 }}
        >
          {initial}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
