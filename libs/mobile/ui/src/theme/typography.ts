import type { TextStyle } from 'react-native';

// Each weight is its own family: on Android a `fontWeight` of 700 selects the system font.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heading: 'PlusJakartaSans-Bold',
  display: 'PlusJakartaSans-ExtraBold',
} as const;

export const maxFontScale = 2;

export const typography = {
  hero: { fontFamily: fonts.display, fontSize: 52, lineHeight: 64, letterSpacing: -1.04 },
  display: { fontFamily: fonts.display, fontSize: 34, lineHeight: 40, letterSpacing: -0.68 },
  titleLarge: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34, letterSpacing: -0.56 },
  title: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.24,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
