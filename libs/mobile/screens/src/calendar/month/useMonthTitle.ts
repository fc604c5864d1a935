import { useFormatter } from '@daykeep/state/app';
import { sizes, spacing } from '@daykeep/ui';
import { useWindowDimensions } from 'react-native';

const HEADER_BUTTON_COUNT = 3;
const TITLE_CHARACTER_WIDTH = 20;

/** Returns the month's name, abbreviated where it would break beside the header's buttons. */
export function useMonthTitle(month: string): string {
  const { formatDate } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const name = formatDate(month, 'month');
  const availableWidth = width - 2 * spacing.gutter - HEADER_BUTTON_COUNT * sizes.touchTarget;
  const nameWidth = name.length * TITLE_CHARACTER_WIDTH * fontScale;
  return nameWidth <= availableWidth ? name : formatDate(month, 'monthShort');
}
