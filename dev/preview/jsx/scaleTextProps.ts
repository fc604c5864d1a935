import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** Applies `fontScale` to a `Text` or a `TextInput` as a phone does. Other props pass unchanged. */
export function scaleTextProps<Props>(type: unknown, props: Props): Props {
  if (type !== Text && type !== TextInput) return props;
  const { fontScale } = Dimensions.get('window');
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = props as TextProps;
  if (fontScale === 1 || !allowFontScaling) return props;

  const scale = Math.min(fontScale, maxFontSizeMultiplier || fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [style, scaledStyle] };
}
