import { createStyles, mapToStyles } from './createStyles';

/** One shared `color` style per colour name, so that a render allocates none. */
export const useTextColorStyles = createStyles(({ colors }) =>
  mapToStyles(colors, (color) => ({ color })),
);

/** One shared `backgroundColor` style per colour name. */
export const useBackgroundStyles = createStyles(({ colors }) =>
  mapToStyles(colors, (backgroundColor) => ({ backgroundColor })),
);
