import { memo, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  style?: StyleProp<ViewStyle>;
}>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  /** Accessible name. Without it the icon is decorative. */
  label?: string;
  style?: ViewStyle;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  strokeWidth = 2,
  label,
  style,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const glyph = (
    <Glyph
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={[styles.glyph, style]}
    />
  );
  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    glyph
  );
});

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
