import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from '../theme/colors';
import { useBackgroundStyles } from '../theme/colorStyles';
import { createStyles, mapToStyles } from '../theme/createStyles';
import { getSquareStyle } from '../theme/getSquareStyle';
import { sizes } from '../theme/metrics';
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
  const backgroundStyles = useBackgroundStyles();
  const tintStyles = useTintStyles();
  const foregroundColor = isSolid ? 'onPrimary' : color;
  const shapeStyle = getSquareStyle(size, shape === 'circle' ? size / 2 : Math.round(size * 0.28));
  const colorStyle = (isSolid ? backgroundStyles : tintStyles)[color];
  return (
    <View aria-hidden style={[styles.tile, shapeStyle, colorStyle]}>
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

const useTintStyles = createStyles(({ colors }) =>
  mapToStyles(colors, (color) => ({ backgroundColor: applyOpacity(color, 0.13) })),
);
const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
