import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTextColorStyles } from '../theme/colorStyles';
import { mapToStyles } from '../theme/createStyles';
import { fonts, maxFontScale, typography, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold' | 'bold';
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, for amounts and times. */
  isTabular?: boolean;
}

/** A nested `Text` does not inherit `variant` or `color`; pass them again. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colorStyles = useTextColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && styles[align],
        weight && weightStyles[weight],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
});

// A screen has hundreds of texts, so they share their style objects.
const variantStyles = StyleSheet.create(typography);
const weightStyles = StyleSheet.create(mapToStyles(fonts, (fontFamily) => ({ fontFamily })));
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
