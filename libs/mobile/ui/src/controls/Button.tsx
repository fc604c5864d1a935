import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { useBackgroundStyles } from '../theme/colorStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export type ButtonVariant =
  'primary' | 'secondary' | 'secure' | 'danger' | 'accent' | 'outline' | 'text';

const variantColors: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  secure: { background: 'secure', foreground: 'onPrimary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'onPrimary' },
  outline: { background: 'surface', foreground: 'text' },
  text: { foreground: 'accent' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  /** Overrides the label and icon colour of `variant`. */
  color?: ColorName;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  color,
  icon,
  isLoading,
  isDisabled,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundStyles = useBackgroundStyles();
  const { background, foreground } = variantColors[variant];
  const contentColor = color ?? foreground;
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? backgroundStyles[background] : styles.text,
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={contentColor} size={isSmall ? 16 : 20} />}
      <Text
        variant={isSmall ? 'small' : 'body'}
        weight="semibold"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { paddingHorizontal: 14, gap: 6 },
  text: { paddingHorizontal: spacing.xs },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
