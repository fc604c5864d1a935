import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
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
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        align && { textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
