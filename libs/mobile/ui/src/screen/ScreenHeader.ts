import type { ReactNode } from 'react';
import type { Action } from '../primitives/Action';

export interface ScreenHeader {
  title?: string;
  /** A small line above a large title. */
  eyebrow?: string;
  /**
   * `large` scrolls away and leaves the title in the bar. `compact` keeps it in the bar, and is
   * the default with `onCancel`. `detail` shows it only after scrolling, for a body that draws
   * its own heading.
   */
  variant?: 'large' | 'compact' | 'detail';
  /** `label` names the previous screen. */
  back?: Action;
  /** Shows an editor's Cancel button in place of `back`. */
  onCancel?: () => void;
  /** `IconButton` and `HeaderButton` elements. */
  actions?: ReactNode;
}

export function getHeaderVariant(header: ScreenHeader): NonNullable<ScreenHeader['variant']> {
  return header.variant ?? (header.onCancel ? 'compact' : 'large');
}

/** Without a leading button, the large title shares its line with the bar's actions. */
export function isTitleBesideActions(header: ScreenHeader): boolean {
  return getHeaderVariant(header) === 'large' && !header.back && !header.onCancel;
}
