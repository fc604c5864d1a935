import { Dimensions } from 'react-native';

/** Sets `fontScale`, which react-native-web fixes at 1. The JSX runtime in `jsx/` applies it. */
export function applyTextScale(textScale: number): void {
  if (textScale === 1) return;
  Dimensions.get('window').fontScale = textScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = textScale));
}
