export const paletteColors = [
  'blue',
  'teal',
  'green',
  'amber',
  'orange',
  'pink',
  'indigo',
  'slate',
] as const;

export type PaletteColor = (typeof paletteColors)[number];

export const lightColors = {
  background: '#f8fafc',
  surface: '#ffffff',
  raisedSurface: '#ffffff',
  highlightSurface: '#0f172a',
  fill: '#eef1f5',
  track: '#eef1f5',
  border: '#e2e8f0',
  controlBorder: '#64748b',
  text: '#0f172a',
  textMuted: '#5b6b82',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  accent: '#0e7490',
  accentSurface: '#cffafe',
  accentOnPrimary: '#67e8f9',
  secure: '#7c3aed',
  success: '#15803d',
  warning: '#b45309',
  danger: '#dc2626',
  blue: '#2563eb',
  teal: '#0d9488',
  green: '#16a34a',
  amber: '#d97706',
  orange: '#ea580c',
  pink: '#db2777',
  indigo: '#4f46e5',
  slate: '#64748b',
};

/** A semantic role or a palette colour. `onPrimary` is the foreground for any solid colour. */
export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: '#030711',
  surface: '#0f172a',
  raisedSurface: '#334155',
  highlightSurface: '#12233b',
  fill: '#1d283a',
  track: '#2a374c',
  border: '#1d283a',
  controlBorder: '#7f8ea3',
  text: '#e2e8f0',
  textMuted: '#94a3b8',
  primary: '#f8fafc',
  onPrimary: '#0f172a',
  accent: '#22d3ee',
  accentSurface: '#083344',
  accentOnPrimary: '#0e7490',
  secure: '#a78bfa',
  success: '#4ade80',
  warning: '#fbbf24',
  danger: '#f87171',
  blue: '#60a5fa',
  teal: '#2dd4bf',
  green: '#4ade80',
  amber: '#fbbf24',
  orange: '#fb923c',
  pink: '#f472b6',
  indigo: '#818cf8',
  slate: '#94a3b8',
};

/** Appends `opacity` (0 to 1) to a six-digit `hexColor`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
