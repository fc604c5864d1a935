import { StyleSheet, type ViewStyle } from 'react-native';

const stylesByShape = new Map<string, ViewStyle>();

/** Returns one shared style per shape: a screen draws many dots and tiles, in few sizes. */
export function getSquareStyle(size: number, borderRadius: number): ViewStyle {
  const key = `${size}/${borderRadius}`;
  const style =
    stylesByShape.get(key) ??
    StyleSheet.create({ square: { width: size, height: size, borderRadius } }).square;
  stylesByShape.set(key, style);
  return style;
}
