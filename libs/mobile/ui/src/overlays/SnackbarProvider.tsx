import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useAnnouncement } from '../feedback/useAnnouncement';
import type { Action } from '../primitives/Action';
import type { IconComponent } from '../primitives/Icon';
import { durationsMs } from '../theme/metrics';
import { useIsContentCovered } from './ContentCoveredContext';

export interface SnackbarOptions {
  message: string;
  icon?: IconComponent;
  /** Shorthand for an `action` labelled Undo. */
  onUndo?: () => void;
  action?: Action;
}

type ShowSnackbar = (options: SnackbarOptions | null) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
export const VisibleSnackbarContext = createContext<SnackbarOptions | null>(null);

/** Holds the message, which the focused `Screen` draws, so it outlives the screen that showed it. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const visibleSnackbar = useIsContentCovered() ? null : snackbar;
  useAnnouncement(visibleSnackbar?.message);

  useEffect(() => {
    if (!visibleSnackbar) return;
    const timer = setTimeout(() => setSnackbar(null), durationsMs.snackbar);
    return () => clearTimeout(timer);
  }, [visibleSnackbar]);

  return (
    <ShowSnackbarContext value={setSnackbar}>
      <VisibleSnackbarContext value={visibleSnackbar}>{children}</VisibleSnackbarContext>
    </ShowSnackbarContext>
  );
}

/** Returns a function that replaces the current snackbar, or dismisses it when given null. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a UiProvider or OverlayProvider.');
  return showSnackbar;
}
