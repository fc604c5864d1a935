import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** On react-native-web, `Text` and `TextInput` are `forwardRef` components. */
interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function scaleTextProps(props: TextProps, textScale: number): TextProps {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = props;
  if (!allowFontScaling) return props;
  const scale = Math.min(textScale, maxFontSizeMultiplier || textScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [style, scaledStyle] };
}

/** Adds the system's text size, which react-native-web lacks. Call it before the first render. */
export function applyTextScale(textScale: number): void {
  if (textScale === 1) return;
  Dimensions.get('window').fontScale = textScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = textScale));
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, textScale), ref);
  }
}
