import type { NativeAppearance } from '@daykeep/core/platform';
import { Appearance } from 'react-native';

export const nativeAppearance: NativeAppearance = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
