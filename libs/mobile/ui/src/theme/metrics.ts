import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { card: 16, control: 12, chip: 10, checkbox: 8, pill: 999 } as const;

export const sizes = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  headerBar: 48,
  row: 56,
  button: 52,
  field: 48,
  chip: 36,
  tile: 36,
  checkbox: 24,
  icon: 22,
  swipeAction: 88,
} as const;

export const durationsMs = {
  press: 80,
  fade: 150,
  check: 160,
  leave: 220,
  hold: 600,
  snackbar: 6000,
} as const;
